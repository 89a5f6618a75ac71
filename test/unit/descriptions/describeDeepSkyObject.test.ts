import { describeObject } from "@/core/catalog/descriptions/describeObject";

const GALAXY = {
  id: "ngc1",
  type: "deepSky",
  kind: "galaxy",
  typeLabel: "Elliptical galaxy",
  messierNumber: null,
  magnitude: null,
  distanceLy: null,
  majorAxisArcmin: null,
  minorAxisArcmin: null,
};

const describeTestObject = (fields) => describeObject({ ...GALAXY, ...fields }, "Virgo");

test("an object with no measurements gets only its definition", () => {
  expect(describeTestObject({})).toBe(
    "This elliptical galaxy in Virgo is a smooth swarm of mostly old stars, far beyond the Milky Way. " +
      "The catalogue gives no overall brightness for it.",
  );
});

test("the opening omits an unknown constellation", () => {
  expect(describeObject(GALAXY, undefined)).toMatch(/^This elliptical galaxy is /);
});

describe("size", () => {
  test.each([
    [0.1, "less than a hundredth of"],
    [3, "about a tenth of"],
    [16, "about half"],
    [30, "about"],
    [93, "about 3 times"],
  ])("%d′ is %s the width of the Moon", (majorAxisArcmin, expected) => {
    expect(describeTestObject({ majorAxisArcmin })).toContain(`spans ${expected} the width of the full Moon.`);
  });

  test("1° at 573 light years is 10 light years", () => {
    expect(describeTestObject({ majorAxisArcmin: 60, distanceLy: 573 })).toContain("is roughly 10 light years.");
  });

  test("a strong elongation is mentioned", () => {
    expect(describeTestObject({ majorAxisArcmin: 8, minorAxisArcmin: 2 })).toContain("4 times as long as it is wide");
  });
});

describe("instrument", () => {
  test.each([
    [6, "Binoculars"],
    [10, "A small telescope"],
    [12, "200 mm"],
    [15, "a camera"],
  ])("magnitude %d names %j", (magnitude, expected) => {
    expect(describeTestObject({ magnitude })).toContain(expected);
  });

  test("a galaxy of low surface brightness gets a warning", () => {
    expect(describeTestObject({ magnitude: 9, majorAxisArcmin: 20 })).toContain("thinly spread");
  });

  test("a very small planetary nebula is said to look like a star", () => {
    const fields = { kind: "planetaryNebula", magnitude: 10, majorAxisArcmin: 0.1 };
    expect(describeTestObject(fields)).toContain("looks like a star");
  });

  test("the magnitude of a diffuse nebula does not choose the instrument", () => {
    const nebula = { kind: "nebula", typeLabel: "Emission nebula" };
    expect(describeTestObject({ ...nebula, magnitude: 4 })).toBe(describeTestObject({ ...nebula, magnitude: 12 }));
  });
});
