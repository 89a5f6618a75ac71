import type { Asset } from "expo-asset";
import { File, FileMode } from "expo-file-system";

import type { AssetReader } from "@/core/assetReader";

import { getBundledAsset } from "./bundledAssets";

/**
 * On Android each `Asset` instance hashes the whole cached copy of its file, and rewrites a copy that is incomplete.
 * Reads share one instance, so that this happens once and never truncates a file that another read has open.
 */
const assetsByPath = new Map<string, Asset>();

/** The system can empty the cache directory while the app runs. */
function isEvicted({ localUri }: Asset): boolean {
  return localUri !== null && !new File(localUri).exists;
}

function getSharedAsset(assetPath: string): Asset {
  const knownAsset = assetsByPath.get(assetPath);
  if (knownAsset && !isEvicted(knownAsset)) return knownAsset;
  const asset = getBundledAsset(assetPath);
  assetsByPath.set(assetPath, asset);
  return asset;
}

async function getAssetFile(assetPath: string): Promise<File> {
  const { localUri } = await getSharedAsset(assetPath).downloadAsync();
  if (!localUri) throw new Error(`Asset "${assetPath}" has no local URI.`);
  return new File(localUri);
}

export const assetReader: AssetReader = {
  async readBytes(assetPath, range) {
    const file = await getAssetFile(assetPath);
    if (!range) return file.arrayBuffer();
    // The default mode is read-write, which fails inside the iOS app bundle.
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = range.offset;
      return handle.readBytes(range.length).buffer;
    } finally {
      handle.close();
    }
  },
  readText: async (assetPath) => (await getAssetFile(assetPath)).text(),
};
