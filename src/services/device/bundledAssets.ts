import { Asset } from "expo-asset";

const binaryAssets = require.context("../../../assets", true, /\.bin$/);

/** `assetPath` is relative to assets/. */
export function getBundledAsset(assetPath: string): Asset {
  return Asset.fromModule(binaryAssets<number>(`./${assetPath}`));
}

export function listBundledAssetPaths(): string[] {
  return binaryAssets.keys().map((key) => key.slice("./".length));
}
