import { useEffect, useState, type ReactElement, type ReactNode } from "react";

import type { SkyObject } from "@/core/catalog/types";
import type { DisplaySettings } from "@/core/records/displaySettings";
import type { Scene } from "@/core/scene/buildScene";
import type { SceneLayer } from "@/core/scene/types";

import { appendStoreItem } from "./appendStoreItem";
import { createRequiredContext } from "./createRequiredContext";
import { createStore, useStoreValue, type Store } from "./store";

type SkySheetName = "layers" | "telescope" | "time";

/** An activity whose panel replaces the label card. One runs at a time. */
type SkyPanel = { name: "walk"; walkId: string } | { name: "eyepiece" | "starHop" | "pushTo" | "measure" | "align" };

/** What Sky View shows besides the location, time and camera. None of it is saved. */
interface SkyViewStores {
  selectedObject: Store<SkyObject | null>;
  overlays: Store<readonly SceneLayer[]>;
  settingsOverride: Store<Partial<DisplaySettings> | null>;
  openSheet: Store<SkySheetName | null>;
  activePanel: Store<SkyPanel | null>;
  /** The frame on screen. It changes up to 60 times a second, so sample it rather than render from it. */
  scene: Store<Scene | null>;
}

const [SkyViewContext, useSkyViewStores] = createRequiredContext<SkyViewStores>("sky view");
export { useSkyViewStores };

export function useSelectedObject(): SkyObject | null {
  return useStoreValue(useSkyViewStores().selectedObject);
}

/** Draws `layer`, which must be memoised, over the sky while the caller is mounted. */
export function useSkyOverlay(layer: SceneLayer | null): void {
  const { overlays } = useSkyViewStores();
  useEffect(() => {
    if (layer) return appendStoreItem(overlays, layer);
  }, [overlays, layer]);
}

/** Draws the sky with `override`, which must be memoised, while the caller is mounted. Saved settings do not change. */
export function useSettingsOverride(override: Partial<DisplaySettings> | null): void {
  const { settingsOverride } = useSkyViewStores();
  useEffect(() => {
    if (!override) return;
    settingsOverride.setValue(override);
    return () => settingsOverride.setValue(null);
  }, [settingsOverride, override]);
}

export function SkyViewProvider({ children }: { children: ReactNode }): ReactElement {
  const [stores] = useState<SkyViewStores>(() => ({
    selectedObject: createStore<SkyObject | null>(null),
    overlays: createStore<readonly SceneLayer[]>([]),
    settingsOverride: createStore<Partial<DisplaySettings> | null>(null),
    openSheet: createStore<SkySheetName | null>(null),
    activePanel: createStore<SkyPanel | null>(null),
    scene: createStore<Scene | null>(null),
  }));
  return <SkyViewContext value={stores}>{children}</SkyViewContext>;
}
