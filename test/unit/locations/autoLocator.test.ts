import { sessionRecord } from "@/core/records/session";
import { createAutoLocator } from "@/state/location/autoLocator";
import { createTownDirectory } from "@/state/location/townDirectory";
import { createRecordStore } from "@/state/records/recordStore";

import { createFakeLocationSource } from "../../../dev/fakes/location";
import { createFakeStorage } from "../../support/fakes/storage";

const STORED_FIX = {
  lat: 48.14,
  lon: 11.58,
  elevationM: 520,
  at: "2026-06-01T00:00:00.000Z",
  name: "Munich",
  timeZone: "Europe/Berlin",
};
const createCachedFix = (isoTime) => ({ latDeg: 40.42, lonDeg: -3.7, elevationM: 650, utcMs: Date.parse(isoTime) });
const resolveAfter = (delayMs, value) => new Promise((resolve) => setTimeout(resolve, delayMs, value));

/** Makes the launch request. The town index is unreadable, so fixes are named by their coordinates. */
async function launchLocator({ scenario, sourceOverrides, storedSession } = {}) {
  const source = { ...createFakeLocationSource(scenario), ...sourceOverrides };
  jest.spyOn(source, "requestPermission");
  const session = createRecordStore(sessionRecord, createFakeStorage(), jest.fn());
  await session.updateValue((value) => ({ ...value, ...storedSession }));
  const towns = createTownDirectory({ readBytes: () => Promise.reject(new Error("Read failed.")) });
  const locator = createAutoLocator(source, session, towns);

  async function requestFix(trigger) {
    locator.requestFix(trigger);
    await jest.advanceTimersByTimeAsync(0);
  }

  await requestFix("automatic");
  return { locator, source, session, requestFix };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("permission", () => {
  test("is not requested again after a denial", async () => {
    const { source, requestFix } = await launchLocator({ scenario: "denied" });
    await requestFix("automatic");
    expect(source.requestPermission).toHaveBeenCalledTimes(1);
  });

  test("is not requested at a later launch when it reads as undetermined again", async () => {
    const firstLaunch = await launchLocator();
    const { source } = await launchLocator({ storedSession: firstLaunch.session.getValue() });
    expect(source.requestPermission).not.toHaveBeenCalled();
  });

  test("is requested again by the user", async () => {
    const { source, requestFix } = await launchLocator({ scenario: "denied" });
    await requestFix("user");
    expect(source.requestPermission).toHaveBeenCalledTimes(2);
  });

  test("is not requested while location services are off", async () => {
    const { source } = await launchLocator({ scenario: "disabled" });
    expect(source.requestPermission).not.toHaveBeenCalled();
  });
});

describe("status", () => {
  test.each([
    [undefined, "located"],
    ["delayed", "locating"],
    ["denied", "denied"],
    ["disabled", "disabled"],
  ])("in scenario %s is %s", async (scenario, expected) => {
    expect((await launchLocator({ scenario })).locator.getValue()).toBe(expected);
  });

  test.each(["isEnabled", "getPermission", "requestPermission", "getCurrentFix"])(
    "is unavailable when %s rejects",
    async (methodName) => {
      const { locator } = await launchLocator({ sourceOverrides: { [methodName]: () => Promise.reject(new Error()) } });
      expect(locator.getValue()).toBe("unavailable");
    },
  );

  test("times out 10 s after the permission prompt is answered", async () => {
    const sourceOverrides = { requestPermission: () => resolveAfter(5000, "granted") };
    const { locator } = await launchLocator({ scenario: "timeout", sourceOverrides });
    await jest.advanceTimersByTimeAsync(14_999);
    expect(locator.getValue()).toBe("locating");
    await jest.advanceTimersByTimeAsync(1);
    expect(locator.getValue()).toBe("unavailable");
  });
});

describe("lastAutoFix", () => {
  test("is saved when the town index cannot be read", async () => {
    const { session } = await launchLocator();
    expect(session.getValue().lastAutoFix).toMatchObject({ name: "51.51° N, 0.13° W", timeZone: "Europe/London" });
  });

  test("is kept after a timeout", async () => {
    const { session } = await launchLocator({ scenario: "timeout", storedSession: { lastAutoFix: STORED_FIX } });
    await jest.advanceTimersByTimeAsync(10_000);
    expect(session.getValue().lastAutoFix).toEqual(STORED_FIX);
  });

  test.each([
    ["is replaced by a newer", "2026-07-01T00:00Z", 40.42],
    ["is not replaced by an older", "2026-05-01T00:00Z", 48.14],
  ])("%s cached fix", async (_, isoTime, expectedLat) => {
    const { session } = await launchLocator({
      scenario: "timeout",
      sourceOverrides: { getLastKnownFix: async () => createCachedFix(isoTime) },
      storedSession: { lastAutoFix: STORED_FIX },
    });
    expect(session.getValue().lastAutoFix.lat).toBe(expectedLat);
  });

  test("takes a fix that arrives after the timeout without replacing the chosen location", async () => {
    const getCurrentFix = () => resolveAfter(15_000, createCachedFix("2026-07-01T00:00Z"));
    const { session } = await launchLocator({ sourceOverrides: { getCurrentFix } });
    await session.updateValue((value) => ({ ...value, activeLocationId: "garden" }));
    await jest.advanceTimersByTimeAsync(15_000);
    expect(session.getValue()).toMatchObject({ activeLocationId: "garden", lastAutoFix: { lat: 40.42 } });
  });
});
