import { useFonts } from "expo-font";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";

import { AppMark } from "@/components/AppMark";
import { AppText } from "@/components/AppText";
import { useHasElapsed } from "@/hooks/useHasElapsed";
import { LAUNCH_MARK_SIZE } from "@/theme/markGeometry";
import { SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { FONT_SOURCES } from "@/theme/typography";

/** A browser has no splash screen to continue, and a launch shorter than this would only flash the mark. */
const SHOW_DELAY_MS = Platform.OS === "web" ? 400 : 0;

/** The mark has the same size and position as on the native splash screen. */
export function LaunchScreen(): ReactElement | null {
  const styles = useStyles();
  const [areFontsLoaded] = useFonts(FONT_SOURCES);
  if (!useHasElapsed(SHOW_DELAY_MS)) return null;
  return (
    <View role="progressbar" aria-label="Loading the sky" style={styles.screen}>
      <AppMark size={LAUNCH_MARK_SIZE} />
      {areFontsLoaded && (
        <AppText variant="wordmark" style={styles.name}>
          Alidade
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: colors.background },
  name: { position: "absolute", top: "50%", marginTop: LAUNCH_MARK_SIZE / 2 + SPACING.xs },
}));
