import { getScreenDistance } from "@/core/scene/viewProjection";

import { findDisc, findLabel, findShape, findTarget, loadBodyScene, LUXOR, SYDNEY } from "../../support/bodyScenes";

const ALBUQUERQUE = { latDeg: 35.08, lonDeg: -106.65, elevationM: 1600 };

function classifyDrawnEclipse(scene) {
  const sun = findTarget(scene, "sun");
  const moon = findTarget(scene, "moon");
  const distance = getScreenDistance(sun, moon);
  if (distance >= sun.radius + moon.radius) return "none";
  if (distance > Math.abs(sun.radius - moon.radius)) return "partial";
  return moon.radius > sun.radius ? "total" : "annular";
}

const listDiscKeys = (scene, keys) => scene.discs.map(({ key }) => key).filter((key) => keys.includes(key));

describe.each([120, 40, 5])("in a field of %d°", (fovDeg) => {
  test.each([
    ["2027-08-02T08:20Z", "none", LUXOR],
    ["2027-08-02T09:30Z", "partial", LUXOR],
    ["2027-08-02T10:05Z", "total", LUXOR],
    ["2023-10-14T16:37Z", "annular", ALBUQUERQUE],
  ])("the solar eclipse drawn at %s is %s", async (time, expectedKind, site) => {
    expect(classifyDrawnEclipse(await loadBodyScene("sun", time, fovDeg, { site }))).toBe(expectedKind);
  });

  // From London, Mars was behind the Moon for about an hour from 05:00 on 2022-12-08.
  test("Mars is hidden during its occultation", async () => {
    expect(findTarget(await loadBodyScene("moon", "2022-12-08T05:30Z", fovDeg), "mars")).toBeUndefined();
  });

  test("Mars is labelled half an hour before its occultation", async () => {
    expect(findLabel(await loadBodyScene("moon", "2022-12-08T04:30Z", fovDeg), "Mars")).toBeDefined();
  });

  test("Venus is a silhouette during its transit of 2012", async () => {
    const scene = await loadBodyScene("sun", "2012-06-06T01:30Z", fovDeg, { site: SYDNEY });
    expect(findShape(scene, "venus", "silhouette")).toBeDefined();
  });
});

test("a planet that only the enlarged Moon covers is drawn over it", async () => {
  const scene = await loadBodyScene("moon", "2022-12-08T04:30Z", 120);
  expect(listDiscKeys(scene, ["moon", "marsPoint"])).toEqual(["moon", "marsPoint"]);
});

test("at true size the Moon is drawn over a planet", async () => {
  const scene = await loadBodyScene("mars", "2022-12-08T04:50Z", 0.3);
  expect(listDiscKeys(scene, ["moon", "mars"])).toEqual(["mars", "moon"]);
});

// From London, Regulus was behind the Moon from about 18:15 to 19:20 on 2026-03-29.
test.each([
  ["2026-03-29T18:50Z", false],
  ["2026-03-29T20:00Z", true],
])("beside the enlarged Moon at %s, Regulus shows: %s", async (time, isExpected) => {
  expect(findDisc(await loadBodyScene("moon", time, 120), "neighborStar0") !== undefined).toBe(isExpected);
});

test.each([
  ["2027-08-02T09:55Z", ["photosphere"]],
  ["2027-08-02T10:05Z", ["corona"]],
])("at %s the Sun at Luxor shows its %s", async (time, expectedKeys) => {
  const scene = await loadBodyScene("sun", time, 3, { site: LUXOR });
  expect(findDisc(scene, "sun").shapes.map(({ key }) => key)).toEqual(expectedKeys);
});

test("the totally eclipsed Moon of 2025-09-07 is copper from limb to limb", async () => {
  const { center, stops } = findShape(
    await loadBodyScene("moon", "2025-09-07T18:12Z", 2, { site: LUXOR }),
    "moon",
    "earthShadow",
  );
  const farLimbStop = stops.find(({ radius }) => radius >= Math.hypot(center.x, center.y) + 1);
  const [red, green] = farLimbStop.color.match(/\w\w/g).map((channel) => parseInt(channel, 16));
  expect(red).toBeGreaterThan(2 * green + 30);
});

test("an ordinary full Moon has no shadow", async () => {
  expect(findShape(await loadBodyScene("moon", "2027-01-22T12:00Z", 2), "moon", "earthShadow")).toBeUndefined();
});
