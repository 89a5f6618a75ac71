import type { ReactElement } from "react";

import { LinkRow } from "@/components/LinkRow";
import { formatUtcOffset, getUtcOffsetMs } from "@/core/time/timeZone";
import { useSkyClock } from "@/state/clock/SkyClockProvider";

interface TimeZoneRowProps {
  timeZone: string;
  onPress(): void;
}

export function TimeZoneRow({ timeZone, onPress }: TimeZoneRowProps): ReactElement {
  const offsetMs = getUtcOffsetMs(useSkyClock().getUtcMs(), timeZone);
  return <LinkRow title={timeZone.replace(/_/g, " ")} caption={formatUtcOffset(offsetMs)} onPress={onPress} />;
}
