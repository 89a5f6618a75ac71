import { useLayoutEffect, useState } from "react";
import { flushSync } from "react-dom";

import type { Scene } from "@/core/scene/buildScene";
import { useSkyViewStores } from "@/state/SkyViewProvider";

/** Uses `flushSync`, because `useSyncExternalStore` makes React DOM post an extra task for each scene. */
export function useCurrentScene(): Scene | null {
  const store = useSkyViewStores().scene;
  const [scene, setScene] = useState(store.getValue);
  useLayoutEffect(() => store.subscribe(() => flushSync(() => setScene(store.getValue()))), [store]);
  return scene;
}
