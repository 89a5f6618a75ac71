import type { ReactNode } from "react";

import { Page } from "@/components/page/Page";

export function BackupScreen(): ReactNode {
  return <Page kicker="Alidade" title="Backup" />;
}
