import type { ReactNode } from "react";

export function FirstRunHint(): ReactNode {
  return null;
}
