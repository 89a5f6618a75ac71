import { describeObject } from "@/core/catalog/descriptions/describeObject";
import { createStar } from "@/core/catalog/stars/createStar";

function describeTestStar(fields) {
  const target = { kind: "fixed", direction: [1, 0, 0] };
  const star = createStar({ id: "hip1", name: "HIP 1", target, magnitude: 7, colorIndexBV: NaN, ...fields });
  return describeObject(star, "Taurus");
}

const createVariability = (brightestMag, faintestMag, periodDays = null) => ({ brightestMag, faintestMag, periodDays });

const createCompanion = (magnitude, separationArcsec, positionAngleDeg = 0) => ({
  name: "B",
  magnitude,
  separationArcsec,
  positionAngleDeg,
});

describe("class", () => {
  test.each([
    ["K2III", "This orange giant in Taurus is an ageing star"],
    ["B8Ia", "This blue-white supergiant in Taurus"],
    ["M2V", "This red dwarf in Taurus"],
    ["A0V", "This white star in Taurus"],
    ["DA2", "This white dwarf in Taurus"],
    ["WN6", "This Wolf–Rayet star in Taurus"],
    ["C5,4", "This carbon star in Taurus"],
  ])("spectral type %s opens with %j", (spectralType, expected) => {
    expect(describeTestStar({ spectralType })).toContain(expected);
  });

  test.each([
    ["K2V", 1000, "This orange star in Taurus has a surface cooler"],
    ["K2III", 50, "This orange star in Taurus has a surface cooler"],
    ["DA3+F6V", 200, "This star in Taurus"],
  ])(
    "the class of %s is dropped when magnitude 7 at %d light years rules it out",
    (spectralType, distanceLy, expected) => {
      expect(describeTestStar({ spectralType, distanceLy, magnitude: 7 })).toContain(expected);
    },
  );

  test("the colour index gives the colour when there is no spectral type", () => {
    expect(describeTestStar({ colorIndexBV: 1.2 })).toContain("This star in Taurus shines with an orange light.");
  });

  test("a star with only a magnitude gets no other claim", () => {
    expect(describeTestStar({ magnitude: 10.8 })).toBe(
      "This star in Taurus has no colour recorded in the catalogue. It needs a small telescope.",
    );
  });

  test("a composite spectrum is attributed to a second star", () => {
    expect(describeTestStar({ spectralType: "G8III+A2V" })).toContain("comes from a second star");
  });
});

describe("distance and luminosity", () => {
  test("the distance is rounded and given as light travel time", () => {
    expect(describeTestStar({ distanceLy: 1344 })).toContain(
      "It lies about 1,300 light years away, so you see it as it was that many years ago.",
    );
  });

  // At 10 parsecs the Sun would have magnitude 4.83, and 5 magnitudes are a factor of 100.
  test.each([
    [-0.17, "roughly 100 times as much visible light as the Sun."],
    [4.83, "roughly as much visible light as the Sun."],
    [9.83, "roughly 1 per cent of the Sun’s visible light."],
  ])("magnitude %d at 10 parsecs is %s", (magnitude, expected) => {
    expect(describeTestStar({ magnitude, distanceLy: 32.6 })).toContain(expected);
  });

  test("the luminosity of a distant star allows for extinction", () => {
    expect(describeTestStar({ distanceLy: 2000 })).toContain("or more if dust is dimming it");
  });

  test("a large-amplitude variable gets no luminosity", () => {
    expect(describeTestStar({ distanceLy: 500, variability: createVariability(4, 11) })).not.toContain("visible light");
  });
});

describe("variability", () => {
  test.each([
    [0.055, "79 minutes"],
    [0.567, "14 hours"],
    [7.18, "7.2 days"],
    [2335, "6.4 years"],
  ])("a period of %d days is given as %s", (periodDays, expected) => {
    expect(describeTestStar({ variability: createVariability(7.06, 7.9, periodDays) })).toContain(
      `varies between magnitudes 7.1 and 7.9, in a cycle of about ${expected}.`,
    );
  });

  test("a small amplitude is not quoted as a range", () => {
    expect(describeTestStar({ variability: createVariability(7, 7.04) })).toContain("vary very slightly.");
  });

  test("a large-amplitude variable gets an instrument for each extreme", () => {
    expect(describeTestStar({ variability: createVariability(5, 14) })).toContain(
      "At its brightest it is visible to the naked eye under a dark sky; at its faintest it needs a large telescope",
    );
  });
});

describe("companions", () => {
  test.each([
    [359, "north"],
    [92, "east"],
    [230, "south-west"],
  ])("position angle %d° is to the %s", (positionAngleDeg, expected) => {
    expect(describeTestStar({ companions: [createCompanion(8, 14.4, positionAngleDeg)] })).toContain(
      `Another star, of magnitude 8.0, appears very close by, about 14 arcseconds to the ${expected};`,
    );
  });

  test.each([
    [5, 62, "steady binoculars should show both"],
    [6, 14, "a small telescope should show both"],
    [10, 4, "seeing both takes a good telescope"],
  ])("a companion of magnitude %d at %d″ from a star of magnitude 5: %s", (magnitude, separationArcsec, expected) => {
    const companions = [createCompanion(magnitude, separationArcsec)];
    expect(describeTestStar({ magnitude: 5, companions })).toContain(expected);
  });

  test("the brightest of several companions is described", () => {
    expect(describeTestStar({ companions: [createCompanion(10, 5), createCompanion(8, 40)] })).toContain(
      "The brightest of its neighbours, of magnitude 8.0, appears very close by, about 40 arcseconds",
    );
  });
});
