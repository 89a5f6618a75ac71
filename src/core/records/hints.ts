import * as v from "valibot";

import { defineObjectRecord } from "./recordDefinition";

/** Whether each first-run hint has been followed or dismissed. */
const hintsSchema = v.object({
  moveView: v.optional(v.boolean(), false),
  selectObject: v.optional(v.boolean(), false),
  pointToSky: v.optional(v.boolean(), false),
  nightMode: v.optional(v.boolean(), false),
});

export type HintId = keyof v.InferOutput<typeof hintsSchema>;

export const hintsRecord = defineObjectRecord("hints", hintsSchema);
