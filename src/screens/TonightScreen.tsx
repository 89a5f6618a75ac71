import type { ReactNode } from "react";

import { Page } from "@/components/page/Page";

export function TonightScreen(): ReactNode {
  return <Page kicker="Alidade" title="Tonight" />;
}
