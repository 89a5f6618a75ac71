import type { ReactNode } from "react";

import { Page } from "@/components/page/Page";

export function ToursScreen(): ReactNode {
  return <Page kicker="Alidade" title="Tours" />;
}
