import { buildScene, type Scene, type SceneInput } from "./buildScene";

/** Builds a scene once every catalogue tile that it shows has been read. */
export function loadScene(input: SceneInput): Promise<Scene> {
  return new Promise((resolve, reject) => {
    function tryScene(error?: Error): void {
      const scene = error ? null : buildScene(input);
      if (scene && input.catalog.isLoading()) return;
      unsubscribe();
      if (scene) resolve(scene);
      else reject(error);
    }
    const unsubscribe = input.catalog.subscribe((error) => {
      if (error || !input.catalog.isLoading()) tryScene(error);
    });
    tryScene();
  });
}
