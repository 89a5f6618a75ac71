import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { LOW_WINDOW_HEIGHT, SPACING } from "@/theme/metrics";

import { AppText } from "./AppText";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { IconBadge } from "./IconBadge";
import { useIsKeyboardVisible } from "./keyboard/useIsKeyboardVisible";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions();
  const isCompact = useIsKeyboardVisible() || height < LOW_WINDOW_HEIGHT;
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      {!isCompact && <IconBadge name={icon} size={64} />}
      <AppText variant="cardTitle" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxl },
  compact: { paddingVertical: SPACING.md },
  title: { marginTop: SPACING.sm, textAlign: "center" },
  message: { maxWidth: 320, textAlign: "center" },
  action: { minWidth: 160, marginTop: SPACING.betweenCards },
});
