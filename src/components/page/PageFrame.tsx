import { useIsFocused } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDismissKey } from "@/hooks/useDismissKey";
import { useGoBack } from "@/navigation/useGoBack";
import { MAX_PAGE_WIDTH, MIN_TARGET_SIZE, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";

import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { MaxFontScaleContext } from "../MaxFontScaleContext";
import { Touchable } from "../Touchable";
import { Wordmark } from "../Wordmark";
import { BackSwipeDetector } from "./BackSwipeDetector";

interface PageFrameProps {
  /** Round buttons at the end of the navigation row. They replace the wordmark. */
  actions?: ReactNode;
  children: ReactNode;
}

/** Back and two tabs must fit across the narrowest phone. */
const MAX_NAVIGATION_FONT_SCALE = 1.2;

/** The background of a page and its navigation row, which stays in place while the content scrolls. */
export function PageFrame({ actions, children }: PageFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  useDismissKey(goBack, useIsFocused());
  return (
    <BackSwipeDetector onSwipe={goBack}>
      <LinearGradient
        role="main"
        onAccessibilityEscape={goBack}
        colors={[colors.background, colors.surface]}
        style={[styles.page, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        <MaxFontScaleContext value={MAX_NAVIGATION_FONT_SCALE}>
          <View style={styles.navigationRow}>
            <Touchable aria-label="Back" onPress={goBack} style={styles.backLink}>
              <Icon name="chevron-back" />
              <AppText variant="rowTitle" color="accent">
                Back
              </AppText>
            </Touchable>
            <View style={styles.actions}>{actions ?? <Wordmark />}</View>
          </View>
        </MaxFontScaleContext>
        {children}
      </LinearGradient>
    </BackSwipeDetector>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  navigationRow: {
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_PAGE_WIDTH,
    flexDirection: "row",
    justifyContent: "space-between",
    paddingRight: SPACING.gutter,
    paddingVertical: 6,
  },
  backLink: { minHeight: MIN_TARGET_SIZE, flexDirection: "row", alignItems: "center", gap: 2, paddingHorizontal: 12 },
  actions: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
});
