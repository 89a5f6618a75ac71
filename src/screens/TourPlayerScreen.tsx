import type { ReactNode } from "react";

import { Page } from "@/components/page/Page";

export function TourPlayerScreen(): ReactNode {
  return <Page kicker="Alidade" title="TourPlayer" />;
}
