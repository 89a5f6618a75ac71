import { observeTarget } from "@/core/astro/observation";
import type { Sky, Target } from "@/core/astro/types";
import { clampCamera, type Camera, type CameraOrientation } from "@/core/scene/camera";
import { getFlightDurationMs, interpolateFlight } from "@/core/scene/motion/flight";

import { createStore, type ReadableStore } from "../store";
import { createTemporaryChanges, type TemporaryChanges } from "../temporaryChanges";

/** How an instrument turns its image. It does not apply while the motion sensors drive the view. */
type ImageOrientation = Pick<Camera, "rollDeg" | "isMirrored">;

export interface CameraDestination {
  /** Centres the view on this and keeps it centred as time passes. It takes precedence over the angles. */
  target?: Target;
  azDeg?: number;
  altDeg?: number;
  fovDeg?: number;
}

export interface CameraState {
  /** The view when nothing below overrides it. */
  base: Camera;
  trackedTarget: Target | null;
  flight: { from: Camera; progress: number } | null;
  sensorOrientation: CameraOrientation | null;
}

/** Animates from 0 to 1, replacing any animation in progress. */
export type ProgressAnimator = (durationMs: number, onProgress: (progress: number) => void) => void;

export interface CameraController extends ReadableStore<CameraState>, TemporaryChanges {
  /** Returns the view at the time of `sky`, by default the present one. */
  getCamera(sky?: Sky): Camera;
  /** Whatever `destination` omits keeps its present value. A destination with only `fovDeg` keeps tracking. */
  jumpTo(destination: CameraDestination): void;
  /** Like `jumpTo`, animated. Returns the duration of the flight. */
  flyTo(destination: CameraDestination): number;
  /** Overrides the direction and roll, but not the field. Null leaves the view where it points, level again. */
  setSensorOrientation(orientation: CameraOrientation | null): void;
  setImageOrientation(orientation: ImageOrientation): void;
  /** The view to store, which is the one from before any temporary changes. */
  getPersistentCamera(): Camera;
}

function resolveCamera({ base, trackedTarget, flight, sensorOrientation }: CameraState, getSky: () => Sky): Camera {
  let camera = base;
  if (trackedTarget) {
    const { azDeg, altDeg } = observeTarget(trackedTarget, getSky());
    camera = { ...camera, azDeg, altDeg };
  }
  if (sensorOrientation) camera = { ...camera, ...sensorOrientation, isMirrored: false };
  return flight ? interpolateFlight({ ...flight.from, ...sensorOrientation }, camera, flight.progress) : camera;
}

export function createCameraController(
  initialCamera: Camera,
  getSky: () => Sky,
  animateProgress: ProgressAnimator,
): CameraController {
  const store = createStore<CameraState>({
    base: initialCamera,
    trackedTarget: null,
    flight: null,
    sensorOrientation: null,
  });

  const patchState = (changes: Partial<CameraState>): void => store.setValue({ ...store.getValue(), ...changes });
  const getCamera = (sky?: Sky): Camera => resolveCamera(store.getValue(), sky ? () => sky : getSky);
  const { getSnapshot, ...temporaryChanges } = createTemporaryChanges(
    () => ({ camera: getCamera(), target: store.getValue().trackedTarget ?? undefined }),
    ({ camera, target }) => store.setValue(getStateAt({ ...camera, target })),
  );

  function getStateAt({ target, azDeg, altDeg, fovDeg }: CameraDestination): CameraState {
    const state = store.getValue();
    const current = getCamera();
    const keepsDirection = azDeg === undefined && altDeg === undefined;
    const trackedTarget = target ?? (keepsDirection ? state.trackedTarget : null);
    return {
      ...state,
      base: clampCamera({
        ...state.base,
        azDeg: azDeg ?? current.azDeg,
        altDeg: altDeg ?? current.altDeg,
        fovDeg: fovDeg ?? current.fovDeg,
      }),
      trackedTarget: state.sensorOrientation ? null : trackedTarget,
      flight: null,
    };
  }

  return {
    getValue: store.getValue,
    subscribe: store.subscribe,
    getCamera,
    jumpTo: (destination) => store.setValue(getStateAt(destination)),
    flyTo(destination) {
      const from = getCamera();
      const finalState = getStateAt(destination);
      const durationMs = getFlightDurationMs(from, resolveCamera(finalState, getSky));
      store.setValue({ ...finalState, flight: { from, progress: 0 } });
      animateProgress(durationMs, (progress) => {
        if (store.getValue().flight?.from === from) patchState({ flight: progress < 1 ? { from, progress } : null });
      });
      return durationMs;
    },
    setSensorOrientation(sensorOrientation) {
      if (sensorOrientation === null) return patchState({ sensorOrientation });
      const { azDeg, altDeg } = sensorOrientation;
      patchState({ sensorOrientation, trackedTarget: null, base: { ...store.getValue().base, azDeg, altDeg } });
    },
    setImageOrientation: (orientation) => patchState({ base: { ...store.getValue().base, ...orientation } }),
    getPersistentCamera: () => getSnapshot()?.camera ?? getCamera(),
    ...temporaryChanges,
  };
}
