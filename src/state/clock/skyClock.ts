import { clampNumber } from "@/core/math/scalar";
import type { PlayRate, SessionState, TimeMode } from "@/core/records/session";
import { getSupportedRange, isInSupportedRange } from "@/core/time/supportedRange";

import { createStore, type ReadableStore } from "../store";
import { createTemporaryChanges, type TemporaryChanges } from "../temporaryChanges";

interface SkyClockState {
  timeMode: TimeMode;
  /** The rate of the "running" mode. It is remembered while paused. */
  rate: PlayRate;
  /** The sky's time when the device's time was `anchorDeviceMs`. */
  anchorUtcMs: number;
  anchorDeviceMs: number;
}

type StoredClock = Pick<SessionState, "timeMode" | "fixedTime" | "rate">;

/** The time that the sky shows. Subscribers are notified of changes of mode and jumps, not of time passing. */
export interface SkyClock extends ReadableStore<SkyClockState>, TemporaryChanges {
  getUtcMs(): number;
  /** Sky milliseconds for each device millisecond: 0 while paused. */
  getSpeed(): number;
  /** Pauses at `utcMs`. Returns false, and changes nothing, when it is outside the supported range. */
  pauseAt(utcMs: number, options?: { isSaved: boolean }): boolean;
  playAtRate(rate: PlayRate): void;
  returnToNow(): void;
  saveState(): void;
}

export function createSkyClock(
  stored: StoredClock,
  getTimeZone: () => string,
  saveClock: (clock: StoredClock) => void,
): SkyClock {
  const store = createStore<SkyClockState>({
    timeMode: stored.fixedTime === null ? "live" : stored.timeMode,
    rate: stored.rate,
    anchorUtcMs: stored.fixedTime === null ? Date.now() : Date.parse(stored.fixedTime),
    anchorDeviceMs: Date.now(),
  });
  let range = { timeZone: getTimeZone(), ...getSupportedRange(getTimeZone()) };
  const { getSnapshot, ...temporaryChanges } = createTemporaryChanges(
    () => ({ ...store.getValue(), utcMs: getUtcMs() }),
    ({ timeMode, utcMs, rate }) => setState(timeMode, utcMs, rate),
  );

  function getSpeed(): number {
    const { timeMode, rate } = store.getValue();
    return { live: 1, fixed: 0, running: rate }[timeMode];
  }

  function getUtcMs(): number {
    if (range.timeZone !== getTimeZone()) range = { timeZone: getTimeZone(), ...getSupportedRange(getTimeZone()) };
    const { timeMode, anchorUtcMs, anchorDeviceMs } = store.getValue();
    const utcMs = timeMode === "live" ? Date.now() : anchorUtcMs + (Date.now() - anchorDeviceMs) * getSpeed();
    return clampNumber(utcMs, range.minUtcMs, range.maxUtcMs);
  }

  function saveState(): void {
    if (getSnapshot()) return;
    const { timeMode, rate } = store.getValue();
    saveClock({ timeMode, rate, fixedTime: timeMode === "live" ? null : new Date(getUtcMs()).toISOString() });
  }

  function setState(timeMode: TimeMode, anchorUtcMs: number, rate = store.getValue().rate): void {
    store.setValue({ timeMode, rate, anchorUtcMs, anchorDeviceMs: Date.now() });
  }

  return {
    getValue: store.getValue,
    subscribe: store.subscribe,
    getUtcMs,
    getSpeed,
    saveState,
    pauseAt(utcMs, { isSaved } = { isSaved: true }) {
      if (!isInSupportedRange(utcMs, getTimeZone())) return false;
      setState("fixed", utcMs);
      if (isSaved) saveState();
      return true;
    },
    playAtRate(rate) {
      setState("running", getUtcMs(), rate);
      saveState();
    },
    returnToNow() {
      setState("live", Date.now(), 1);
      saveState();
    },
    ...temporaryChanges,
  };
}
