interface ByteRange {
  offset: number;
  length: number;
}

/** Reads bundled `.bin` files. `assetPath` is relative to assets/, such as "catalog/stars_bright.bin". */
export interface AssetReader {
  readBytes(assetPath: string, range?: ByteRange): Promise<ArrayBuffer>;
  /** Decodes the whole file as UTF-8. */
  readText(assetPath: string): Promise<string>;
}
