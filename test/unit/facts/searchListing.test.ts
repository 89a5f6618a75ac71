import { observeTarget } from "@/core/astro/observation";
import {
  loadCategoryListing,
  loadFavouriteListing,
  loadMatchListing,
  loadUpNowListing,
} from "@/core/facts/searchListing";

import { catalogPromise, loadScenario } from "./factsTestSupport";

const FAVOURITES = ["m31", "jupiter", "removed-object", "hip32349"].map((objectId) => ({ objectId }));

const listIds = ({ entries }) => entries.map(({ objectId }) => objectId);

test("everything listed as up now is above the horizon", async () => {
  const { catalog, sky } = await loadScenario("Sun");
  const { entries } = await loadUpNowListing(catalog, sky, { lightPollution: "suburb", minAltitudeDeg: 0 });
  expect(entries.filter(({ object }) => observeTarget(object.target, sky).altDeg > 0)).toHaveLength(20);
});

test("the Messier category lists M1 to M110 in order", async () => {
  const listing = await loadCategoryListing(await catalogPromise, "messier");
  expect(listIds(listing)).toEqual(Array.from({ length: 110 }, (_, index) => `m${index + 1}`));
});

test.each([
  ["dog star", "Dog Star"],
  ["hip32349", "HIP 32349"],
  ["siri", undefined],
])("a search for %p reports the matching alias %p", async (query, expectedAlias) => {
  const { entries } = await loadMatchListing(await catalogPromise, query, "all", 1);
  expect(entries[0]).toMatchObject({ objectId: "hip32349", alias: expectedAlias });
});

test.each([
  ["", "all", ["hip32349", "removed-object", "jupiter", "m31"]],
  ["", "planet", ["jupiter"]],
  ["Messier 31", "all", ["m31"]],
  ["α cma", "all", ["hip32349"]],
  ["vega", "all", []],
])("favourites for the query %p and filter %p are %p", async (query, filter, expectedIds) => {
  expect(listIds(await loadFavouriteListing(await catalogPromise, FAVOURITES, query, filter))).toEqual(expectedIds);
});
