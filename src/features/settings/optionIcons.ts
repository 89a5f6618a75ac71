import type { IconName } from "@/components/Icon";
import type { DisplayOptionKey, DisplayToggleKey } from "@/core/records/displaySettings";

export const OPTION_ICONS: Partial<Record<DisplayOptionKey, IconName>> = {
  showLines: "analytics-outline",
  showArtwork: "brush-outline",
  showAsterisms: "triangle-outline",
  showBoundaries: "map-outline",
  starColors: "color-palette-outline",
  spikes: "sparkles-outline",
  showPlanets: "planet-outline",
  showDeepSky: "aperture-outline",
  showPhotographs: "image-outline",
  showMilkyWay: "cloudy-night-outline",
  showGround: "leaf-outline",
  showAtmosphere: "partly-sunny-outline",
  realisticSky: "eye-outline",
  altAzGrid: "grid-outline",
  eqGrid: "globe-outline",
  showEcliptic: "sunny-outline",
  showMeridian: "arrow-up-outline",
  showLabels: "text-outline",
  nightMode: "moon-outline",
} satisfies Record<DisplayToggleKey, IconName>;
