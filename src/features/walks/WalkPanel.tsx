import type { ReactNode } from "react";

export function WalkPanel(_props: { walkId: string }): ReactNode {
  return null;
}
