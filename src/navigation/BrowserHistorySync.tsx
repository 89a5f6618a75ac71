import { CommonActions, useNavigation, type ParamListBase, type TabNavigationState } from "@react-navigation/native";
import { useEffect, useRef, type ReactNode } from "react";

import { closeHandlersStore } from "@/hooks/useHistoryEntry";

type TabState = TabNavigationState<ParamListBase>;

interface BrowserHistorySyncProps {
  state: TabState;
  children: ReactNode;
}

const FORWARD_TIMEOUT_MS = 1000;

/** Pages of different objects share one route key. */
function getPageId({ key, params = {} }: TabState["history"][number]): string {
  return "name" in params ? `${key}/${params.name}` : key;
}

/** Returns the index of the focused page's own entry. A later entry repeats it, and stands for its open sheets. */
function getPageIndex({ history }: TabState): number {
  const pageIds = history.map(getPageId);
  return pageIds.findLastIndex((pageId) => pageId !== pageIds.at(-1)) + 1;
}

function hasSheetEntry(state: TabState): boolean {
  return getPageIndex(state) < state.history.length - 1;
}

function isAnySheetOpen(): boolean {
  return closeHandlersStore.getValue().length > 0;
}

/**
 * Keeps an entry in the navigator's history while any sheet or panel is open, as React Navigation does for a drawer.
 * The library mirrors that history in the browser's, so Back removes the entry, and this closes the topmost sheet.
 */
export function BrowserHistorySync({ state, children }: BrowserHistorySyncProps): ReactNode {
  const navigation = useNavigation();
  const previousStateRef = useRef(state);

  useEffect(() => {
    const previousState = previousStateRef.current;
    previousStateRef.current = state;
    const { history } = state;
    const hasEntry = hasSheetEntry(state);
    const hasEntryChanged =
      getPageIndex(state) === getPageIndex(previousState) && hasEntry !== hasSheetEntry(previousState);
    const isChangedByUser = hasEntryChanged && hasEntry !== isAnySheetOpen();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function addOrRemoveEntry(): void {
      if (hasEntry === isAnySheetOpen()) return;
      const nextHistory = hasEntry ? history.slice(0, -1) : [...history, ...history.slice(-1)];
      // A navigation that has not rendered yet must not be undone.
      navigation.dispatch((currentState) =>
        CommonActions.reset(
          currentState.history === history ? { ...currentState, history: nextHistory } : currentState,
        ),
      );
    }

    // After Back, going forward restores the entry for the sheets that remain. Chromium would skip or drop one that was
    // added without a tap. After Forward, it passes over the entry of a closed sheet, if a page follows it.
    let shouldGoForward = isChangedByUser;
    function syncEntry(): void {
      if (shouldGoForward && hasEntry !== isAnySheetOpen()) {
        window.history.forward();
        timer = setTimeout(addOrRemoveEntry, FORWARD_TIMEOUT_MS);
      } else {
        addOrRemoveEntry();
      }
      shouldGoForward = false;
    }

    function scheduleSync(): void {
      clearTimeout(timer);
      timer = setTimeout(syncEntry);
    }

    // The sheet either closes or opens a dialog, and either change schedules the next synchronisation.
    if (isChangedByUser && !hasEntry) closeHandlersStore.getValue().at(-1)?.();
    else scheduleSync();

    const unsubscribe = closeHandlersStore.subscribe(scheduleSync);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [state, navigation]);

  return children;
}
