import { File, FileMode } from "expo-file-system";

import type { AssetReader } from "@/core/assetReader";

import { getBundledAsset } from "./bundledAssets";

async function getAssetFile(assetPath: string): Promise<File> {
  const { localUri } = await getBundledAsset(assetPath).downloadAsync();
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
