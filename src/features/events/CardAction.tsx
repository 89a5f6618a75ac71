import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { MIN_TARGET_SIZE, SPACING } from "@/theme/metrics";

interface CardActionProps {
  label: string;
  /** Tells a screen reader which card the action belongs to. */
  subject: string;
  icon: IconName;
  onPress(): void;
}

export function CardAction({ label, subject, icon, onPress }: CardActionProps): ReactElement {
  return (
    <Touchable aria-label={label} accessibilityHint={subject} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={16} />
      <AppText variant="label" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.sm,
  },
});
