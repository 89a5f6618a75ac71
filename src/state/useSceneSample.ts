import { useEffect, useState } from "react";

import type { Scene } from "@/core/scene/buildScene";

import { useSkyViewStores } from "./SkyViewProvider";

/**
 * Returns a value derived from the frame on screen, updated at most once each `intervalMs` and always after the last
 * frame. `selectValue` must be memoised; the caller re-renders only when its result changes.
 */
export function useSceneSample<T>(selectValue: (scene: Scene) => T, intervalMs: number): T | undefined {
  const { scene } = useSkyViewStores();
  const [value, setValue] = useState<T>();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let sampledScene: Scene | null = null;
    function sampleScene(): void {
      timer = undefined;
      const currentScene = scene.getValue();
      if (!currentScene || currentScene === sampledScene) return;
      sampledScene = currentScene;
      setValue(selectValue(currentScene));
      timer = setTimeout(sampleScene, intervalMs);
    }
    sampleScene();
    const unsubscribe = scene.subscribe(() => timer === undefined && sampleScene());
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [scene, selectValue, intervalMs]);

  return value;
}
