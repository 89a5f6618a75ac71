import { clampNumber } from "@/core/math/scalar";

import { LOW_WINDOW_HEIGHT, MAX_OVERLAY_FONT_SCALE, MAX_OVERLAY_WIDTH } from "./metrics";

export interface PanelLayout {
  /** True when panels stand at the right of the sky instead of across its foot. */
  isAtSide: boolean;
  width: number;
}

/** Panels keep this far from the centre of the sky, where the reticle or the selected object is. */
const CENTER_CLEARANCE = 48;
const MIN_SIDE_PANEL_WIDTH = 320;
const MAX_SIDE_PANEL_WIDTH = 420;

const LOW_WINDOW_MAX_FONT_SCALE = 1.15;

/** In a low window, the hints above and below the centre would meet at the usual limit. */
export function getMaxSkyFontScale(windowHeight: number): number {
  return windowHeight < LOW_WINDOW_HEIGHT ? LOW_WINDOW_MAX_FONT_SCALE : MAX_OVERLAY_FONT_SCALE;
}

export function getPanelLayout(window: { width: number; height: number }, rightInset: number): PanelLayout {
  const halfWidth = window.width / 2 - rightInset;
  if (window.width <= window.height || halfWidth < MIN_SIDE_PANEL_WIDTH) {
    return { isAtSide: false, width: Math.min(window.width, MAX_OVERLAY_WIDTH) };
  }
  return {
    isAtSide: true,
    width: clampNumber(halfWidth - CENTER_CLEARANCE, MIN_SIDE_PANEL_WIDTH, MAX_SIDE_PANEL_WIDTH),
  };
}

/**
 * Returns how far to move the sky up so that its centre clears the panels. `topHeight` and `bottomHeight` are the
 * heights that bars and panels cover. The centre never rises past the middle of the gap between them.
 */
export function getSkyOffset(windowHeight: number, topHeight: number, bottomHeight: number): number {
  const clearingOffset = bottomHeight + CENTER_CLEARANCE - windowHeight / 2;
  const centeringOffset = (bottomHeight - topHeight) / 2;
  return Math.max(0, Math.round(Math.min(clearingOffset, centeringOffset)));
}
