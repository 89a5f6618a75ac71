import type { ReactNode } from "react";

export function PointingOverlay(): ReactNode {
  return null;
}
