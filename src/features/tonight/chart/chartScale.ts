import type { DaylightPhase } from "@/core/astro/twilight";
import type { TimeInterval } from "@/core/astro/types";
import { getRampFraction, interpolateNumber } from "@/core/math/scalar";
import type { ColorName } from "@/theme/palettes";

export interface ChartSpan {
  left: number;
  width: number;
}

/** Maps times to layout points across the chart, and back. Both directions clamp to its ends. */
export interface ChartScale {
  axis: TimeInterval;
  width: number;
  getX(utcMs: number): number;
  getUtcMs(x: number): number;
  getSpan(interval: TimeInterval): ChartSpan;
}

export const PHASE_COLORS: Record<DaylightPhase, ColorName> = {
  day: "daylight",
  civil: "civilTwilight",
  nautical: "nauticalTwilight",
  astronomical: "astronomicalTwilight",
  night: "darkness",
};

export function createChartScale(axis: TimeInterval, width: number): ChartScale {
  const getX = (utcMs: number) => width * getRampFraction(utcMs, axis.startUtcMs, axis.endUtcMs);
  return {
    axis,
    width,
    getX,
    getUtcMs: (x) => interpolateNumber(axis.startUtcMs, axis.endUtcMs, getRampFraction(x, 0, width)),
    getSpan: ({ startUtcMs, endUtcMs }) => ({ left: getX(startUtcMs), width: getX(endUtcMs) - getX(startUtcMs) }),
  };
}
