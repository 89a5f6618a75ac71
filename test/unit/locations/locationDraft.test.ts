import fc from "fast-check";

import { validateName } from "@/core/input/validateName";
import { EMPTY_LOCATION_DRAFT, fillDraftFromTown, resolveTimeZone } from "@/core/locations/locationDraft";
import { suggestTownName } from "@/core/locations/suggestTownName";
import { describePosition } from "@/core/locations/townIndex";

const PORTLAND = {
  name: "Portland",
  region: "Maine",
  latDeg: 43.66,
  lonDeg: -70.26,
  elevationM: 19,
  timeZone: "America/New_York",
};
const DENVER = {
  name: "Denver",
  region: "Colorado",
  latDeg: 39.74,
  lonDeg: -104.98,
  elevationM: 1609,
  timeZone: "America/Denver",
};

describe("suggestTownName", () => {
  test.each([
    [[], "Portland"],
    [["portland "], "Portland, Maine"],
    [["Portland", "Portland, Maine", "Portland 2"], "Portland 3"],
  ])("beside %j suggests %s", (otherNames, expected) => {
    expect(suggestTownName(PORTLAND, otherNames)).toBe(expected);
  });

  test("stays valid when a name of any length is saved repeatedly", () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[A-Z][a-z ]{0,60}$/, { size: "max" }), (name) => {
        const savedNames = [];
        while (savedNames.length < 4) {
          const suggestion = suggestTownName({ ...PORTLAND, name }, savedNames);
          expect(validateName(suggestion, 40, savedNames)).toEqual({ ok: true, value: suggestion });
          savedNames.push(suggestion);
        }
      }),
    );
  });
});

describe("fillDraftFromTown", () => {
  test("keeps a name that the user typed", () => {
    const draft = { ...EMPTY_LOCATION_DRAFT, form: { ...EMPTY_LOCATION_DRAFT.form, name: "Home" } };
    expect(fillDraftFromTown(draft, DENVER, []).form).toEqual({
      name: "Home",
      latitude: "39.74",
      longitude: "-104.98",
      elevation: "1609",
    });
  });

  test("replaces the name of the previous town", () => {
    const draft = fillDraftFromTown(EMPTY_LOCATION_DRAFT, PORTLAND, []);
    expect(fillDraftFromTown(draft, DENVER, []).form.name).toBe("Denver");
  });
});

describe("resolveTimeZone", () => {
  const describeWithoutTowns = async ({ latDeg, lonDeg }) => describePosition(null, latDeg, lonDeg);

  test.each([
    ["detects the zone when there is no override", null, "America/Denver"],
    [
      "keeps an override after a move within the zone",
      { timeZone: "UTC", position: { latDeg: 40, lonDeg: -105 } },
      "UTC",
    ],
    ["keeps an override set before the coordinates", { timeZone: "UTC", position: undefined }, "UTC"],
    ["drops an override after a move to another zone", { timeZone: "UTC", position: PORTLAND }, "America/Denver"],
  ])("%s", async (_, override, expected) => {
    expect(await resolveTimeZone(DENVER, override, describeWithoutTowns)).toBe(expected);
  });
});
