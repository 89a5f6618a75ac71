import type { ReactNode } from "react";

import { Page } from "@/components/page/Page";

export function ObservingLogScreen(): ReactNode {
  return <Page kicker="Alidade" title="ObservingLog" />;
}
