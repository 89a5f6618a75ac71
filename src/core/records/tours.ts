import * as v from "valibot";

import type { Tour } from "@/core/tours/tour";

import { defineListRecord, defineObjectRecord } from "./recordDefinition";

const tourSchema: v.GenericSchema<Tour> = v.object({
  id: v.string(),
  title: v.string(),
  objectId: v.string(),
  durationSec: v.number(),
  videoUrl: v.string(),
  thumbUrl: v.string(),
  captionsUrl: v.optional(v.string()),
  sizeBytes: v.optional(v.number()),
  downloaded: v.boolean(),
  localPath: v.optional(v.pipe(v.string(), v.regex(/^[\w-]+$/))),
});

/** The last manifest that was fetched. */
export const tourCacheRecord = defineListRecord("tourCache", tourSchema);

/** Each downloaded tour as it was when downloaded, so that it outlives its manifest entry. */
export const tourDownloadsRecord = defineListRecord("tourDownloads", tourSchema);

export const tourPreferencesRecord = defineObjectRecord(
  "tourPreferences",
  v.object({ showCaptions: v.optional(v.boolean(), true), readAloud: v.optional(v.boolean(), false) }),
);
