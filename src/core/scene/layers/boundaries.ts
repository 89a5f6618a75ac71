import { formatPolyline } from "../pathData";
import type { LayerContent, SceneContext } from "../types";

export function buildBoundaries({ settings, catalog, projection, palette }: SceneContext): LayerContent {
  if (!settings.showBoundaries) return {};
  let pathData = "";
  for (const { bounds, points } of catalog.getBoundaries()) {
    if (projection.isConeVisible(bounds)) pathData += formatPolyline(points.map(projection.projectJ2000));
  }
  return { paths: [{ key: "boundaries", pathData, stroke: palette.boundaryLine, strokeWidth: 0, opacity: 0.6 }] };
}
