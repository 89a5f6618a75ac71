import type { ReactNode } from "react";

import { Page } from "@/components/page/Page";

export function SearchScreen(): ReactNode {
  return <Page kicker="Alidade" title="Search" />;
}
