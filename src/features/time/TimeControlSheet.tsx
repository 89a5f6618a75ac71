import { useCallback, useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DateTimeEditorSheet } from "@/components/dateTime/DateTimeEditorSheet";
import { ErrorText } from "@/components/ErrorText";
import { Sheet } from "@/components/Sheet";
import { OUT_OF_RANGE_MESSAGE } from "@/core/time/supportedRange";
import { useSkyClock } from "@/state/clock/SkyClockProvider";
import { SPACING } from "@/theme/metrics";

import { PlaybackControls } from "./PlaybackControls";
import { TimeRail } from "./TimeRail";
import { TimeReadout } from "./TimeReadout";
import { TimeSteppers } from "./TimeSteppers";

interface TimeControlSheetProps {
  onClose(): void;
  onHeightChange(height: number): void;
}

/** Only the readout and the rail subscribe to the time, so the sheet does not re-render while it plays or is scrubbed. */
export function TimeControlSheet({ onClose, onHeightChange }: TimeControlSheetProps): ReactElement {
  const clock = useSkyClock();
  const [editedUtcMs, setEditedUtcMs] = useState<number | null>(null);
  const [isRangeErrorShown, setIsRangeErrorShown] = useState(false);
  const showRangeError = useCallback(() => setIsRangeErrorShown(true), []);

  useEffect(() => clock.subscribe(() => setIsRangeErrorShown(false)), [clock]);

  function submitTime(utcMs: number): void {
    setEditedUtcMs(null);
    if (!clock.pauseAt(utcMs)) showRangeError();
  }

  return (
    <>
      <Sheet
        title="Time Control"
        isModal={false}
        onClose={onClose}
        onHeightChange={onHeightChange}
        headerContent={<TimeReadout onPress={() => setEditedUtcMs(clock.getUtcMs())} />}
      >
        {isRangeErrorShown && <ErrorText message={OUT_OF_RANGE_MESSAGE} />}
        <View style={styles.controls}>
          <View style={styles.fullBleed}>
            <TimeRail onOutOfRange={showRangeError} />
          </View>
          <TimeSteppers onOutOfRange={showRangeError} />
          <PlaybackControls />
        </View>
      </Sheet>
      {editedUtcMs !== null && (
        <DateTimeEditorSheet initialUtcMs={editedUtcMs} onSubmit={submitTime} onClose={() => setEditedUtcMs(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 6 },
  fullBleed: { marginHorizontal: -SPACING.gutter },
});
