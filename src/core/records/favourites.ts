import * as v from "valibot";

import { defineListRecord, isoTimeSchema } from "./recordDefinition";

const favouriteSchema = v.object({ objectId: v.string(), addedAt: isoTimeSchema });

export type Favourite = v.InferOutput<typeof favouriteSchema>;

export const favouritesRecord = defineListRecord("favourites", favouriteSchema);
