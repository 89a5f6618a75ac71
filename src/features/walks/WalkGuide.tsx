import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Pane } from "@/components/Pane";
import { RoundButton } from "@/components/RoundButton";
import { sessionRecord } from "@/core/records/session";
import { tourPreferencesRecord } from "@/core/records/tours";
import { describeStopTime } from "@/core/walks/describeTiming";
import type { LoadedWalk } from "@/core/walks/loadWalk";
import { scheduleWalk } from "@/core/walks/scheduleWalk";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useSkyClock } from "@/state/clock/SkyClockProvider";
import { useTimeFormat } from "@/state/clock/useSkyTime";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";
import { useRecordField, useRecordPatch } from "@/state/records/useRecord";
import { SPACING } from "@/theme/metrics";

import { StopDots } from "./StopDots";
import { StopText } from "./StopText";
import { useNarration } from "./useNarration";
import { useStopView } from "./useStopView";

interface WalkGuideProps {
  walk: LoadedWalk;
  onLeave(): void;
}

export function WalkGuide({ walk, onLeave }: WalkGuideProps): ReactElement {
  const { site } = useActiveLocation();
  const timeFormat = useTimeFormat();
  const isPointing = useRecordField(sessionRecord, "pointMode");
  const readAloud = useRecordField(tourPreferencesRecord, "readAloud");
  const patchPreferences = useRecordPatch(tourPreferencesRecord);
  const [startUtcMs] = useState(useSkyClock().getUtcMs);
  const [stopIndex, setStopIndex] = useState(0);
  const [isAutoplaying, setIsAutoplaying] = useState(false);

  const stop = walk.stops[stopIndex];
  const isLastStop = stopIndex === walk.stops.length - 1;
  const time = useMemo(() => scheduleWalk(walk, site, startUtcMs), [walk, site, startUtcMs])[stopIndex];
  // Point-to-sky keeps the real time, and its own hint says when the stop is below the horizon.
  const timeNote = isPointing && time ? undefined : describeStopTime(stop, time, startUtcMs, timeFormat);

  useStopView(stop, time, isPointing);
  useNarration(stop, isAutoplaying, () => (isLastStop ? setIsAutoplaying(false) : setStopIndex(stopIndex + 1)));
  useAnnouncement(readAloud ? stop.title : `${stop.title}. ${stop.text}`);

  function toggleAutoplay(): void {
    if (isLastStop && !isAutoplaying) setStopIndex(0);
    setIsAutoplaying(!isAutoplaying);
  }

  return (
    <Pane role="region" aria-label={walk.title} style={styles.pane} testID="walk-panel">
      <View style={styles.header}>
        <View style={styles.heading}>
          <AppText variant="tag" color={timeNote ? "accentLight" : "textSecondary"}>
            {timeNote ?? walk.title}
          </AppText>
          <AppText variant="rowTitle" color="accent" role="heading">
            {stop.title}
          </AppText>
        </View>
        <RoundButton variant="plain" label="Leave walk" icon="close-outline" onPress={onLeave} />
      </View>
      <StopText key={stopIndex} text={stop.text} />
      <View style={styles.controls}>
        <RoundButton
          variant="plain"
          label="Autoplay"
          icon={isAutoplaying ? "pause-outline" : "play-outline"}
          isOn={isAutoplaying}
          onPress={toggleAutoplay}
        />
        <RoundButton
          variant="plain"
          label="Read aloud"
          icon={readAloud ? "volume-high-outline" : "volume-mute-outline"}
          isOn={readAloud}
          onPress={() => patchPreferences({ readAloud: !readAloud })}
        />
        <StopDots stopIndex={stopIndex} stopCount={walk.stops.length} />
        <RoundButton
          label="Previous stop"
          icon="chevron-back"
          disabled={stopIndex === 0}
          onPress={() => setStopIndex(stopIndex - 1)}
        />
        {isLastStop ? (
          <RoundButton label="Finish walk" icon="checkmark" onPress={onLeave} />
        ) : (
          <RoundButton label="Next stop" icon="chevron-forward" onPress={() => setStopIndex(stopIndex + 1)} />
        )}
      </View>
    </Pane>
  );
}

const styles = StyleSheet.create({
  pane: { padding: SPACING.xs },
  header: { flexDirection: "row", alignItems: "center" },
  heading: { flex: 1, paddingLeft: 10 },
  controls: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, padding: 2, marginTop: 2 },
});
