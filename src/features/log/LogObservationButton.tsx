import type { ReactNode } from "react";

import type { SkyObject } from "@/core/catalog/types";

export function LogObservationButton(_props: { object: SkyObject }): ReactNode {
  return null;
}
