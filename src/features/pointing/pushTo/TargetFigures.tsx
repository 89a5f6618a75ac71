import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import type { SkyObject } from "@/core/catalog/types";
import { TELESCOPE_ARRIVAL_RADIUS_DEG } from "@/core/pointing/guide";
import { SPACING } from "@/theme/metrics";

import { useArrival } from "../useArrival";
import { useBelowHorizonMessage } from "../useBelowHorizonMessage";
import { useGuidance } from "../useGuidance";
import { AxisFigure } from "./AxisFigure";

interface TargetFiguresProps {
  target: SkyObject;
}

export function TargetFigures({ target }: TargetFiguresProps): ReactElement | null {
  const guidance = useGuidance(target);
  const belowHorizonMessage = useBelowHorizonMessage(target);
  const isArrived = useArrival(guidance?.separationDeg ?? Infinity, TELESCOPE_ARRIVAL_RADIUS_DEG);

  if (belowHorizonMessage !== null) return <AppText>{belowHorizonMessage}</AppText>;
  if (!guidance) return null;
  return (
    <View style={styles.figures}>
      <AxisFigure
        direction={guidance.rightDeg < 0 ? "Left" : "Right"}
        angleDeg={Math.abs(guidance.rightDeg)}
        isArrived={isArrived}
      />
      <AxisFigure
        direction={guidance.upDeg < 0 ? "Down" : "Up"}
        angleDeg={Math.abs(guidance.upDeg)}
        isArrived={isArrived}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", gap: SPACING.sm },
});
