import type { ReactNode } from "react";

export function TimeControlSheet(_props: { onClose(): void }): ReactNode {
  return null;
}
