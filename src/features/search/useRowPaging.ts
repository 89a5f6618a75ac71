import { useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";

import { ACTION_BAR_HEIGHT } from "@/theme/metrics";

import type { SearchCriteria } from "./useSearchListing";

export interface RowPaging {
  /** The number of rows that fill the window. */
  pageRowCount: number;
  rowLimit: number;
  increaseRowLimit(): void;
}

/** Includes the gap. */
const MIN_ROW_HEIGHT = 82;
/** The height of the navigation row, the field and the chips. */
const MIN_HEADER_HEIGHT = 172;
const PAGE_COUNT_GROWTH_FACTOR = 3;

/** Limits a list to one page whenever `criteria` changes, so that a keystroke renders only the rows in view. */
export function useRowPaging(criteria: SearchCriteria): RowPaging {
  const listHeight = useWindowDimensions().height - MIN_HEADER_HEIGHT - ACTION_BAR_HEIGHT;
  const pageRowCount = Math.max(1, Math.ceil(listHeight / MIN_ROW_HEIGHT));
  const [pageCount, setPageCount] = useState(1);
  const [previousCriteria, setPreviousCriteria] = useState(criteria);
  if (criteria !== previousCriteria) {
    setPreviousCriteria(criteria);
    setPageCount(1);
  }

  return useMemo(
    () => ({
      pageRowCount,
      rowLimit: pageCount * pageRowCount,
      increaseRowLimit: () => setPageCount(PAGE_COUNT_GROWTH_FACTOR * pageCount),
    }),
    [pageCount, pageRowCount],
  );
}
