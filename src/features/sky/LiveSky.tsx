import type { ReactElement } from "react";

import { useTheme } from "@/theme/theme";

import { SceneDrawing } from "./SceneDrawing";
import { useCurrentScene } from "./useCurrentScene";

/** The only component that renders on every frame. */
export function LiveSky(): ReactElement | null {
  const palette = useTheme().sky;
  const scene = useCurrentScene();
  // A frame in the other palette is withheld, so that turning night mode on from another screen never flashes colour.
  return scene?.context.palette === palette ? <SceneDrawing scene={scene} /> : null;
}
