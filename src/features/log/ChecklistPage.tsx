import { useState, type ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { EmptyState } from "@/components/EmptyState";
import { ListPage } from "@/components/page/ListPage";
import type { PageProps } from "@/components/page/Page";
import { SegmentedControl } from "@/components/SegmentedControl";
import type { ChecklistItem, ChecklistName } from "@/core/log/checklists";
import { MS_PER_MINUTE } from "@/core/time/units";
import { ObjectRow } from "@/features/objects/ObjectRow";
import { useOpenObjectDetail } from "@/navigation/useOpenObjectDetail";
import { useSky } from "@/state/clock/useSkyTime";

interface ChecklistPageProps extends PageProps {
  name: ChecklistName;
  items: readonly ChecklistItem[];
}

const INTRODUCTIONS: Record<ChecklistName, string> = {
  Messier: "The classic list of clusters, nebulae and galaxies for a small telescope.",
  Caldwell: "Bright sights that Messier left out, numbered from north to south.",
};

const FILTER_OPTIONS = [
  { value: false, label: "Still to see" },
  { value: true, label: "Seen" },
];

export function ChecklistPage({ name, items, children, ...pageProps }: ChecklistPageProps): ReactElement {
  const sky = useSky(MS_PER_MINUTE);
  const openObjectDetail = useOpenObjectDetail();
  const [showsSeen, setShowsSeen] = useState(false);

  return (
    <ListPage
      {...pageProps}
      data={items.filter(({ isSeen }) => isSeen === showsSeen)}
      renderItem={({ item: { id, object } }) => (
        <ObjectRow
          testID="checklist-item"
          object={object}
          alias={id}
          sky={sky}
          onPress={() => openObjectDetail(object.id)}
        />
      )}
      ListEmptyComponent={
        showsSeen ? (
          <EmptyState
            icon="eye-outline"
            title="None seen yet"
            message={`Each ${name} object that you log is listed here.`}
          />
        ) : (
          <EmptyState
            icon="ribbon-outline"
            title="You have seen them all"
            message={`All ${items.length} ${name} objects are in your log.`}
          />
        )
      }
    >
      {children}
      <AppText color="textSecondary">{INTRODUCTIONS[name]}</AppText>
      <SegmentedControl label={`${name} objects`} options={FILTER_OPTIONS} value={showsSeen} onChange={setShowsSeen} />
    </ListPage>
  );
}
