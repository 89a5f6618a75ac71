import { DEFAULT_SITE_CONDITIONS, type LocationDetails, type SiteConditions } from "@/core/records/locations";

import { createLocationForm, type LocationForm } from "./locationForm";
import type { Position } from "./position";
import { suggestTownName } from "./suggestTownName";
import type { Town } from "./town";
import type { PositionDescription } from "./townIndex";

/** A zone that overrides the detected one, with the position that the form held when it was set. */
export interface TimeZoneOverride {
  timeZone: string;
  position: Position | undefined;
}

/** The unsaved state of the location form. */
export interface LocationDraft {
  form: LocationForm;
  zoneOverride: TimeZoneOverride | null;
  conditions: SiteConditions;
  /** The name that the last selected town supplied, as opposed to one that the user typed. */
  suggestedName?: string;
}

export const EMPTY_LOCATION_DRAFT: LocationDraft = {
  form: { name: "", latitude: "", longitude: "", elevation: "" },
  zoneOverride: null,
  conditions: DEFAULT_SITE_CONDITIONS,
};

export function createLocationDraft(location: LocationDetails): LocationDraft {
  const { latDeg, lonDeg, timeZone, lightPollution, minAltitudeDeg } = location;
  return {
    form: createLocationForm(location),
    zoneOverride: { timeZone, position: { latDeg, lonDeg } },
    conditions: { lightPollution, minAltitudeDeg },
  };
}

export function createTownDetails(town: Town, otherNames: readonly string[]): LocationDetails {
  const { latDeg, lonDeg, elevationM, timeZone } = town;
  return { name: suggestTownName(town, otherNames), latDeg, lonDeg, elevationM, timeZone, ...DEFAULT_SITE_CONDITIONS };
}

/** Keeps the conditions of `draft`, and its name if the user typed one. */
export function fillDraftFromTown(draft: LocationDraft, town: Town, otherNames: readonly string[]): LocationDraft {
  const { form, zoneOverride } = createLocationDraft(createTownDetails(town, otherNames));
  const { name } = draft.form;
  const isNameTyped = name.trim() !== "" && name !== draft.suggestedName;
  return { ...draft, form: isNameTyped ? { ...form, name } : form, zoneOverride, suggestedName: form.name };
}

/** Returns the zone for `position`. `override` applies until the position moves into a different detected zone. */
export async function resolveTimeZone(
  position: Position,
  override: TimeZoneOverride | null,
  describePosition: (position: Position) => Promise<PositionDescription>,
): Promise<string> {
  const detected = await describePosition(position);
  if (!override) return detected.timeZone;
  const overridden = await describePosition(override.position ?? position);
  return overridden.timeZone === detected.timeZone ? override.timeZone : detected.timeZone;
}
