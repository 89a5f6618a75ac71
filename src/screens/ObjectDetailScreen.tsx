import type { ReactNode } from "react";

import { Page } from "@/components/page/Page";

export function ObjectDetailScreen(): ReactNode {
  return <Page kicker="Alidade" title="ObjectDetail" />;
}
