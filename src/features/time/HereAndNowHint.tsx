import type { ReactNode } from "react";

export function HereAndNowHint(): ReactNode {
  return null;
}
