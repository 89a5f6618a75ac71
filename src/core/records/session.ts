import * as v from "valibot";

import { MAX_FOV_DEG, MIN_FOV_DEG } from "@/core/scene/camera";

import { elevationSchema, latitudeSchema, longitudeSchema, siteConditionsSchema, timeZoneSchema } from "./locations";
import { createRangeSchema, defineObjectRecord, isoTimeSchema } from "./recordDefinition";

export const AUTO_LOCATION_ID = "auto";
export const PLAY_RATES = [1, 60, 3600] as const;

const autoFixSchema = v.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
  elevationM: elevationSchema,
  at: isoTimeSchema,
  name: v.string(),
  timeZone: timeZoneSchema,
});

const sessionSchema = v.object({
  /** The id of a saved location, or `AUTO_LOCATION_ID`. */
  activeLocationId: v.optional(v.string(), AUTO_LOCATION_ID),
  lastAutoFix: v.optional(v.nullable(autoFixSchema), null),
  autoConditions: v.optional(siteConditionsSchema, {}),
  hasRequestedLocation: v.optional(v.boolean(), false),
  timeMode: v.optional(v.picklist(["live", "fixed", "running"]), "live"),
  fixedTime: v.optional(v.nullable(isoTimeSchema), null),
  rate: v.optional(v.picklist(PLAY_RATES), 1),
  viewAzDeg: v.optional(createRangeSchema(0, 360), 180),
  viewAltDeg: v.optional(createRangeSchema(-90, 90), 32),
  fovDeg: v.optional(createRangeSchema(MIN_FOV_DEG, MAX_FOV_DEG), 100),
  pointMode: v.optional(v.boolean(), false),
});

export type AutoFix = v.InferOutput<typeof autoFixSchema>;
export type SessionState = v.InferOutput<typeof sessionSchema>;
export type TimeMode = SessionState["timeMode"];
export type PlayRate = SessionState["rate"];

export const sessionRecord = defineObjectRecord("session", sessionSchema);
