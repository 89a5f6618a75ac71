import type { ReactNode } from "react";

import { Page } from "@/components/page/Page";

export function EquipmentScreen(): ReactNode {
  return <Page kicker="Alidade" title="Equipment" />;
}
