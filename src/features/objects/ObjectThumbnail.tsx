import type { ReactNode } from "react";

import type { SkyObject } from "@/core/catalog/types";

export function ObjectThumbnail(_props: { object: SkyObject; size: number }): ReactNode {
  return null;
}
