import { useEffect, type RefObject } from "react";
import { Platform, type View } from "react-native";

import type { SkyActions } from "./useSkyActions";

const KEY_DRAG_POINTS = 48;
const KEY_ZOOM_FACTOR = 1.3;
const WHEEL_ZOOM_PER_PIXEL = 0.002;
/** A trackpad pinch arrives as a wheel event with Ctrl held and much smaller deltas. */
const PINCH_ZOOM_PER_PIXEL = 0.01;

const KEY_DRAGS: Record<string, readonly [number, number] | undefined> = {
  ArrowLeft: [KEY_DRAG_POINTS, 0],
  ArrowRight: [-KEY_DRAG_POINTS, 0],
  ArrowUp: [0, KEY_DRAG_POINTS],
  ArrowDown: [0, -KEY_DRAG_POINTS],
};
const KEY_ZOOMS: Record<string, number | undefined> = {
  "+": KEY_ZOOM_FACTOR,
  "=": KEY_ZOOM_FACTOR,
  "-": 1 / KEY_ZOOM_FACTOR,
};

/** In a browser, the wheel and the + and − keys zoom and the arrow keys turn the view. */
export function useWheelAndKeys(
  viewRef: RefObject<View | null>,
  { dragSky, zoomSky }: SkyActions,
  isEnabled: boolean,
): void {
  useEffect(() => {
    if (Platform.OS !== "web" || !isEnabled || !(viewRef.current instanceof HTMLElement)) return;
    const element: HTMLElement = viewRef.current;

    function handleWheel(event: WheelEvent): void {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const factor = Math.exp(-event.deltaY * (event.ctrlKey ? PINCH_ZOOM_PER_PIXEL : WHEEL_ZOOM_PER_PIXEL));
      zoomSky(factor, { x: event.clientX - left, y: event.clientY - top });
    }

    function handleKeyDown(event: KeyboardEvent): void {
      const isInDialog = event.target instanceof Element && event.target.closest("[role=dialog]") !== null;
      if (isInDialog || event.ctrlKey || event.metaKey || event.altKey) return;
      const center = { x: element.clientWidth / 2, y: element.clientHeight / 2 };
      const drag = KEY_DRAGS[event.key];
      const zoomFactor = KEY_ZOOMS[event.key];
      if (drag) dragSky(center, { x: center.x + drag[0], y: center.y + drag[1] });
      if (zoomFactor) zoomSky(zoomFactor, center);
    }

    element.addEventListener("wheel", handleWheel, { passive: false });
    document.addEventListener("keydown", handleKeyDown);
    return () => {
      element.removeEventListener("wheel", handleWheel);
      document.removeEventListener("keydown", handleKeyDown);
    };
  }, [viewRef, dragSky, zoomSky, isEnabled]);
}
