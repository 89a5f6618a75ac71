import { createSkyClock } from "@/state/clock/skyClock";

const NOW_MS = Date.parse("2027-01-08T22:00:00Z");
const ECLIPSE_TIME = "2027-08-02T10:05:00.000Z";

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

function createClock(stored) {
  const saveClock = jest.fn();
  const clock = createSkyClock(
    { timeMode: "live", fixedTime: null, rate: 1, ...stored },
    () => "Asia/Kathmandu",
    saveClock,
  );
  return { clock, saveClock };
}

test("a live clock follows the device", () => {
  const { clock } = createClock();
  jest.advanceTimersByTime(5000);
  expect(clock.getUtcMs()).toBe(NOW_MS + 5000);
});

test("a stored pause is restored and does not advance", () => {
  const { clock } = createClock({ timeMode: "fixed", fixedTime: ECLIPSE_TIME });
  jest.advanceTimersByTime(5000);
  expect(clock.getUtcMs()).toBe(Date.parse(ECLIPSE_TIME));
});

test("one second of play at 3600× is one hour", () => {
  const { clock } = createClock();
  clock.playAtRate(3600);
  jest.advanceTimersByTime(1000);
  expect(clock.getUtcMs()).toBe(NOW_MS + 3_600_000);
});

test("play goes no further than the end of 2200 in the location's zone", () => {
  const { clock } = createClock({ timeMode: "running", rate: 3600, fixedTime: "2200-12-31T12:00:00.000Z" });
  jest.advanceTimersByTime(60_000);
  expect(new Date(clock.getUtcMs()).toISOString()).toBe("2200-12-31T18:14:59.999Z");
});

test("a time outside the supported range is refused and changes nothing", () => {
  const { clock } = createClock();
  expect([clock.pauseAt(Date.parse("2201-06-01T00:00:00Z")), clock.getValue().timeMode]).toEqual([false, "live"]);
});

test("a pause is saved at once", () => {
  const { clock, saveClock } = createClock();
  clock.pauseAt(Date.parse(ECLIPSE_TIME));
  expect(saveClock).toHaveBeenCalledWith({ timeMode: "fixed", fixedTime: ECLIPSE_TIME, rate: 1 });
});

test("temporary changes are never saved, and ending them restores the mode", () => {
  const { clock, saveClock } = createClock();
  const endTemporaryChanges = clock.beginTemporaryChanges();
  clock.pauseAt(Date.parse(ECLIPSE_TIME));
  endTemporaryChanges();
  expect([saveClock.mock.calls, clock.getValue().timeMode]).toEqual([[], "live"]);
});
