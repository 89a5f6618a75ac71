import type { SessionState } from "@/core/records/session";
import type { LocationFix, LocationSource } from "@/services/location";

import type { RecordStore } from "../records/recordStore";
import { createStore, type ReadableStore } from "../store";
import type { TownDirectory } from "./townDirectory";

export type AutoLocationStatus = "idle" | "locating" | "located" | "denied" | "blocked" | "disabled" | "unavailable";

/** An "automatic" request prompts for permission once per install. A "user" request prompts whenever it can. */
type RequestTrigger = "automatic" | "user";

/** Keeps `lastAutoFix` current. It never changes `activeLocationId`, so a late fix cannot replace a chosen location. */
export interface AutoLocator extends ReadableStore<AutoLocationStatus> {
  requestFix(trigger: RequestTrigger): void;
}

const FIX_TIMEOUT_MS = 10_000;

export function createAutoLocator(
  source: LocationSource,
  session: RecordStore<SessionState>,
  towns: TownDirectory,
): AutoLocator {
  const status = createStore<AutoLocationStatus>("idle");
  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  let latestRequestId = 0;

  /** The platform calls cannot be cancelled, so a timeout only changes the status and a later fix is still saved. */
  function restartTimeout(): void {
    clearTimeout(timeoutTimer);
    timeoutTimer = setTimeout(() => status.setValue("unavailable"), FIX_TIMEOUT_MS);
  }

  async function saveFix(fix: LocationFix, { isCached }: { isCached: boolean }): Promise<void> {
    const description = await towns.describePosition(fix);
    const storedFix = session.getValue().lastAutoFix;
    if (isCached && storedFix && Date.parse(storedFix.at) >= fix.utcMs) return;
    const at = new Date(fix.utcMs).toISOString();
    const lastAutoFix = { lat: fix.latDeg, lon: fix.lonDeg, elevationM: fix.elevationM, at, ...description };
    void session.updateValue((value) => ({ ...value, lastAutoFix }));
  }

  async function locateDevice(trigger: RequestTrigger): Promise<AutoLocationStatus> {
    if (!(await source.isEnabled())) return "disabled";

    let permission = await source.getPermission();
    const isFirstRequest = permission === "undetermined" && !session.getValue().hasRequestedLocation;
    if (isFirstRequest || (trigger === "user" && permission !== "granted")) {
      status.setValue("locating");
      void session.updateValue((value) => ({ ...value, hasRequestedLocation: true }));
      permission = await source.requestPermission();
    }
    if (permission !== "granted") return permission === "blocked" ? "blocked" : "denied";

    // The time spent on the permission prompt does not count towards the timeout of the fix.
    restartTimeout();
    status.setValue("locating");
    source
      .getLastKnownFix()
      .then((fix) => fix && saveFix(fix, { isCached: true }))
      // The cached fix is optional; the current fix determines the status.
      .catch(() => {});
    await saveFix(await source.getCurrentFix(), { isCached: false });
    return "located";
  }

  async function runRequest(trigger: RequestTrigger): Promise<void> {
    const requestId = ++latestRequestId;
    restartTimeout();
    const outcome = await locateDevice(trigger).catch((): AutoLocationStatus => "unavailable");
    if (requestId !== latestRequestId && outcome !== "located") return;
    clearTimeout(timeoutTimer);
    status.setValue(outcome);
  }

  return {
    getValue: status.getValue,
    subscribe: status.subscribe,
    requestFix(trigger) {
      if (status.getValue() !== "locating") void runRequest(trigger);
    },
  };
}
