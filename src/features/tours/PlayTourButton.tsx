import type { ReactNode } from "react";

import type { SkyObject } from "@/core/catalog/types";

export function PlayTourButton(_props: { object: SkyObject }): ReactNode {
  return null;
}
