import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Hint } from "@/components/Hint";
import type { IconName } from "@/components/Icon";
import { useAnnouncement } from "@/hooks/useAnnouncement";

interface SpokenHintProps {
  icon: IconName;
  message: string;
}

/** A hint that a screen reader announces as it appears. */
export function SpokenHint({ icon, message }: SpokenHintProps): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.container}>
      <Hint icon={icon} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: "none" },
});
