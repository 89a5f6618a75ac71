import type { TimeInterval } from "@/core/astro/types";
import { getRampFraction, interpolateNumber, RAD_PER_DEG } from "@/core/math/scalar";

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

export const PANORAMA_HEIGHT = 118;

/** Leaves room above the zenith for the Moon and its halo. */
const ZENITH_Y = 22;

/** Altitude follows a sine up to this phase, which rounds the top of a high arc without crowding the zenith. */
const ZENITH_PHASE_RAD = 75 * RAD_PER_DEG;

/** Returns the y of `altDeg` in the panorama. */
export function getAltitudeY(altDeg: number): number {
  return interpolateNumber(
    PANORAMA_HEIGHT,
    ZENITH_Y,
    Math.sin((altDeg / 90) * ZENITH_PHASE_RAD) / Math.sin(ZENITH_PHASE_RAD),
  );
}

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
