import type { AssetReader } from "@/core/assetReader";

import { createLazyValue, type LazyValue } from "./lazyValue";

export function createLazyText(reader: AssetReader, assetPath: string): LazyValue<string> {
  return createLazyValue(() => reader.readText(assetPath));
}

/** The data build writes the file from a value of type `T`, so the content is not validated. */
export function createLazyJson<T>(reader: AssetReader, assetPath: string): LazyValue<T> {
  return createLazyValue<T>(async () => JSON.parse(await reader.readText(assetPath)));
}
