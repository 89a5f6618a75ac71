import type { ReactNode } from "react";

export function ToursProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
