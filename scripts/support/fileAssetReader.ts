import { open, readFile } from "node:fs/promises";
import path from "node:path";

import type { AssetReader } from "@/core/assetReader";

/** Reads assets from disk, for scripts and tests. The working directory must be the project root. */
export const fileAssetReader: AssetReader = {
  async readBytes(assetPath, range) {
    const file = await open(path.join("assets", assetPath));
    try {
      const bytes = new Uint8Array(range?.length ?? (await file.stat()).size);
      await file.read(bytes, 0, bytes.length, range?.offset ?? 0);
      return bytes.buffer;
    } finally {
      await file.close();
    }
  },
  readText: (assetPath) => readFile(path.join("assets", assetPath), "utf8"),
};
