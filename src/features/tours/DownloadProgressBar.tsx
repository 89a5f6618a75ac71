import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { clampNumber } from "@/core/math/scalar";
import { formatMegabytes } from "@/core/tours/formatMedia";
import type { DownloadProgress } from "@/services/tours";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

export function DownloadProgressBar({ bytesWritten, totalBytes }: DownloadProgress): ReactElement {
  const styles = useStyles();
  const isTotalKnown = totalBytes > 0;
  const percent = isTotalKnown ? clampNumber(Math.round((100 * bytesWritten) / totalBytes), 0, 100) : 0;
  const label = `${formatMegabytes(bytesWritten)} ${isTotalKnown ? `of ${formatMegabytes(totalBytes)}` : "so far"}`;
  return (
    <View role="progressbar" aria-label="Downloading" aria-valuetext={label} style={styles.container}>
      <AppText variant="tag" color="accent" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.xs },
  label: { fontVariant: ["tabular-nums"] },
  track: { height: 4, overflow: "hidden", borderRadius: RADII.pill, backgroundColor: colors.track },
  fill: { flex: 1, backgroundColor: colors.accent },
}));
