import type { ReactNode } from "react";

import { Page } from "@/components/page/Page";

export function EventsScreen(): ReactNode {
  return <Page kicker="Alidade" title="Events" />;
}
