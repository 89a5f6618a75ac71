import fc from "fast-check";

import { createLocationForm, distributeCoordinatePair, validateLocationForm } from "@/core/locations/locationForm";

import { siteArbitrary } from "../../support/arbitraries";

const FORM = { name: "Greenwich", latitude: "51.4769", longitude: "-0.0005", elevation: "46" };
const LOCATION = { name: "Greenwich", latDeg: 51.4769, lonDeg: -0.0005, elevationM: 46 };
const PAIR = "51.4769, -0.0005";

const validateFields = (fields) => validateLocationForm({ ...FORM, ...fields }, ["Home"]);

describe("validateLocationForm", () => {
  test("reports each invalid field", () => {
    expect(validateFields({ name: " home", latitude: "95", longitude: "181", elevation: "9001" }).errors).toEqual({
      name: "The name “Home” is already in use",
      latitude: "Latitude must be between −90 and 90",
      longitude: "Longitude must be between −180 and 180",
      elevation: "Elevation must be between −500 and 9000",
    });
  });

  test.each([
    [" ", 0],
    ["−430 m", -430],
    ["10,000 ft", 3048],
  ])("reads elevation %j as %d m", (elevation, expected) => {
    expect(validateFields({ elevation }).value.elevationM).toBe(expected);
  });

  test.each([
    [PAIR, ""],
    ["", PAIR],
    [PAIR, PAIR],
  ])("reads a pair from latitude %j and longitude %j", (latitude, longitude) => {
    expect(validateFields({ latitude, longitude }).value).toEqual(LOCATION);
  });

  test("rejects a pair that contradicts the other field", () => {
    expect(validateFields({ latitude: PAIR, longitude: "11.58" }).errors).toEqual({
      longitude: "Latitude holds a pair with a different longitude. Clear this field to use it",
    });
  });

  test("inverts createLocationForm", () => {
    fc.assert(
      fc.property(siteArbitrary, (site) => {
        expect(validateLocationForm(createLocationForm({ name: "Site", ...site }), []).value).toEqual({
          name: "Site",
          latDeg: expect.closeTo(site.latDeg, 5),
          lonDeg: expect.closeTo(site.lonDeg, 5),
          elevationM: site.elevationM,
        });
      }),
    );
  });
});

describe("distributeCoordinatePair", () => {
  test.each(["latitude", "longitude"])("fills both fields from a pair in %s", (axis) => {
    expect(distributeCoordinatePair({ ...FORM, latitude: "1", longitude: "2", [axis]: PAIR }, axis)).toEqual(FORM);
  });

  test.each(["22°54′36″S", "48, 14"])("keeps %j as typed", (latitude) => {
    expect(distributeCoordinatePair({ ...FORM, latitude }, "latitude")).toEqual({ ...FORM, latitude });
  });
});
