import type { ReactNode } from "react";

import { Page } from "@/components/page/Page";

export function LocationsScreen(): ReactNode {
  return <Page kicker="Alidade" title="Locations" />;
}
