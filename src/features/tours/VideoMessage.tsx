import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

interface VideoMessageProps {
  icon: IconName;
  message: string;
  children: ReactNode;
}

/** Covers a `VideoFrame` with the reason that its video cannot play. */
export function VideoMessage({ icon, message, children }: VideoMessageProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.cover}>
      <Icon name={icon} size={26} />
      <AppText variant="rowTitle" maxFontSizeMultiplier={1.3} style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.glass,
  },
  message: { textAlign: "center" },
}));
