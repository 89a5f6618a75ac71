import { getDurationMs } from "@/core/astro/timeInterval";
import {
  formatDate,
  formatRoundedTimeOfDay,
  formatTimeRange,
  roundToMinute,
  type TimeFormat,
} from "@/core/time/formatTime";
import { MS_PER_DAY } from "@/core/time/units";

import { computeNight, getPhaseBoundaries, type Night } from "./night";

interface TimetableRow {
  label: string;
  value: string;
  utcMs: number;
}

interface TimetableDay {
  date: string;
  rows: TimetableRow[];
}

const BOUNDARY_LABELS = [
  { phase: "day", dusk: "Sunset", dawn: "Sunrise" },
  { phase: "civil", dusk: "Civil twilight ends", dawn: "Civil twilight begins" },
  { phase: "nautical", dusk: "Nautical twilight ends", dawn: "Nautical twilight begins" },
  { phase: "astronomical", dusk: "Astronomical twilight ends", dawn: "Astronomical twilight begins" },
] as const;

/** Lists the times from the sunrise before `night` to the sunrise after it, grouped by calendar date. */
export function buildNightTimetable(night: Night, format: TimeFormat): TimetableDay[] {
  const { timeZone } = format;
  const createRows = (label: string, utcMs: number | null): TimetableRow[] =>
    utcMs === null ? [] : [{ label, utcMs, value: formatRoundedTimeOfDay(utcMs, format) }];
  const previousNight = computeNight(night.site, timeZone, night.epochDay - 1);
  const rows = [
    ...createRows("Sunrise", getPhaseBoundaries(previousNight, "day").dawnUtcMs),
    ...BOUNDARY_LABELS.flatMap(({ phase, dusk, dawn }) => {
      const { duskUtcMs, dawnUtcMs } = getPhaseBoundaries(night, phase);
      return [...createRows(dusk, duskUtcMs), ...createRows(dawn, dawnUtcMs)];
    }),
    ...night.moonlessIntervals.map((interval) => ({
      label: "Moonless dark",
      utcMs: interval.startUtcMs,
      value: getDurationMs(interval) < MS_PER_DAY ? formatTimeRange(interval, format) : "All 24 hours",
    })),
  ].sort((a, b) => a.utcMs - b.utcMs);

  const formatRowDate = ({ utcMs }: TimetableRow) => formatDate(roundToMinute(utcMs, timeZone), timeZone);
  const dates = [...new Set(rows.map(formatRowDate))];
  return dates.map((date) => ({ date, rows: rows.filter((row) => formatRowDate(row) === date) }));
}
