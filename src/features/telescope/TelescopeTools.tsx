import type { ReactNode } from "react";

export function TelescopeTools(): ReactNode {
  return null;
}
