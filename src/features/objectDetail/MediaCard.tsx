import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { AppText } from "@/components/AppText";
import { CHART_ASPECT_RATIO } from "@/core/facts/chartView";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

interface MediaCardProps extends Pick<ViewProps, "children"> {
  caption: string;
}

/** The frame and caption of the picture or chart that heads an object's page. */
export function MediaCard({ caption, children }: MediaCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.frame} testID="object-image">
        {children}
      </View>
      <AppText variant="tag" maxFontSizeMultiplier={1.4} style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexGrow: 1, gap: 6 },
  frame: {
    aspectRatio: CHART_ASPECT_RATIO,
    overflow: "hidden",
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.mediaBackground,
  },
  caption: { marginHorizontal: SPACING.sm, fontWeight: "400", textAlign: "center" },
}));
