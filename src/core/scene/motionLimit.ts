import { DEFAULT_DISPLAY_SETTINGS } from "@/core/records/displaySettings";

/** A frame is late when building it takes more than this share of 16.7 ms, or when a display frame was missed. */
const BUILD_BUDGET_MS = 4;
export const LATE_INTERVAL_MS = 25;

/** Frames closer together than this are in motion. This long after the last of them, full detail is drawn. */
export const REST_DELAY_MS = 150;

const DECREASE_MAG = 0.75;
const INCREASE_MAG = 0.01;

export interface FrameTiming {
  buildMs: number;
  /** Time since the previous frame. */
  intervalMs: number;
}

/**
 * Returns the limiting magnitude for the next moving frame. It falls quickly when frames run late, never below the
 * default limit, and rises slowly while there is time to spare.
 */
export function adaptMotionLimitMag(
  currentMag: number,
  settingMag: number,
  { buildMs, intervalMs }: FrameTiming,
): number {
  const limitMag = Math.min(currentMag, settingMag);
  if (buildMs > BUILD_BUDGET_MS || intervalMs > LATE_INTERVAL_MS) {
    return Math.max(DEFAULT_DISPLAY_SETTINGS.limitingMag, limitMag - DECREASE_MAG);
  }
  return buildMs < 0.75 * BUILD_BUDGET_MS ? limitMag + INCREASE_MAG : limitMag;
}
