import { useState, type ReactElement } from "react";

import { formatTimeOfDay, formatDate } from "@/core/time/formatTime";
import { getZoneAbbreviation } from "@/core/time/timeZone";
import { getWallClock, resolveWallClock, type WallClock } from "@/core/time/wallClock";
import { useTimeFormat } from "@/state/clock/useSkyTime";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";

import { AppText } from "../AppText";
import { Button } from "../Button";
import { SegmentedControl } from "../SegmentedControl";
import { Sheet } from "../Sheet";
import { SystemWallClockPicker } from "./SystemWallClockPicker";
import { WallClockPicker } from "./WallClockPicker";

interface DateTimeEditorSheetProps {
  initialUtcMs: number;
  /** Gives the zone of the wall clock. Defaults to the active location. */
  place?: { name: string; timeZone: string };
  submitLabel?: string;
  onSubmit(utcMs: number): void;
  onClose(): void;
}

export function DateTimeEditorSheet(props: DateTimeEditorSheetProps): ReactElement {
  const { initialUtcMs, place, submitLabel = "Show this sky", onSubmit, onClose } = props;
  const activeLocation = useActiveLocation();
  const { name, timeZone } = place ?? activeLocation;
  const format = { ...useTimeFormat(), timeZone };
  const [wallClock, setWallClock] = useState<WallClock>(() => ({ ...getWallClock(initialUtcMs, timeZone), second: 0 }));
  const resolved = resolveWallClock(wallClock, timeZone);
  const [isSecondOccurrence, setIsSecondOccurrence] = useState(
    resolved.kind === "repeated" && initialUtcMs >= resolved.laterUtcMs,
  );
  const utcMs = resolved.kind === "repeated" && isSecondOccurrence ? resolved.laterUtcMs : resolved.utcMs;

  const footer = (
    <>
      {resolved.kind === "skipped" && (
        <AppText role="status" variant="caption" color="warning">
          The clocks go forward and skip this time. It becomes {formatTimeOfDay(utcMs, format)} on{" "}
          {formatDate(utcMs, timeZone)}.
        </AppText>
      )}
      {resolved.kind === "repeated" && (
        <>
          <AppText role="status" variant="caption" color="warning">
            The clocks go back, so this time happens twice.
          </AppText>
          <SegmentedControl
            label="Which of the two times"
            options={[
              { value: false, label: `First (${getZoneAbbreviation(resolved.utcMs, timeZone)})` },
              { value: true, label: `Second (${getZoneAbbreviation(resolved.laterUtcMs, timeZone)})` },
            ]}
            value={isSecondOccurrence}
            onChange={setIsSecondOccurrence}
          />
        </>
      )}
      <Button variant="primary" label={submitLabel} onPress={() => onSubmit(utcMs)} />
    </>
  );

  return (
    <Sheet
      title="Date and time"
      caption={`${name} · ${getZoneAbbreviation(utcMs, timeZone)}`}
      onClose={onClose}
      footer={footer}
    >
      <WallClockPicker wallClock={wallClock} onChange={setWallClock} />
      <SystemWallClockPicker wallClock={wallClock} onChange={setWallClock} />
    </Sheet>
  );
}
