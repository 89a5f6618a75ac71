import type { ReactNode } from "react";

import { Page } from "@/components/page/Page";

export function AboutScreen(): ReactNode {
  return <Page kicker="Alidade" title="About" />;
}
