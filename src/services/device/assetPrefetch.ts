/** Long enough that the downloads do not compete with the launch or with the first gestures. */
const PREFETCH_DELAY_MS = 15_000;

type AssetFetcher = (assetPath: string) => Promise<Response>;

declare global {
  interface Navigator {
    /** The Network Information API, which only Chromium has. */
    connection?: { saveData: boolean };
  }
}

/**
 * Wraps `fetchAsset` so that a browser tab keeps working when it loses its connection. Some time after the first fetch,
 * it downloads every asset into a Blob, which is outside the JavaScript heap, and answers later fetches from those.
 */
export function createPrefetchingFetcher(fetchAsset: AssetFetcher, listAssetPaths: () => string[]): AssetFetcher {
  const blobsByPath = new Map<string, Blob>();
  let prefetchTimer: ReturnType<typeof setTimeout> | undefined;

  async function prefetchAssets(): Promise<void> {
    if (navigator.connection?.saveData) return;
    try {
      for (const assetPath of listAssetPaths()) {
        if (!navigator.onLine) return resumeWhenOnline();
        if (!blobsByPath.has(assetPath)) blobsByPath.set(assetPath, await (await fetchAsset(assetPath)).blob());
      }
    } catch {
      resumeWhenOnline();
    }
  }

  function resumeWhenOnline(): void {
    window.addEventListener("online", () => void prefetchAssets(), { once: true });
  }

  return async (assetPath) => {
    prefetchTimer ??= setTimeout(() => void prefetchAssets(), PREFETCH_DELAY_MS);
    const blob = blobsByPath.get(assetPath);
    return blob ? new Response(blob) : fetchAsset(assetPath);
  };
}
