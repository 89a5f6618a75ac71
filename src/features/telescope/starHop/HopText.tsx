import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { useAnnouncement } from "@/hooks/useAnnouncement";

interface HopTextProps {
  text: string;
}

export function HopText({ text }: HopTextProps): ReactElement {
  useAnnouncement(text);
  return (
    <AppText role="status" color="textPrimary" style={styles.text}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { lineHeight: 19 },
});
