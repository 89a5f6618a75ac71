import type { ReactNode } from "react";

export function LocationPrompt(): ReactNode {
  return null;
}
