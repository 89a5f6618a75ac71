import * as v from "valibot";

import { LIGHT_POLLUTION_LEVELS } from "@/core/astro/skyBrightness";
import { SITE_RULES } from "@/core/locations/siteRules";
import { isKnownTimeZone } from "@/core/time/timeZone";

import { createRangeSchema, defineListRecord, isoTimeSchema } from "./recordDefinition";

export const MAX_OBSTRUCTION_ALTITUDE_DEG = 60;

export const latitudeSchema = createRangeSchema(SITE_RULES.latitude.min, SITE_RULES.latitude.max);
export const longitudeSchema = createRangeSchema(SITE_RULES.longitude.min, SITE_RULES.longitude.max);
export const elevationSchema = createRangeSchema(SITE_RULES.elevation.min, SITE_RULES.elevation.max);
export const timeZoneSchema = v.pipe(v.string(), v.check(isKnownTimeZone));

export const siteConditionsSchema = v.object({
  lightPollution: v.optional(v.picklist(LIGHT_POLLUTION_LEVELS), "suburb"),
  /** The lowest altitude that is clear of trees and buildings. */
  minAltitudeDeg: v.optional(createRangeSchema(0, MAX_OBSTRUCTION_ALTITUDE_DEG), 10),
});

const savedLocationSchema = v.object({
  id: v.string(),
  name: v.pipe(v.string(), v.nonEmpty()),
  latDeg: latitudeSchema,
  lonDeg: longitudeSchema,
  elevationM: elevationSchema,
  createdAt: isoTimeSchema,
  timeZone: timeZoneSchema,
  ...siteConditionsSchema.entries,
});

export type SiteConditions = v.InferOutput<typeof siteConditionsSchema>;
export type SavedLocation = v.InferOutput<typeof savedLocationSchema>;
/** The fields that the user can edit. */
export type LocationDetails = Omit<SavedLocation, "id" | "createdAt">;

export const DEFAULT_SITE_CONDITIONS: SiteConditions = v.getDefaults(siteConditionsSchema);

export const locationsRecord = defineListRecord("locations", savedLocationSchema);
