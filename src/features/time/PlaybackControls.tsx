import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { RoundButton } from "@/components/RoundButton";
import { PLAY_RATES } from "@/core/records/session";
import { useSkyClock } from "@/state/clock/SkyClockProvider";
import { useStoreSelector } from "@/state/store";
import { MIN_TARGET_SIZE, SPACING } from "@/theme/metrics";

export function PlaybackControls(): ReactElement {
  const clock = useSkyClock();
  const timeMode = useStoreSelector(clock, (state) => state.timeMode);
  const currentRate = useStoreSelector(clock, (state) => state.rate);
  const isPaused = timeMode === "fixed";
  return (
    <View style={styles.row}>
      <RoundButton
        label={isPaused ? "Play" : "Pause"}
        icon={isPaused ? "play" : "pause"}
        onPress={() => (isPaused ? clock.playAtRate(currentRate) : clock.pauseAt(clock.getUtcMs()))}
      />
      {PLAY_RATES.map((rate) => (
        <Chip
          key={rate}
          label={`${rate}×`}
          isSelected={timeMode === "running" && rate === currentRate}
          onPress={() => clock.playAtRate(rate)}
          style={styles.rate}
        />
      ))}
      <Button variant="primary" label="Now" onPress={clock.returnToNow} style={styles.nowButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  rate: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  nowButton: { flexGrow: 1, minHeight: MIN_TARGET_SIZE },
});
