import type { Sky } from "@/core/astro/types";
import type { Catalog, SkyObject } from "@/core/catalog/types";
import type { DisplaySettings } from "@/core/records/displaySettings";

import type { LabelKind } from "./labels/labelStyles";
import type { ScreenRect } from "./labels/placeLabels";
import type { ScenePalette } from "./scenePalette";
import type { SkyProjection } from "./skyProjection";
import type { StarScale } from "./stars/starScale";
import type { ScreenPoint } from "./viewProjection";

/** How the "Realistic sky" option dims the sky. With the option off, nothing is dimmed. */
export interface SkyDimming {
  /** The faintest magnitude that twilight, moonlight and light pollution leave visible. Infinite with the option off. */
  nakedEyeLimitMag: number;
  /** Magnitudes lost at the given sine of the altitude, relative to the zenith. Undefined with the option off. */
  getExtinctionMag?(sinAlt: number): number;
  /** Opacity factor for diffuse light, such as the Milky Way and photographs. Daylight lowers it with the option off too. */
  diffuseOpacity: number;
}

/** The input of every layer. */
export interface SceneContext {
  sky: Sky;
  projection: SkyProjection;
  catalog: Catalog;
  settings: DisplaySettings;
  palette: ScenePalette;
  dimming: SkyDimming;
  starScale: StarScale;
  /** 0 with no ground. At 1 the ground hides what is below the horizon, which layers may then skip. */
  groundOpacity: number;
  /** A layer draws the selected object even when the layer is off or the object is below the magnitude limit. */
  selectedObject: SkyObject | null;
}

/** An SVG path. Lengths are in layout points, and `pathData` is in path units (see pathData.ts). */
export interface PathShape {
  /** Unique in the scene and stable between frames. */
  key: string;
  pathData: string;
  fill?: string;
  stroke?: string;
  /** 0 draws one device pixel, which rasterises several times faster than any wider stroke. */
  strokeWidth?: number;
  lineCap?: "round";
  dashLength?: number;
  opacity?: number;
}

/** A bright point of light: a white core in a halo. */
export interface Glow extends ScreenPoint {
  /** Unique in the scene and stable between frames. */
  key: string;
  radius: number;
  color: string;
}

/** A path filled with one colour whose opacity varies with the distance from `center`. */
export interface GradientShape {
  key: string;
  pathData: string;
  color: string;
  center: ScreenPoint;
  radius: number;
  /** `offset` is a fraction of `radius`, in ascending order. */
  stops: { offset: number; opacity: number }[];
}

/** A square picture in a view of its own, which the compositor moves. `x` and `y` locate its centre. */
export interface ImagePatch extends ScreenPoint {
  /** Identifies the bundled image, and is unique in the scene. */
  imageId: string;
  /** Side length in layout points. */
  size: number;
  /** Clockwise. With `isMirrored`, the picture is flipped left to right before it is rotated. */
  rotationDeg: number;
  isMirrored: boolean;
  opacity: number;
}

/** A request for a label at an anchor. The label placer drops it when there is no free position. */
export interface LabelCandidate extends ScreenPoint {
  /** Unique in the scene and stable between frames. */
  key: string;
  text: string;
  kind: LabelKind;
  /** Distance that the label keeps from the anchor. 0 centres it on the anchor. */
  clearance: number;
  /** Lower ranks are placed first. The scale is comparable with stellar magnitude. */
  rank: number;
  /** A tap on the label selects this object. */
  objectId?: string;
}

/** Something drawn that a tap or the reticle can select. */
export interface PickTarget extends ScreenPoint {
  objectId: string;
  /** Drawn radius in layout points. */
  radius: number;
  /** How much it stands out, as a magnitude. */
  magnitude: number;
  /** Whether its disc hides what lies behind it. */
  isOpaque?: boolean;
}

/** The output of a layer. */
export interface LayerContent {
  patches?: ImagePatch[];
  paths?: PathShape[];
  glows?: Glow[];
  labels?: LabelCandidate[];
  pickTargets?: PickTarget[];
  /** Whether an overlay hides or crosses `rect`. No label is placed there. */
  coversRect?(rect: ScreenRect): boolean;
}

export type SceneLayer = (context: SceneContext) => LayerContent;
