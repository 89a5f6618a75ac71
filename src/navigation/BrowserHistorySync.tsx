import { CommonActions, useNavigation, type ParamListBase, type TabNavigationState } from "@react-navigation/native";
import { useEffect, useRef, type ReactNode } from "react";

import { closeHandlersStore } from "@/hooks/useHistoryEntry";

type TabState = TabNavigationState<ParamListBase>;

interface BrowserHistorySyncProps {
  state: TabState;
  children: ReactNode;
}

const FORWARD_TIMEOUT_MS = 300;

/** Pages of different objects share one route key. */
function getPageId({ key, params = {} }: TabState["history"][number]): string {
  return "name" in params ? `${key}/${params.name}` : key;
}

/** Returns the index of the focused page's own entry. Each later entry repeats it, and stands for a sheet or panel. */
function getPageIndex({ history }: TabState): number {
  const pageIds = history.map(getPageId);
  return pageIds.findLastIndex((pageId) => pageId !== pageIds.at(-1)) + 1;
}

function countSheetEntries(state: TabState): number {
  return state.history.length - 1 - getPageIndex(state);
}

/**
 * Keeps one entry in the navigator's history for each open sheet or panel, as React Navigation does for an open drawer.
 * The library mirrors that history in the browser's, so Back removes the topmost entry, and this closes its sheet.
 */
export function BrowserHistorySync({ state, children }: BrowserHistorySyncProps): ReactNode {
  const navigation = useNavigation();
  const previousStateRef = useRef(state);

  useEffect(() => {
    const previousState = previousStateRef.current;
    previousStateRef.current = state;
    const { history } = state;
    const entryCount = countSheetEntries(state);
    let timer: ReturnType<typeof setTimeout> | undefined;

    // One entry at a time, because the library moves the browser's history by one step for each state change.
    function syncOneEntry(): void {
      const openCount = closeHandlersStore.getValue().length;
      if (openCount === entryCount) return;
      const nextHistory = openCount > entryCount ? [...history, ...history.slice(-1)] : history.slice(0, -1);
      // A navigation that has not rendered yet must not be undone.
      navigation.dispatch((currentState) =>
        CommonActions.reset(
          currentState.history === history ? { ...currentState, history: nextHistory } : currentState,
        ),
      );
    }

    function scheduleSync(): void {
      clearTimeout(timer);
      timer = setTimeout(syncOneEntry);
    }

    const isSamePage = getPageIndex(state) === getPageIndex(previousState);
    const entryCountChange = isSamePage ? entryCount - countSheetEntries(previousState) : 0;
    const closeHandlers = closeHandlersStore.getValue();
    if (entryCountChange < 0 && closeHandlers.length > entryCount) {
      // The sheet either closes or opens a dialog, and either change schedules the next synchronisation.
      closeHandlers.at(-1)?.();
    } else if (entryCountChange > 0 && closeHandlers.length < entryCount) {
      // Forward has reached the entry of a closed sheet. It is skipped or, if no page follows it, left again.
      window.history.forward();
      timer = setTimeout(syncOneEntry, FORWARD_TIMEOUT_MS);
    } else {
      scheduleSync();
    }

    const unsubscribe = closeHandlersStore.subscribe(scheduleSync);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [state, navigation]);

  return children;
}
