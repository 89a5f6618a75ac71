import type { Catalog, SkyObject } from "@/core/catalog/types";

/** For an id that comes from bundled data. Rejects if the catalogue has no such object. */
export async function loadRequiredObject(catalog: Catalog, objectId: string): Promise<SkyObject> {
  const object = await catalog.loadObject(objectId);
  if (!object) throw new Error(`objectId "${objectId}" is not in the catalogue.`);
  return object;
}
