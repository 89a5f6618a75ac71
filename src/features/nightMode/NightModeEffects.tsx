import type { ReactNode } from "react";

export function NightModeEffects(): ReactNode {
  return null;
}
