import type { Scene } from "@/core/scene/buildScene";
import { useSkyViewStores } from "@/state/SkyViewProvider";
import { useStoreValue } from "@/state/store";

/** Re-renders the caller within the display refresh that built the scene. */
export function useCurrentScene(): Scene | null {
  return useStoreValue(useSkyViewStores().scene);
}
