import type { CSSProperties, ReactElement } from "react";

import type { SurfaceProps } from "./Surface";

/** Confines each frame's layout and rasterisation to the drawing, which spares the bars and panels round it. */
export function Surface({ backgroundColor, children }: SurfaceProps): ReactElement {
  return (
    <div aria-hidden style={{ ...compositedStyle, backgroundColor }}>
      <div style={containedStyle}>{children}</div>
    </div>
  );
}

const compositedStyle: CSSProperties = {
  position: "absolute",
  inset: 0,
  pointerEvents: "none",
  willChange: "transform",
};
// Chromium makes a layout root only of an element in normal flow.
const containedStyle: CSSProperties = { height: "100%", contain: "strict" };
