import { sessionRecord } from "@/core/records/session";
import { createActiveLocationStore } from "@/state/location/activeLocationStore";
import { createStore } from "@/state/store";

const GARDEN = { id: "garden", name: "Garden", latDeg: 51.5, lonDeg: -0.1, elevationM: 20 };

function createStores() {
  const savedLocations = createStore([GARDEN]);
  const session = createStore(sessionRecord.defaultValue);
  return { savedLocations, activeLocation: createActiveLocationStore(session, savedLocations, createStore(null)) };
}

test("renaming the location keeps the identity of its site", () => {
  const { savedLocations, activeLocation } = createStores();
  const { site } = activeLocation.getValue();
  savedLocations.setValue([{ ...GARDEN, name: "Home" }]);
  expect(activeLocation.getValue().name).toBe("Home");
  expect(activeLocation.getValue().site).toBe(site);
});

test("a change of name and position reaches subscribers as one update", () => {
  const { savedLocations, activeLocation } = createStores();
  const updates = [];
  activeLocation.subscribe(() => updates.push(activeLocation.getValue()));
  savedLocations.setValue([{ ...GARDEN, name: "Moor", latDeg: 54 }]);
  expect(updates).toMatchObject([{ name: "Moor", site: { latDeg: 54 } }]);
});
