import type { ReactElement } from "react";

import type { SpriteProps } from "./Sprite";

/** Finer than a device pixel, and short to write. */
const roundPosition = (points: number): number => Math.round(8 * points) / 8;

/** A plain element, because a browser's `View` compiles its style and runs several effects on each render. */
export function Sprite({ left, top, children }: SpriteProps): ReactElement {
  const transform = `translate(${roundPosition(left)}px,${roundPosition(top)}px)`;
  return <div style={{ position: "absolute", transform }}>{children}</div>;
}
