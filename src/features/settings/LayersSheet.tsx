import type { ReactNode } from "react";

export function LayersSheet(_props: { onClose(): void }): ReactNode {
  return null;
}
