import fc from "fast-check";

import { mergeRecords } from "@/core/backup/mergeRecords";
import { DEFAULT_DISPLAY_SETTINGS } from "@/core/records/displaySettings";

import { BACKUP, createRecords } from "./backupTestSupport";

const GARDEN = BACKUP.records.locations[1];

const mergeOverrides = (device, backup) =>
  mergeRecords(createRecords(device), { ...BACKUP, records: createRecords(backup) }).records;
const mergePlaces = (devicePlaces, backupPlaces) =>
  mergeOverrides({ locations: devicePlaces }, { locations: backupPlaces }).locations;
const createSettings = (overrides) => ({ displaySettings: { ...DEFAULT_DISPLAY_SETTINGS, ...overrides } });

describe("named items", () => {
  test("the same place entered on both devices is not doubled", () => {
    expect(mergePlaces([GARDEN], [{ ...GARDEN, id: "other", name: "garden", createdAt: BACKUP.createdAt }])).toEqual([
      GARDEN,
    ]);
  });

  test("a place renamed on the device is not doubled", () => {
    expect(mergePlaces([{ ...GARDEN, name: "Home" }], [GARDEN])).toEqual([{ ...GARDEN, name: "Home" }]);
  });

  test("a different place with a used name gets a number", () => {
    const otherPlace = { ...GARDEN, id: "other", latDeg: 10 };
    expect(mergePlaces([GARDEN], [otherPlace])).toEqual([GARDEN, { ...otherPlace, name: "Garden (2)" }]);
  });

  test("both versions of an edited place are kept", () => {
    expect(mergePlaces([GARDEN], [{ ...GARDEN, latDeg: 10 }])).toMatchObject([
      GARDEN,
      { name: "Garden (2)", latDeg: 10 },
    ]);
  });

  test("restoring back onto the first device adds no third version", () => {
    const editedPlace = { ...GARDEN, latDeg: 10 };
    expect(mergePlaces([editedPlace], mergePlaces([GARDEN], [editedPlace]))).toHaveLength(2);
  });

  test("a numbered name keeps to the length limit and to whole characters", () => {
    const place = { ...GARDEN, name: `a${"🔭".repeat(19)}` };
    expect(mergePlaces([place], [{ ...place, latDeg: 10 }])[1].name).toBe(`a${"🔭".repeat(17)} (2)`);
  });

  describe("for any two lists", () => {
    const placeArbitrary = fc.record({
      id: fc.constantFrom("a", "b", "c"),
      name: fc.constantFrom("Garden", "Garden (2)", "Hill"),
      latDeg: fc.constantFrom(1, 2),
    });
    const listArbitrary = fc.uniqueArray(placeArbitrary, { comparator: (a, b) => a.id === b.id || a.name === b.name });

    test.each(["id", "name"])("each %s stays unique", (field) => {
      fc.assert(
        fc.property(listArbitrary, listArbitrary, (devicePlaces, backupPlaces) => {
          const values = mergePlaces(devicePlaces, backupPlaces).map((place) => place[field]);
          expect(values).toEqual([...new Set(values)]);
        }),
      );
    });

    test("a second merge changes nothing", () => {
      fc.assert(
        fc.property(listArbitrary, listArbitrary, (devicePlaces, backupPlaces) => {
          const merged = mergePlaces(devicePlaces, backupPlaces);
          expect(mergePlaces(merged, backupPlaces)).toEqual(merged);
        }),
      );
    });
  });
});

test("a favourite on both devices is listed once", () => {
  const { favourites } = BACKUP.records;
  expect(mergeOverrides({ favourites: [favourites[0]] }, { favourites }).favourites).toEqual(favourites);
});

describe("settings", () => {
  test.each([true, false])("nightMode stays %s while the other settings are applied", (nightMode) => {
    const merged = mergeOverrides(
      createSettings({ nightMode }),
      createSettings({ nightMode: !nightMode, eqGrid: true }),
    );
    expect(merged).toMatchObject({ displaySettings: { nightMode, eqGrid: true }, presets: [] });
  });

  test("customised settings that are replaced become a preset", () => {
    const merged = mergeOverrides(createSettings({ limitingMag: 9 }), createSettings({ eqGrid: true }));
    expect(merged.presets).toMatchObject([{ name: "Before restore", settings: { limitingMag: 9 } }]);
  });

  test("default settings in a backup do not replace customised ones", () => {
    expect(mergeOverrides(createSettings({ limitingMag: 9 }), {}).displaySettings.limitingMag).toBe(9);
  });

  test("a preference changed on the device is kept", () => {
    const merged = mergeOverrides({ tonight: { instrument: "binoculars" } }, { tonight: { instrument: "telescope" } });
    expect(merged.tonight.instrument).toBe("binoculars");
  });
});
