import { useDeferredValue, type ReactNode } from "react";

interface AfterFirstPaintProps {
  children: ReactNode;
}

/** Mounts `children` in an interruptible background render, so that the content round them does not wait. */
export function AfterFirstPaint({ children }: AfterFirstPaintProps): ReactNode {
  const isPainted = useDeferredValue(true, false);
  return isPainted && children;
}
