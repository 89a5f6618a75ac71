import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { hasFinePointer } from "@/components/hasFinePointer";
import { useIsKeyboardVisible } from "@/components/keyboard/useIsKeyboardVisible";
import { PageFrame } from "@/components/page/PageFrame";
import { PageHeading } from "@/components/page/PageHeading";
import { usePageContentStyle } from "@/components/page/usePageContentStyle";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useShowInSky } from "@/navigation/useShowInSky";
import { useCatalog } from "@/state/catalog";
import { createStore } from "@/state/store";
import { LOW_WINDOW_HEIGHT, SPACING } from "@/theme/metrics";

import { QueryField } from "./QueryField";
import { SearchResults } from "./SearchResults";
import type { SearchTab } from "./useSearchListing";

interface SearchPageProps {
  initialQuery: string;
}

const TABS = [
  { value: "all", label: "All objects" },
  { value: "favourites", label: "Favourites" },
] as const;

/** The field stays in place while the results scroll, and the heading gives its room to the keyboard. */
export function SearchPage({ initialQuery }: SearchPageProps): ReactElement {
  const [tab, setTab] = useState<SearchTab>("all");
  const [queryStore] = useState(() => createStore(initialQuery));
  const isKeyboardVisible = useIsKeyboardVisible();
  const isTall = useWindowDimensions().height >= LOW_WINDOW_HEIGHT;
  const contentStyle = usePageContentStyle();
  const catalog = useCatalog();
  const showInSky = useShowInSky();

  async function showNamedObject(): Promise<void> {
    // The result list reports a catalogue that cannot be read.
    const object = await catalog.loadObject(queryStore.getValue()).catch(() => undefined);
    if (object) showInSky({ object });
  }

  return (
    <PageFrame
      actions={
        <SegmentedControl label="Objects to search" itemRole="tab" options={TABS} value={tab} onChange={setTab} />
      }
    >
      <View style={[contentStyle, styles.header]}>
        {isTall && !isKeyboardVisible && <PageHeading kicker="Find anything" title="Search" />}
        <QueryField queryStore={queryStore} autoFocus={hasFinePointer()} onSubmit={showNamedObject} />
      </View>
      <SearchResults tab={tab} queryStore={queryStore} onTabChange={setTab} />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: 6 },
});
