import { useEffect, useId } from "react";
import { Platform } from "react-native";

import { appendStoreItem } from "@/state/appendStoreItem";
import { createStore, useStoreSelector } from "@/state/store";

/** The ids of the open modal sheets, topmost last. */
const modalStack = createStore<readonly string[]>([]);

export function useHasModalSheet(): boolean {
  return useStoreSelector(modalStack, (ids) => ids.length > 0);
}

/**
 * Returns the props that hide a layer from screen readers and keyboard focus while a modal sheet covers it. With
 * `isModal`, the caller is such a sheet for as long as it is mounted.
 */
export function useModalLayerProps(isModal: boolean): { "aria-hidden": boolean; inert?: boolean } {
  const id = useId();
  const isCovered = useStoreSelector(modalStack, (ids) => (isModal ? ids.slice(0, -1).includes(id) : ids.length > 0));

  useEffect(() => {
    if (isModal) return appendStoreItem(modalStack, id);
  }, [id, isModal]);

  return Platform.OS === "web" ? { "aria-hidden": isCovered, inert: isCovered } : { "aria-hidden": isCovered };
}
