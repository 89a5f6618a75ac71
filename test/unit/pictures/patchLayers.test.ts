import fc from "fast-check";

import { createSky } from "@/core/astro/sky";
import { createDirection } from "@/core/math/vector";
import { buildArtwork } from "@/core/scene/layers/artwork";
import { buildMilkyWay } from "@/core/scene/layers/milkyWay";
import { buildPhotographs } from "@/core/scene/layers/photographs";
import { getPatchImage } from "@/features/sky/layers/patchImages";

import { createNumberArbitrary, siteArbitrary, utcMsArbitrary } from "../../support/arbitraries";
import { attitudeArbitrary, createCenteredContext, createContext } from "./patchTestSupport";

const SAGITTARIUS = createDirection(271, -24);

const contextArbitrary = fc
  .tuple(
    siteArbitrary,
    utcMsArbitrary,
    attitudeArbitrary,
    fc.record({
      azDeg: createNumberArbitrary(0, 360),
      altDeg: createNumberArbitrary(-90, 90),
      fovDeg: fc.oneof(createNumberArbitrary(0.24, 10), createNumberArbitrary(10, 120)),
    }),
  )
  .map(([site, utcMs, attitude, camera]) => createContext(createSky(site, utcMs), { ...attitude, ...camera }));

describe.each([
  ["Milky Way", buildMilkyWay, "showMilkyWay"],
  ["artwork", buildArtwork, "showArtwork"],
  ["photographs", buildPhotographs, "showPhotographs"],
])("%s layer", (_, buildLayer, settingKey) => {
  const patchLists = fc.sample(contextArbitrary, 1000).map((context) => buildLayer(context).patches);
  const patches = patchLists.flat();

  test("gives finite transforms for any site, time and camera", () => {
    expect(patches.length).toBeGreaterThan(50);
    expect(patches.filter(({ x, y, size, rotationDeg }) => !Number.isFinite(x + y + size + rotationDeg))).toEqual([]);
  });

  test("gives every patch an opacity above 0 and at most 1", () => {
    expect(patches.filter(({ opacity }) => !(opacity > 0 && opacity <= 1))).toEqual([]);
  });

  test("uses an image at most once in a frame", () => {
    expect(patchLists.filter((list) => new Set(list.map((patch) => patch.imageId)).size < list.length)).toEqual([]);
  });

  test("refers only to bundled images", () => {
    expect(() => patches.forEach((patch) => getPatchImage(patch.imageId))).not.toThrow();
  });

  test(`follows ${settingKey}`, () => {
    const buildPatches = (isOn) =>
      buildLayer(createCenteredContext(SAGITTARIUS, { fovDeg: 25 }, { settings: { [settingKey]: isOn } })).patches;
    expect(buildPatches(true)).not.toEqual([]);
    expect(buildPatches(false)).toEqual([]);
  });
});

test.each([
  ["Milky Way", buildMilkyWay, 90],
  ["photographs", buildPhotographs, 2],
])("diffuseOpacity dims the %s", (_, buildLayer, fovDeg) => {
  const { patches } = buildLayer(createCenteredContext(SAGITTARIUS, { fovDeg }, { diffuseOpacity: 0.25 }));
  expect(patches[0].opacity).toBeCloseTo(0.25);
});

test.each([
  ["Milky Way", 3, buildMilkyWay],
  ["artwork", 5, buildArtwork],
  ["photographs", 90, buildPhotographs],
])("the %s layer is empty in a field of %d°", (_, fovDeg, buildLayer) => {
  expect(buildLayer(createCenteredContext(SAGITTARIUS, { fovDeg })).patches).toEqual([]);
});
