import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

interface ErrorTextProps {
  message: string;
}

/** The icon marks it as an error in night mode, where every text is red. */
export function ErrorText({ message }: ErrorTextProps): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle-outline" size={17} color="danger" />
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
