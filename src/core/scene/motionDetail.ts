import { DEFAULT_DISPLAY_SETTINGS } from "@/core/records/displaySettings";

import type { SceneInput } from "./buildScene";

/** How much detail a device has time for while the sky moves. */
export interface MotionDetail {
  limitingMag: number;
  /** Consecutive frames that missed a display refresh. It stays at `LATE_FRAME_LIMIT` once it gets there. */
  lateFrameCount: number;
}

interface FrameTiming {
  buildMs: number;
  /** Time since the previous frame, or 0 if a display refresh between them had nothing to draw. */
  intervalMs: number;
}

export const FULL_DETAIL: MotionDetail = { limitingMag: Infinity, lateFrameCount: 0 };

/** A frame is late when building it takes more than this share of 16.7 ms, or when a display refresh was missed. */
const BUILD_BUDGET_MS = 4;
const LATE_INTERVAL_MS = 25;
const LATE_FRAME_LIMIT = 3;

const DECREASE_MAG = 0.75;
const INCREASE_MAG = 0.01;

/** The limit falls quickly when frames run late, never below the default, and rises slowly while there is time to spare. */
function adaptLimitingMag(limitingMag: number, { buildMs, intervalMs }: FrameTiming): number {
  if (buildMs > BUILD_BUDGET_MS || intervalMs > LATE_INTERVAL_MS) {
    return Math.max(DEFAULT_DISPLAY_SETTINGS.limitingMag, limitingMag - DECREASE_MAG);
  }
  return buildMs < 0.75 * BUILD_BUDGET_MS ? limitingMag + INCREASE_MAG : limitingMag;
}

function countLateFrames(previousCount: number, { intervalMs }: FrameTiming): number {
  if (previousCount === LATE_FRAME_LIMIT) return previousCount;
  return intervalMs > LATE_INTERVAL_MS ? previousCount + 1 : 0;
}

/** Returns the detail of the next moving frame. `settingMag` is the user's limiting magnitude. */
export function adaptMotionDetail(detail: MotionDetail, settingMag: number, timing: FrameTiming): MotionDetail {
  return {
    limitingMag: adaptLimitingMag(Math.min(detail.limitingMag, settingMag), timing),
    lateFrameCount: countLateFrames(detail.lateFrameCount, timing),
  };
}

/** Returns `input` itself when `detail` takes nothing away from it. */
export function applyMotionDetail(input: SceneInput, detail: MotionDetail): SceneInput {
  const limitingMag = Math.min(detail.limitingMag, input.settings.limitingMag);
  const isRunningLate = detail.lateFrameCount === LATE_FRAME_LIMIT;
  if (limitingMag === input.settings.limitingMag && !isRunningLate) return input;
  return { ...input, isRunningLate, settings: { ...input.settings, limitingMag } };
}
