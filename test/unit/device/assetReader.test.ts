import { assetReader } from "@/services/device/assetReader";

const mockCachedUris = new Set();
const mockCopyToCache = jest.fn(async (assetPath) => {
  mockCachedUris.add(`cache/${assetPath}`);
  return `cache/${assetPath}`;
});

// As in expo-asset, each call returns a new instance, and only the calls on one instance share a copy.
jest.mock("@/services/device/bundledAssets", () => ({
  getBundledAsset(assetPath) {
    let pendingCopy;
    return {
      localUri: null,
      async downloadAsync() {
        this.localUri ??= await (pendingCopy ??= mockCopyToCache(assetPath));
        return this;
      },
    };
  },
}));

jest.mock("expo-file-system", () => ({
  File: class {
    constructor(uri) {
      this.exists = mockCachedUris.has(uri);
    }

    async text() {
      if (!this.exists) throw new Error("The file does not exist.");
      return "content";
    }
  },
}));

beforeEach(() => mockCopyToCache.mockClear());

test("concurrent first reads of an asset share one copy", async () => {
  await Promise.all([assetReader.readText("a.bin"), assetReader.readText("a.bin")]);
  expect(mockCopyToCache).toHaveBeenCalledTimes(1);
});

test("a later read does not copy or hash the asset again", async () => {
  await assetReader.readText("b.bin");
  await assetReader.readText("b.bin");
  expect(mockCopyToCache).toHaveBeenCalledTimes(1);
});

test("an asset can be read after the system has emptied the cache", async () => {
  await assetReader.readText("c.bin");
  mockCachedUris.clear();
  expect(await assetReader.readText("c.bin")).toBe("content");
});
