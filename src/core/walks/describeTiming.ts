import type { ViewingTime } from "@/core/planning/viewingTimes";
import { formatTimeOfDay, formatRelativeDay, type TimeFormat } from "@/core/time/formatTime";

import type { LoadedStop } from "./loadWalk";
import type { WalkAvailability } from "./rankWalks";

const NEVER_RISES_MESSAGE = "Never rises from here";

export function describeAvailability(
  { walk, risingStopCount, timesTonight }: WalkAvailability,
  format: TimeFormat,
): string {
  if (risingStopCount === 0) return NEVER_RISES_MESSAGE;
  if (timesTonight.length === 0) return "Best on another night";
  if (timesTonight.length < walk.stops.length) return `${timesTonight.length} of ${walk.stops.length} up tonight`;
  if (timesTonight.every((time) => time.period === "now")) return "Up now";
  return walk.hasSeparateTimes ? "Up tonight" : `Tonight at ${formatTimeOfDay(timesTonight[0].utcMs, format)}`;
}

/** Says why the sky is not that of `startUtcMs`. Returns undefined when it is, and the stop is up. */
export function describeStopTime(
  stop: LoadedStop,
  time: ViewingTime | undefined,
  startUtcMs: number,
  format: TimeFormat,
): string | undefined {
  if (!time) return stop.object.target.kind === "body" ? "Not in the night sky this year" : NEVER_RISES_MESSAGE;
  if (time.period === "now") return undefined;
  const day = time.period === "tonight" ? "tonight" : formatRelativeDay(time.utcMs, startUtcMs, format.timeZone);
  return `As seen ${day} at ${formatTimeOfDay(time.utcMs, format)}`;
}
