import type { BodyId } from "@/core/astro/types";

import type { LabelKind } from "./labels/labelStyles";

/** The sky's colours for one altitude of the Sun. */
export interface AtmosphereColors {
  sunAltDeg: number;
  zenith: string;
  horizon: string;
  sunGlow: string;
  ground: string;
}

/** The colours of the Sun, Moon and planets. */
export interface BodyPalette {
  /** Selects the red copies of the pictures, because an SVG image cannot be tinted. */
  usesNightImages: boolean;
  colors: Record<BodyId, string>;
  sunLimb: string;
  settingSun: string;
  corona: string;
  /** The light of the day sky in front of the Moon. */
  daylightHaze: string;
  /** The new Moon in a total solar eclipse, and Earth's penumbra. */
  shadow: string;
  umbraEdge: string;
  umbraCenter: string;
  saturnRings: Record<"a" | "b" | "c", string>;
}

/** The colours of the drawing, each as "#RRGGBB". The theme supplies them. */
export interface ScenePalette {
  /** In ascending order of `sunAltDeg`. Colours between entries are interpolated. */
  atmosphere: readonly AtmosphereColors[];
  starWhite: string;
  /** One colour for each class of `STAR_COLOR_CLASS_LIMITS`, from hottest to coolest. */
  starColors: readonly string[];
  bodies: BodyPalette;
  figureLine: string;
  asterismLine: string;
  boundaryLine: string;
  horizontalGrid: string;
  equatorialGrid: string;
  ecliptic: string;
  deepSkySymbol: string;
  /** The horizon, the selection marker and instrument overlays. */
  annotation: string;
  labelShadow: string;
  labels: Record<LabelKind, string>;
}
