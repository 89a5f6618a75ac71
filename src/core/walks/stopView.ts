import { DEFAULT_DISPLAY_SETTINGS, type DisplaySettings } from "@/core/records/displaySettings";
import type { Viewport } from "@/core/scene/camera";
import { formatSegment } from "@/core/scene/pathData";
import type { SceneLayer } from "@/core/scene/types";
import { MS_PER_MINUTE } from "@/core/time/units";

import type { LoadedStop } from "./loadWalk";
import type { WalkStop } from "./types";

const WORDS_PER_MINUTE = 170;
/** Time to look at the sky, on top of the time to read. */
const VIEWING_DURATION_MS = 2000;

/** A guide line with an end farther off screen than this is omitted, because dashing it would be slow. */
const GUIDE_MARGIN_POINTS = 2000;

/** Shows everything that the texts mention. Options not listed here keep the user's values. */
const BASE_LAYERS: Partial<DisplaySettings> = {
  showLines: true,
  showLabels: true,
  showPlanets: true,
  showDeepSky: true,
  showPhotographs: true,
  showMilkyWay: true,
  starColors: true,
  showArtwork: false,
  showAsterisms: false,
  showBoundaries: false,
  altAzGrid: false,
  eqGrid: false,
  realisticSky: false,
  artworkOpacity: DEFAULT_DISPLAY_SETTINGS.artworkOpacity,
  limitingMag: DEFAULT_DISPLAY_SETTINGS.limitingMag,
};

const MAX_CLOSE_UP_FIELD_DEG = 10;
/** Keeps lines, symbols and names off the photograph of a deep-sky object. */
const CLOSE_UP_LAYERS: Partial<DisplaySettings> = { showLines: false, showDeepSky: false, showLabels: false };

export function getStopLayers(stop: LoadedStop): Partial<DisplaySettings> {
  const isCloseUp = stop.object.type === "deepSky" && stop.fieldDeg <= MAX_CLOSE_UP_FIELD_DEG;
  return { ...BASE_LAYERS, ...(isCloseUp && CLOSE_UP_LAYERS), ...stop.layers };
}

/** Returns the camera's field, which spans the long side of `viewport`. */
export function getStopFovDeg(stop: WalkStop, { width, height }: Viewport): number {
  return (stop.fieldDeg * Math.max(width, height)) / Math.min(width, height);
}

/** Returns how long autoplay and the videos stay at `stop`. */
export function getStopDurationMs(stop: WalkStop): number {
  const wordCount = stop.text.split(" ").length;
  return VIEWING_DURATION_MS + (wordCount / WORDS_PER_MINUTE) * MS_PER_MINUTE;
}

/** A great circle through the centre of the view projects to a straight line, so one segment is exact at the stop. */
export function createGuideLayer({ guideOrigin, object }: LoadedStop): SceneLayer | null {
  if (!guideOrigin) return null;
  return ({ projection, palette }) => {
    const from = projection.projectTarget(guideOrigin.target);
    const to = projection.projectTarget(object.target);
    if (![from, to].every((end) => projection.isOnScreen(end, GUIDE_MARGIN_POINTS))) return {};
    const pathData = formatSegment(from, to);
    return { paths: [{ key: "walkGuide", pathData, stroke: palette.annotation, strokeWidth: 1.25, dashLength: 5 }] };
  };
}
