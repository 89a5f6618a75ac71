import { useCallback, useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { hasFinePointer } from "@/components/hasFinePointer";
import { useIsKeyboardVisible } from "@/components/keyboard/useIsKeyboardVisible";
import { PageFrame } from "@/components/page/PageFrame";
import { PageHeading } from "@/components/page/PageHeading";
import { usePageContentStyle } from "@/components/page/usePageContentStyle";
import { SearchField } from "@/components/SearchField";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SPACING } from "@/theme/metrics";

import { SearchResults } from "./SearchResults";
import type { SearchCriteria } from "./useSearchListing";

interface SearchPageProps {
  initialQuery: string;
}

const TABS = [
  { value: "all", label: "All objects" },
  { value: "favourites", label: "Favourites" },
] as const;

const MIN_WINDOW_HEIGHT_FOR_HEADING = 500;

/** The field stays in place while the results scroll, and the heading gives its room to the keyboard. */
export function SearchPage({ initialQuery }: SearchPageProps): ReactElement {
  const [criteria, setCriteria] = useState<SearchCriteria>({ tab: "all", query: initialQuery, filter: "all" });
  const isKeyboardVisible = useIsKeyboardVisible();
  const isTall = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_HEADING;
  const contentStyle = usePageContentStyle();
  const patchCriteria = useCallback(
    (changes: Partial<SearchCriteria>) => setCriteria((current) => ({ ...current, ...changes })),
    [],
  );

  return (
    <PageFrame
      actions={
        <SegmentedControl
          label="Objects to search"
          itemRole="tab"
          options={TABS}
          value={criteria.tab}
          onChange={(tab) => patchCriteria({ tab })}
        />
      }
    >
      <View style={[contentStyle, styles.header]}>
        {isTall && !isKeyboardVisible && <PageHeading kicker="Find anything" title="Search" />}
        <SearchField
          autoFocus={hasFinePointer()}
          query={criteria.query}
          onChange={(query) => patchCriteria({ query })}
        />
      </View>
      <SearchResults criteria={criteria} onChange={patchCriteria} />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: 6 },
});
