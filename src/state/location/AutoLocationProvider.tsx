import type { ReactNode } from "react";

export function AutoLocationProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
