import { isRemoteLocation, resolveActiveLocation } from "@/core/locations/activeLocation";
import { sessionRecord } from "@/core/records/session";

const SAVED_LOCATIONS = [
  { id: "first", name: "First" },
  { id: "last", name: "Last" },
];
const FIX = { name: "Fix", lat: -16.8, lon: 179.95 };

test.each([
  ["a link precedes the selection", { activeLocationId: "first" }, SAVED_LOCATIONS, { name: "Link" }, "Link"],
  ["the selection precedes the fix", { activeLocationId: "first", lastAutoFix: FIX }, SAVED_LOCATIONS, null, "First"],
  ["the fix precedes unselected locations", { lastAutoFix: FIX }, SAVED_LOCATIONS, null, "Fix"],
  ["with no fix the last saved location is used", {}, SAVED_LOCATIONS, null, "Last"],
  ["with nothing saved the sky is Greenwich's", {}, [], null, "Greenwich"],
])("%s", (_, sessionChanges, savedLocations, linkLocation, expectedName) => {
  const session = { ...sessionRecord.defaultValue, ...sessionChanges };
  expect(resolveActiveLocation(session, savedLocations, linkLocation).name).toBe(expectedName);
});

test.each([
  ["a saved location 10 km across the date line is local", "saved", -179.95, FIX, false],
  ["a saved location 200 km away is remote", "saved", 178, FIX, true],
  ["a saved location is local when there is no fix", "saved", 178, null, false],
  ["a link's location is remote when there is no fix", "link", 178, null, true],
])("%s", (_, source, lonDeg, deviceFix, expected) => {
  expect(isRemoteLocation({ source, site: { latDeg: -16.8, lonDeg } }, deviceFix)).toBe(expected);
});
