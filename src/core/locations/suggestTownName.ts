import { validateName } from "@/core/input/validateName";

import { MAX_LOCATION_NAME_LENGTH } from "./siteRules";
import type { Town } from "./town";

function appendSuffix(name: string, suffix: string): string {
  return name.slice(0, MAX_LOCATION_NAME_LENGTH - suffix.length).trimEnd() + suffix;
}

/** Returns a valid location name that `otherNames` does not contain: "Portland", "Portland, Maine" or "Portland 2". */
export function suggestTownName(
  town: Pick<Town, "name" | "region" | "country">,
  otherNames: readonly string[],
): string {
  const isAvailable = (name: string) => validateName(name, MAX_LOCATION_NAME_LENGTH, otherNames).ok;
  const preferredName = [appendSuffix(town.name, ""), `${town.name}, ${town.region || town.country}`].find(isAvailable);
  if (preferredName !== undefined) return preferredName;

  let copyNumber = 2;
  while (!isAvailable(appendSuffix(town.name, ` ${copyNumber}`))) copyNumber++;
  return appendSuffix(town.name, ` ${copyNumber}`);
}
