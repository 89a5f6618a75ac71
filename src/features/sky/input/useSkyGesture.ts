import { useCallback, useEffect, useMemo } from "react";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { cancelAnimation, useAnimatedReaction, useSharedValue, withDecay } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useCameraController } from "@/state/camera/CameraProvider";

import type { SkyActions } from "./useSkyActions";

/** The movement of the fingers, or of the coast after them, during one frame. It ends at `x`, `y`. */
interface GestureStep {
  x: number;
  y: number;
  changeX: number;
  changeY: number;
  zoomFactor: number;
  isPinching: boolean;
}

const TAP_SLOP = 8;
const DOUBLE_TAP_DELAY_MS = 220;
const DOUBLE_TAP_SLOP = 40;
const DOUBLE_TAP_ZOOM_FACTOR = 2.5;
const COAST_DECELERATION = 0.995;

/**
 * Drag, pinch, tap and double tap. The callbacks are worklets that only accumulate into shared values; one reaction
 * sends each frame's change to the JS thread, where the camera maths runs.
 */
export function useSkyGesture({ dragSky, zoomSky, animateZoom, selectAtPoint }: SkyActions): ComposedGesture {
  const camera = useCameraController();
  const panX = useSharedValue(0);
  const panY = useSharedValue(0);
  const logZoom = useSharedValue(0);
  const pointer = useSharedValue({ x: 0, y: 0, isPinching: false });

  const applyStep = useCallback(
    ({ x, y, changeX, changeY, zoomFactor, isPinching }: GestureStep) => {
      if (changeX !== 0 || changeY !== 0) dragSky({ x: x - changeX, y: y - changeY }, { x, y }, isPinching);
      if (zoomFactor !== 1) zoomSky(zoomFactor, { x, y });
    },
    [dragSky, zoomSky],
  );

  useAnimatedReaction(
    () => ({ x: panX.get(), y: panY.get(), logZoom: logZoom.get() }),
    (current, previous) => {
      if (!previous) return;
      const zoomFactor = Math.exp(current.logZoom - previous.logZoom);
      scheduleOnRN(applyStep, {
        ...pointer.get(),
        changeX: current.x - previous.x,
        changeY: current.y - previous.y,
        zoomFactor,
      });
    },
  );

  const stopCoasting = useCallback(() => {
    "worklet";
    cancelAnimation(panX);
    cancelAnimation(panY);
  }, [panX, panY]);

  useEffect(
    () =>
      camera.subscribe(() => {
        if (camera.getValue().flight?.progress === 0) stopCoasting();
      }),
    [camera, stopCoasting],
  );

  return useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId("sky-pan")
      .minDistance(TAP_SLOP)
      .averageTouches(true)
      .onBegin(({ x, y }) => {
        stopCoasting();
        pointer.set({ x, y, isPinching: false });
      })
      .onStart(({ x, y, translationX, translationY, numberOfPointers }) => {
        if (numberOfPointers > 1) return;
        // The movement that activated the gesture is in no change event; without it the sky would trail the finger.
        const touchDown = pointer.get();
        pointer.set({ ...touchDown, x, y });
        panX.set(panX.get() + x - translationX - touchDown.x);
        panY.set(panY.get() + y - translationY - touchDown.y);
      })
      .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
        pointer.set({ x, y, isPinching: pointer.get().isPinching || numberOfPointers > 1 });
        panX.set(panX.get() + changeX);
        panY.set(panY.get() + changeY);
      })
      .onEnd(({ velocityX, velocityY }) => {
        if (pointer.get().isPinching) return;
        panX.set(withDecay({ velocity: velocityX, deceleration: COAST_DECELERATION }));
        panY.set(withDecay({ velocity: velocityY, deceleration: COAST_DECELERATION }));
      });

    const pinch = Gesture.Pinch()
      .withTestId("sky-pinch")
      .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
        // When one finger lifts, the focal point jumps to the other.
        if (numberOfPointers < 2 || !(scaleChange > 0 && scaleChange < Infinity)) return;
        pointer.set({ x: focalX, y: focalY, isPinching: true });
        logZoom.set(logZoom.get() + Math.log(scaleChange));
      });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_DELAY_MS)
      .maxDistance(DOUBLE_TAP_SLOP)
      .onStart(({ x, y }) => scheduleOnRN(animateZoom, DOUBLE_TAP_ZOOM_FACTOR, { x, y }));

    const tap = Gesture.Tap()
      .withTestId("sky-tap")
      .maxDistance(TAP_SLOP)
      .onStart(({ x, y }) => scheduleOnRN(selectAtPoint, { x, y }));

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
  }, [panX, panY, logZoom, pointer, stopCoasting, animateZoom, selectAtPoint]);
}
