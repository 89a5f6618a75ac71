import * as v from "valibot";

import type { Tour } from "./tour";

/** Resolving relative URLs enlarges the list, and Android cannot read back a stored value of more than about 2 MB. */
const MAX_RESOLVED_LENGTH = 1_500_000;

function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(maxLength));
}

function resolveUrl(reference: string, baseUrl: string): string | undefined {
  try {
    return new URL(reference, baseUrl).href;
  } catch {
    return undefined;
  }
}

export function isHttpsUrl(url: string): boolean {
  return /^https:\/\//i.test(url);
}

function createEntrySchema(manifestUrl: string): v.GenericSchema<unknown, Omit<Tour, "downloaded">> {
  const urlSchema = v.pipe(
    createTextSchema(2000),
    v.transform((reference) => resolveUrl(reference, manifestUrl)),
    v.string(),
    v.check(isHttpsUrl),
  );
  const countSchema = v.pipe(v.number(), v.gtValue(0), v.transform(Math.ceil), v.safeInteger());
  return v.object({
    id: createTextSchema(200),
    title: createTextSchema(200),
    objectId: createTextSchema(200),
    durationSec: countSchema,
    videoUrl: urlSchema,
    thumbUrl: urlSchema,
    captionsUrl: v.fallback(v.optional(urlSchema), undefined),
    sizeBytes: v.fallback(v.optional(countSchema), undefined),
  });
}

/** Returns the valid entries, keeping the first of each id. Throws if `text` is not a manifest. */
export function parseManifest(text: string, manifestUrl: string): Tour[] {
  const entries = v.parse(v.array(v.unknown(), "The manifest is not a JSON array."), JSON.parse(text));
  const entrySchema = createEntrySchema(manifestUrl);
  const toursById = new Map<string, Tour>();
  for (const entry of entries) {
    const { success, output } = v.safeParse(entrySchema, entry);
    if (success && !toursById.has(output.id)) toursById.set(output.id, { ...output, downloaded: false });
  }

  const tours = [...toursById.values()];
  if (entries.length > 0 && tours.length === 0) throw new Error("The manifest has no valid entry.");
  if (JSON.stringify(tours).length > MAX_RESOLVED_LENGTH) {
    throw new Error(`The manifest exceeds ${MAX_RESOLVED_LENGTH} characters with its URLs resolved.`);
  }
  return tours;
}
