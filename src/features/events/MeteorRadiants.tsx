import type { ReactNode } from "react";

export function MeteorRadiants(): ReactNode {
  return null;
}
