import type { Documents } from "../documents";

export const documents: Documents = {};
