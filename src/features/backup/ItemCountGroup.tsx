import type { ReactElement } from "react";

import { DataRow } from "@/components/DataRow";
import { Group } from "@/components/Group";
import type { ItemCount } from "@/core/backup/backupContents";
import { formatNumber } from "@/core/format/formatNumber";

interface ItemCountGroupProps {
  title: string;
  counts: readonly ItemCount[];
}

export function ItemCountGroup({ title, counts }: ItemCountGroupProps): ReactElement {
  return (
    <Group title={title}>
      {counts.map(({ label, count }) => (
        <DataRow key={label} label={label} value={formatNumber(count)} />
      ))}
    </Group>
  );
}
