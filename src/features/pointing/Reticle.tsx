import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { RETICLE_RADIUS } from "@/core/pointing/reticle";
import { formatCircle, formatCrosshair, toPathUnits } from "@/core/scene/pathData";
import { useSelectedObject, useSkyViewStores } from "@/state/SkyViewProvider";
import { useStoreValue } from "@/state/store";
import { SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";

import { ReticleLabel } from "./ReticleLabel";

const TICK_LENGTH = 6;
const RING_SIZE = 2 * RETICLE_RADIUS + 4;
const RING_CENTER = { x: RING_SIZE / 2, y: RING_SIZE / 2 };
const RING_VIEW_BOX = `0 0 ${toPathUnits(RING_SIZE)} ${toPathUnits(RING_SIZE)}`;
const RING_PATH_DATA =
  formatCircle(RING_CENTER, RETICLE_RADIUS) +
  formatCrosshair(RING_CENTER, RETICLE_RADIUS - TICK_LENGTH, RETICLE_RADIUS);

/** The ring at the centre of the view. Its label is above it, where the cards of a small phone cannot cover it. */
export function Reticle(): ReactElement {
  const { colors } = useTheme();
  const hasGuideArrow = useSelectedObject() !== null;
  const isAligning = useStoreValue(useSkyViewStores().activePanel)?.name === "align";
  return (
    <View style={styles.overlay}>
      <View aria-hidden style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE} viewBox={RING_VIEW_BOX}>
          <Path d={RING_PATH_DATA} fill="none" stroke={colors.accent} strokeWidth={toPathUnits(1.5)} />
        </Svg>
      </View>
      <View style={[styles.labelRow, hasGuideArrow && styles.aboveArrow]}>{!isAligning && <ReticleLabel />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "center", pointerEvents: "box-none" },
  ring: { pointerEvents: "none" },
  labelRow: {
    position: "absolute",
    left: SPACING.gutter,
    right: SPACING.gutter,
    bottom: "50%",
    alignItems: "center",
    paddingBottom: RETICLE_RADIUS + 12,
    pointerEvents: "box-none",
  },
  aboveArrow: { paddingBottom: RETICLE_RADIUS + 36 },
});
