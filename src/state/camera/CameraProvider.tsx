import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from "react";

import { sessionRecord } from "@/core/records/session";
import { useOnAppDeactivate } from "@/hooks/useOnAppDeactivate";

import { useSkyGetter } from "../clock/useSkyTime";
import { createRequiredContext } from "../createRequiredContext";
import { useRecordPatch, useRecordStore } from "../records/useRecord";
import { createCameraController, type CameraController, type CameraState } from "./cameraController";
import { useProgressAnimator } from "./useProgressAnimator";

/** The view is saved once it has been still for this long, which is the end of a gesture, coast or flight. */
const SAVE_DELAY_MS = 150;

const [CameraContext, useCameraController] = createRequiredContext<CameraController>("camera");
export { useCameraController };

export function CameraProvider({ children }: { children: ReactNode }): ReactElement {
  const session = useRecordStore(sessionRecord);
  const patchSession = useRecordPatch(sessionRecord);
  const getSky = useSkyGetter();
  const animateProgress = useProgressAnimator();
  const [controller] = useState(() => {
    const { viewAzDeg, viewAltDeg, fovDeg } = session.getValue();
    const camera = { azDeg: viewAzDeg, altDeg: viewAltDeg, fovDeg, rollDeg: 0, isMirrored: false };
    return createCameraController(camera, getSky, animateProgress);
  });

  const saveView = useCallback(() => {
    const { azDeg, altDeg, fovDeg } = controller.getPersistentCamera();
    const saved = session.getValue();
    if (azDeg === saved.viewAzDeg && altDeg === saved.viewAltDeg && fovDeg === saved.fovDeg) return;
    patchSession({ viewAzDeg: azDeg, viewAltDeg: altDeg, fovDeg });
  }, [controller, session, patchSession]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function saveIfUnchanged(previousState?: CameraState): void {
      const state = controller.getValue();
      timer = undefined;
      if (state === previousState) saveView();
      else timer = setTimeout(() => saveIfUnchanged(state), SAVE_DELAY_MS);
    }
    // Polling, because restarting a timer on every frame of a drag costs two native calls.
    const unsubscribe = controller.subscribe(() => timer === undefined && saveIfUnchanged());
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [controller, saveView]);
  useOnAppDeactivate(saveView);

  return <CameraContext value={controller}>{children}</CameraContext>;
}
