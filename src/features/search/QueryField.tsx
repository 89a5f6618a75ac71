import type { ReactElement } from "react";

import { SearchField } from "@/components/SearchField";
import { useStoreValue, type Store } from "@/state/store";

interface QueryFieldProps {
  queryStore: Store<string>;
  autoFocus?: boolean;
  onSubmit?(): void;
}

/**
 * Edits a store, so that a keystroke does not re-render the page round the field. In a sheet, a `query` prop would also
 * arrive one render late, which moves the caret.
 */
export function QueryField({ queryStore, autoFocus, onSubmit }: QueryFieldProps): ReactElement {
  return (
    <SearchField
      autoFocus={autoFocus}
      query={useStoreValue(queryStore)}
      onChange={queryStore.setValue}
      onSubmitEditing={onSubmit}
    />
  );
}
