import type { ReactNode } from "react";

export function PointingProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
