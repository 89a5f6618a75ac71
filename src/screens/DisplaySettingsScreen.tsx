import type { ReactNode } from "react";

import { Page } from "@/components/page/Page";

export function DisplaySettingsScreen(): ReactNode {
  return <Page kicker="Alidade" title="DisplaySettings" />;
}
