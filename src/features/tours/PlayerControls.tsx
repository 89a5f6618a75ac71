import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { RoundButton } from "@/components/RoundButton";
import { SliderField } from "@/components/SliderField";
import { formatPlaybackTime } from "@/core/tours/formatMedia";
import { SPACING } from "@/theme/metrics";

import type { Playback } from "./usePlayback";

interface PlayerControlsProps {
  playback: Playback;
  /** Further buttons at the end of the row. */
  children?: ReactNode;
}

export function PlayerControls({ playback, children }: PlayerControlsProps): ReactElement {
  const { isPlaying, hasEnded, togglePlaying, seekTo } = playback;
  const [draggedSec, setDraggedSec] = useState<number>();
  const durationSec = Math.ceil(playback.durationSec);
  const positionSec = draggedSec ?? (hasEnded ? durationSec : Math.floor(playback.positionSec));
  const playIcon = hasEnded ? "refresh" : "play";

  function completeSeek(targetSec: number): void {
    seekTo(targetSec);
    setDraggedSec(undefined);
  }

  return (
    <View style={styles.row}>
      <RoundButton label={isPlaying ? "Pause" : "Play"} icon={isPlaying ? "pause" : playIcon} onPress={togglePlaying} />
      <View style={styles.timeline}>
        <SliderField
          isLabelHidden
          label="Seek"
          value={positionSec}
          min={0}
          max={durationSec}
          step={1}
          formatValue={formatPlaybackTime}
          onChange={setDraggedSec}
          onComplete={completeSeek}
        />
        <View aria-hidden style={styles.times}>
          <AppText variant="tag" color="accentLight" style={styles.time}>
            {formatPlaybackTime(positionSec)}
          </AppText>
          <AppText variant="tag" style={styles.time}>
            {formatPlaybackTime(durationSec)}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.betweenCards },
  timeline: { flex: 1 },
  // Tucked into the lower part of the slider's touch area.
  times: { flexDirection: "row", justifyContent: "space-between", marginTop: -10, pointerEvents: "none" },
  time: { fontVariant: ["tabular-nums"] },
});
