import type { ReactNode } from "react";

export function PointingHints(): ReactNode {
  return null;
}
