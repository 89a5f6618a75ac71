import { observeTarget } from "@/core/astro/observation";
import { FILTER_CATEGORIES } from "@/core/search/categories";
import {
  loadCategoryListing,
  loadFavouriteListing,
  loadMatchListing,
  loadUpNowListing,
} from "@/core/search/searchListing";

import { catalogPromise, loadScenario } from "../facts/factsTestSupport";

const FAVOURITES = ["m31", "jupiter", "removed-object", "hip32349"].map((objectId) => ({ objectId }));

const listIds = ({ entries }) => entries.map(({ objectId }) => objectId);

test("everything listed as up now is above the horizon", async () => {
  const { catalog, sky } = await loadScenario("Sun");
  const { entries } = await loadUpNowListing(catalog, sky, { lightPollution: "suburb", minAltitudeDeg: 0 });
  expect(entries.filter(({ object }) => observeTarget(object.target, sky).altDeg > 0)).toHaveLength(20);
});

test("the Messier category lists M1 to M110 in order", async () => {
  const listing = await loadCategoryListing(await catalogPromise, FILTER_CATEGORIES.messier);
  expect(listIds(listing)).toEqual(Array.from({ length: 110 }, (_, index) => `m${index + 1}`));
});

test.each([
  ["The planets", "neptune"],
  ["galaxies", "m31"],
  ["nebulae", "m57"],
  ["open clusters", "m45"],
  ["Globular cluster", "m13"],
  ["supernova remnants", "m1"],
])("a search for the type %p lists %s", async (query, expectedId) => {
  expect(listIds(await loadMatchListing(await catalogPromise, query, "all", 8))).toContain(expectedId);
});

test("the Messier chip narrows a search for planetary nebulae to Messier's four", async () => {
  const listing = await loadMatchListing(await catalogPromise, "planetary nebulae", "messier", 8);
  expect(listIds(listing).sort()).toEqual(["m27", "m57", "m76", "m97"]);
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
