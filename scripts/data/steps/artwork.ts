import type { Credit } from "@/core/catalog/credit";
import { ARTWORK_CREDITS, type ArtworkRecord, type ArtworkStyle } from "@/core/scene/patches/artworkRecord";

import type { BuildContext } from "../buildContext";
import { createArtworkPatches } from "../pictures/artworkPatches";
import { readArtworkSources, type ArtworkSource } from "../pictures/artworkSources";
import { removeAssetDirectory, writeImageTable, writeRecordTable } from "../pictures/generatedFiles";
import { renderPatchImage } from "../pictures/patchImage";

/** The historical style borrows a modern drawing for each constellation that al-Sufi did not have. */
function getStyles(source: ArtworkSource, allSources: readonly ArtworkSource[]): ArtworkStyle[] {
  if (source.origin === "sufi") return ["historical"];
  const hasHistoricalFigure = allSources.some(
    (other) => other.origin === "sufi" && other.constellations.includes(source.constellations[0]),
  );
  return hasHistoricalFigure ? ["modern"] : ["historical", "modern"];
}

export async function buildAssets(context: BuildContext): Promise<Credit[]> {
  const sources = readArtworkSources(context);
  const images = new Map<string, Buffer>();
  const figures: ArtworkRecord[] = [];
  for (const source of sources) {
    const patches = await createArtworkPatches(source);
    for (const patch of patches) {
      const [imageId] = patch.record;
      images.set(imageId, await renderPatchImage(patch).webp({ quality: 75, alphaQuality: 72 }).toBuffer());
    }
    figures.push({
      constellations: source.constellations,
      origin: source.origin,
      styles: getStyles(source, sources),
      patches: patches.map((patch) => patch.record),
    });
  }

  removeAssetDirectory("artwork");
  writeImageTable("artwork/images.ts", "ARTWORK_IMAGES", images);
  writeRecordTable(
    "artwork/figures.ts",
    "ARTWORK_FIGURES",
    { name: "ArtworkRecord", modulePath: "@/core/scene/patches/artworkRecord" },
    figures,
  );
  return Object.values(ARTWORK_CREDITS);
}
