import type { AssetReader } from "@/core/assetReader";

import { createPrefetchingFetcher } from "./assetPrefetch";
import { getBundledAsset, listBundledAssetPaths } from "./bundledAssets";

/** Files read by range. A static host need not honour Range headers, so each is downloaded whole, once. */
const rangedFiles = new Map<string, Promise<ArrayBuffer>>();

async function downloadAsset(assetPath: string): Promise<Response> {
  const response = await fetch(getBundledAsset(assetPath).uri);
  // A single-page host answers a missing file with index.html and status 200.
  const contentType = response.headers.get("content-type");
  if (!response.ok || contentType?.startsWith("text/html")) {
    throw new Error(`Asset "${assetPath}" returned status ${response.status} with content type ${contentType}.`);
  }
  return response;
}

const fetchAsset = createPrefetchingFetcher(downloadAsset, listBundledAssetPaths);

async function fetchBytes(assetPath: string): Promise<ArrayBuffer> {
  return (await fetchAsset(assetPath)).arrayBuffer();
}

export const assetReader: AssetReader = {
  async readBytes(assetPath, range) {
    if (!range) return fetchBytes(assetPath);
    const file = rangedFiles.get(assetPath) ?? fetchBytes(assetPath);
    rangedFiles.set(assetPath, file);
    try {
      return (await file).slice(range.offset, range.offset + range.length);
    } catch (error) {
      rangedFiles.delete(assetPath);
      throw error;
    }
  },
  readText: async (assetPath) => (await fetchAsset(assetPath)).text(),
};
