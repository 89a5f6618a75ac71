import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { formatNumber } from "@/core/format/formatNumber";
import type { Scene } from "@/core/scene/buildScene";
import { RADII } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { useSceneSample } from "@/state/useSceneSample";

const UPDATE_INTERVAL_MS = 200;

function formatBearing({ context }: Scene): string {
  const { azDeg, altDeg, fovDeg } = context.projection.camera;
  const fractionDigits = fovDeg < 10 ? 2 : 1;
  const roundedAzDeg = Number(azDeg.toFixed(fractionDigits)) % 360;
  const [az, alt, fov] = [roundedAzDeg, altDeg, fovDeg].map((angleDeg) => formatNumber(angleDeg, fractionDigits));
  return `Az ${az}° · Alt ${alt}° · Field ${fov}°`;
}

export function BearingTag(): ReactElement | null {
  const styles = useStyles();
  const bearing = useSceneSample(formatBearing, UPDATE_INTERVAL_MS);
  if (bearing === undefined) return null;
  return (
    <View style={styles.tag}>
      <AppText
        variant="tag"
        color="textBody"
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        style={styles.text}
        testID="bearing"
      >
        {bearing}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    alignSelf: "center",
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.glass,
    pointerEvents: "none",
  },
  text: { fontWeight: "500", fontVariant: ["tabular-nums"] },
}));
