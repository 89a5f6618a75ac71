import fc from "fast-check";

import { createSky } from "@/core/astro/sky";
import { loadCatalog } from "@/core/catalog/loadCatalog";
import { composeRotations } from "@/core/math/rotation";
import { createHorizonDirection, getSeparationDeg } from "@/core/math/vector";
import { rotateAttitude } from "@/core/pointing/attitude";
import { listReferenceObjects } from "@/core/pointing/referenceObjects";
import { alignTelescope, getTubeDirection, resyncTelescope } from "@/core/pointing/telescopeAlignment";
import { findSyncReference, listFirstReferences, listSecondReferences } from "@/core/pointing/telescopeReferences";

import { createAttitude } from "../../../dev/fakes/motion";
import { fileAssetReader } from "../../../scripts/support/fileAssetReader";
import { createNumberArbitrary, directionArbitrary } from "../../support/arbitraries";
import { orientationArbitrary } from "./pointingTestSupport";

const SKEWED_SETUP = { mounting: { azDeg: 70, altDeg: -25, rollDeg: 130 }, headingErrorDeg: 25 };
const NO_NOISE = { axis: [0, 0, 1], angleDeg: 0 };

/** Simulates an alt-azimuth telescope aimed at `azDeg`, `altDeg`, with a phone fixed to it at the angles `mounting`. */
function createSighting({ mounting, headingErrorDeg }, azDeg, altDeg, noise = NO_NOISE) {
  const tube = createAttitude({ azDeg: azDeg + headingErrorDeg, altDeg, rollDeg: 0 });
  const attitude = rotateAttitude(composeRotations(tube, createAttitude(mounting)), noise.axis, noise.angleDeg);
  return { attitude, direction: createHorizonDirection(azDeg, altDeg) };
}

const alignOnGoodPair = (setup) =>
  alignTelescope(createSighting(setup, 100, 20), createSighting(setup, 200, 65)).alignment;
const getErrorDeg = (alignment, { attitude, direction }) =>
  getSeparationDeg(getTubeDirection(alignment, attitude), direction);

test("two stars determine any mounting and any heading error", () => {
  const setupArbitrary = fc.record({
    mounting: orientationArbitrary,
    headingErrorDeg: createNumberArbitrary(-180, 180),
  });
  fc.assert(
    fc.property(setupArbitrary, orientationArbitrary, (setup, { azDeg, altDeg }) => {
      expect(getErrorDeg(alignOnGoodPair(setup), createSighting(setup, azDeg, altDeg))).toBeLessThan(0.2);
    }),
  );
});

test("refuses stars that are 15° apart", () => {
  const result = alignTelescope(createSighting(SKEWED_SETUP, 100, 30), createSighting(SKEWED_SETUP, 100, 45));
  expect(result.status).toBe("tooClose");
});

test("refuses stars at the same altitude, which cannot separate the mounting from the heading", () => {
  const result = alignTelescope(createSighting(SKEWED_SETUP, 100, 40), createSighting(SKEWED_SETUP, 200, 40));
  expect(result.status).toBe("ambiguous");
});

test("refuses a sighting of the wrong star, 4.5° from the right one", () => {
  const wrongStar = { ...createSighting(SKEWED_SETUP, 200, 69.5), direction: createHorizonDirection(200, 65) };
  expect(alignTelescope(createSighting(SKEWED_SETUP, 100, 20), wrongStar).status).toBe("mismatch");
});

test("a re-sync removes 5° of heading drift across the whole sky", () => {
  const driftedSetup = { ...SKEWED_SETUP, headingErrorDeg: SKEWED_SETUP.headingErrorDeg + 5 };
  const alignment = resyncTelescope(alignOnGoodPair(SKEWED_SETUP), createSighting(driftedSetup, 300, 40));
  expect(getErrorDeg(alignment, createSighting(driftedSetup, 90, 20))).toBeLessThan(0.1);
});

test("refuses a re-sync while the tube is 4° above the star", () => {
  const sighting = { ...createSighting(SKEWED_SETUP, 300, 44), direction: createHorizonDirection(300, 40) };
  expect(resyncTelescope(alignOnGoodPair(SKEWED_SETUP), sighting)).toBeNull();
});

describe("300 simulated evenings, with up to 0.3° of error in each attitude and 0.1° a minute of heading drift", () => {
  const noiseArbitrary = fc.record({ axis: directionArbitrary, angleDeg: createNumberArbitrary(0, 0.3) });
  const eveningArbitrary = fc.record({
    latDeg: createNumberArbitrary(-50, 50),
    dayOfYear: fc.integer({ min: 1, max: 365 }),
    mounting: orientationArbitrary,
    headingErrorDeg: createNumberArbitrary(-180, 180),
    driftDegPerMinute: createNumberArbitrary(-0.1, 0.1),
    noises: fc.array(noiseArbitrary, { minLength: 5, maxLength: 5 }),
    target: fc.record({ azDeg: createNumberArbitrary(0, 360), altDeg: createNumberArbitrary(10, 88) }),
  });
  let outcomes;

  /** Aligns on the first star that the app suggests at each step. */
  function simulateEvening(
    { latDeg, dayOfYear, mounting, headingErrorDeg, driftDegPerMinute, noises, target },
    brightStars,
  ) {
    const remainingNoises = [...noises];
    function sightAtMinute({ azDeg, altDeg }, minute) {
      const setup = { mounting, headingErrorDeg: headingErrorDeg + driftDegPerMinute * minute };
      return createSighting(setup, azDeg, altDeg, remainingNoises.pop());
    }
    const sky = createSky({ latDeg, lonDeg: 0, elevationM: 0 }, Date.UTC(2027, 0, dayOfYear));
    const references = listReferenceObjects(brightStars, sky);
    const [first] = listFirstReferences(references);
    const [second] = listSecondReferences(references, first.direction);
    const { alignment } = alignTelescope(sightAtMinute(first, 0), sightAtMinute(second, 1));
    const syncStar = findSyncReference(references, createHorizonDirection(target.azDeg, target.altDeg));
    const resynced = resyncTelescope(alignment, sightAtMinute(syncStar, 60));
    return {
      alignedErrorDeg: getErrorDeg(alignment, sightAtMinute(target, 4)),
      resyncedErrorDeg: getErrorDeg(resynced, sightAtMinute(target, 63)),
    };
  }

  beforeAll(async () => {
    const { brightStars } = await (await loadCatalog(fileAssetReader)).loadNotableStars();
    outcomes = fc.sample(eveningArbitrary, 300).map((evening) => simulateEvening(evening, brightStars));
  });

  test("every target is within 1° three minutes after aligning", () => {
    expect(Math.max(...outcomes.map((outcome) => outcome.alignedErrorDeg))).toBeLessThan(1);
  });

  test("an hour later, every target is within 1° three minutes after a re-sync", () => {
    expect(Math.max(...outcomes.map((outcome) => outcome.resyncedErrorDeg))).toBeLessThan(1);
  });
});
