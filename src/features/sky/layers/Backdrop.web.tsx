import { useLayoutEffect, useRef, type CSSProperties, type ReactElement } from "react";

import type { BackdropProps } from "./Backdrop";
import { drawBackdrop } from "./canvas/drawBackdrop";
import { patchBitmapCount } from "./canvas/patchBitmaps";

/** Images that load within this time of each other are shown by one redraw. */
const LOAD_BATCH_MS = 150;

/** One canvas, because a browser without a GPU takes over 50 ms to composite the patches as separate layers. */
export function Backdrop(props: BackdropProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useLayoutEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const redrawCanvas = (): void => {
      timer = undefined;
      drawBackdrop(canvas, props);
    };
    redrawCanvas();
    const unsubscribe = patchBitmapCount.subscribe(() => (timer ??= setTimeout(redrawCanvas, LOAD_BATCH_MS)));
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [props]);

  return <canvas ref={canvasRef} style={canvasStyle} />;
}

const canvasStyle: CSSProperties = { position: "absolute", width: "100%", height: "100%" };
