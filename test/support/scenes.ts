import { observeTarget } from "@/core/astro/observation";
import { createSky } from "@/core/astro/sky";
import { DEFAULT_DISPLAY_SETTINGS } from "@/core/records/displaySettings";
import { loadScene } from "@/core/scene/loadScene";
import { NORMAL_SCENE_PALETTE } from "@/theme/scenePalettes";

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const VIEWPORT_CENTER = { x: 195, y: 422 };
export const LONDON = { latDeg: 51.5074, lonDeg: -0.1278, elevationM: 0 };

/** A dark winter evening, with Orion in the south. */
export const LONDON_EVENING_SKY = createSky(LONDON, Date.parse("2027-01-15T21:00:00Z"));

export function createCamera(changes) {
  return { azDeg: 170, altDeg: 35, fovDeg: 120, rollDeg: 0, isMirrored: false, ...changes };
}

/** `centerOn` is an object to aim at. `camera` and `settings` hold only the fields that differ from the defaults. */
export function createSceneInput(catalog, { sky = LONDON_EVENING_SKY, centerOn, camera, settings, ...overrides } = {}) {
  const { azDeg, altDeg } = centerOn ? observeTarget(centerOn.target, sky) : createCamera();
  return {
    sky,
    catalog,
    camera: createCamera({ azDeg, altDeg, ...camera }),
    settings: { ...DEFAULT_DISPLAY_SETTINGS, ...settings },
    viewport: PHONE_VIEWPORT,
    palette: NORMAL_SCENE_PALETTE,
    lightPollution: "suburb",
    selectedObject: null,
    ...overrides,
  };
}

export function loadTestScene(catalog, options) {
  return loadScene(createSceneInput(catalog, options));
}
