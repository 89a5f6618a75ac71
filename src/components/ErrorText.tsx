import { useContext, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { MaxFontScaleContext } from "./MaxFontScaleContext";

interface ErrorTextProps {
  message: string;
}

/** The icon marks it as an error in night mode, where every text is red. */
export function ErrorText({ message }: ErrorTextProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, useContext(MaxFontScaleContext) ?? Infinity);
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle-outline" size={17 * fontScale} color="danger" />
      <AppText variant="label" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  message: { flexShrink: 1 },
});
