import * as v from "valibot";

import { INSTRUMENTS } from "@/core/planning/targets/types";

import { defineObjectRecord } from "./recordDefinition";

export const tonightRecord = defineObjectRecord(
  "tonight",
  v.object({ instrument: v.optional(v.picklist(INSTRUMENTS), "eye") }),
);
