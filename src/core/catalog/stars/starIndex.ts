import type { AssetReader } from "@/core/assetReader";

import { CATALOG_ASSET_PATHS } from "../storage/assetPaths";
import { createSectionReader } from "../storage/sectionFile";

/** The sections of the star index, in file order. The first five are indexed by HIP number. */
export interface StarIndex {
  tierIndexes: Uint8Array;
  rows: Uint32Array;
  /** 0 when there is none. */
  hdNumbers: Uint32Array;
  /** Indexes into `distancesLy`. */
  distanceIndexes: Uint16Array;
  /** Line numbers in the spectral types file, whose line 0 is empty. */
  spectrumIndexes: Uint16Array;
  /** Each distinct distance. The first is 0, for unknown. */
  distancesLy: Float32Array;
  /** The stars that have an HD number, sorted by it. */
  hipNumbersInHdOrder: Uint32Array;
}

export async function readStarIndex(reader: AssetReader): Promise<StarIndex> {
  const readSection = createSectionReader(await reader.readBytes(CATALOG_ASSET_PATHS.starIndex));
  return {
    tierIndexes: readSection(Uint8Array),
    rows: readSection(Uint32Array),
    hdNumbers: readSection(Uint32Array),
    distanceIndexes: readSection(Uint16Array),
    spectrumIndexes: readSection(Uint16Array),
    distancesLy: readSection(Float32Array),
    hipNumbersInHdOrder: readSection(Uint32Array),
  };
}
