import type { Credit } from "@/core/catalog/credit";

import type { BuildContext } from "../buildContext";
import { removeAssetDirectory, writeImageTable, writeRecordTable } from "../pictures/generatedFiles";
import { readMilkyWayPanorama } from "../pictures/milkyWayPanorama";
import { createMilkyWayTiles } from "../pictures/milkyWayTiles";
import { renderPatchImage } from "../pictures/patchImage";

/** Nearly twice the source's resolution, so that the compositor's bilinear magnification shows no pixel grid. */
const PIXELS_PER_DEG = 10;

export async function buildAssets(context: BuildContext): Promise<Credit[]> {
  const getColor = await readMilkyWayPanorama(context.getSourcePath("stellarium", "textures/milkyway.png"));
  const tiles = createMilkyWayTiles();
  const images = new Map<string, Buffer>();
  for (const tile of tiles) {
    const [imageId, , , sideDeg] = tile.record;
    const sidePixels = Math.round(sideDeg * PIXELS_PER_DEG);
    images.set(
      imageId,
      await renderPatchImage({ ...tile, sidePixels, getColor })
        .webp({ quality: 90 })
        .toBuffer(),
    );
  }

  removeAssetDirectory("milky_way");
  writeImageTable("milky_way/images.ts", "MILKY_WAY_IMAGES", images);
  writeRecordTable(
    "milky_way/patches.ts",
    "MILKY_WAY_PATCHES",
    { name: "PatchRecord", modulePath: "@/core/scene/patches/patchPlane" },
    tiles.map((tile) => tile.record),
  );
  return [
    { subject: "Milky Way panorama", author: "Axel Mellinger", license: "Free to modify and share, with credit" },
  ];
}
