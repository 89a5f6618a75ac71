import type { ReactNode } from "react";

export function ObservingLogProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
