import { createElement, useEffect, type ComponentType, type ReactNode } from "react";

import { FailureView } from "@/components/FailureView";
import { Spinner } from "@/components/Spinner";
import { useNotices } from "@/state/NoticeProvider";
import { createStore, useStoreValue } from "@/state/store";

type DeferredBundle = typeof import("./deferredBundle");

/** Leaves the main thread to the first frames, and is soon enough that a first tap rarely waits. */
const SKY_LOAD_DELAY_MS = 300;

const FAILURE_MESSAGE = "Part of Alidade could not be loaded";

const bundleStore = createStore<DeferredBundle | "unrequested" | "loading" | "failed">("unrequested");

function loadBundle(): void {
  const state = bundleStore.getValue();
  if (state !== "unrequested" && state !== "failed") return;
  bundleStore.setValue("loading");
  import("./deferredBundle").then(bundleStore.setValue, () => bundleStore.setValue("failed"));
}

/** A browser parses all of a script before it runs any, so these components come in a second script. */
function deferComponent<Props extends object>(
  selectComponent: (bundle: DeferredBundle) => ComponentType<Props>,
  kind: "screen" | "skyPart",
): ComponentType<Props> {
  return function DeferredComponent(props: Props): ReactNode {
    const bundle = useStoreValue(bundleStore);
    const { showNotice } = useNotices();

    useEffect(() => {
      if (kind === "screen") return loadBundle();
      const timer = setTimeout(loadBundle, SKY_LOAD_DELAY_MS);
      return () => clearTimeout(timer);
    }, []);

    useEffect(() => {
      if (bundle === "failed" && kind === "skyPart")
        showNotice(FAILURE_MESSAGE, { label: "Retry", onPress: loadBundle });
    }, [bundle, showNotice]);

    if (typeof bundle === "object") return createElement(selectComponent(bundle), props);
    if (kind === "skyPart") return null;
    if (bundle === "failed") return <FailureView title={FAILURE_MESSAGE} onRetry={loadBundle} />;
    return <Spinner label="Loading" style={{ flex: 1, justifyContent: "center" }} />;
  };
}

export const SelectionCard = deferComponent((bundle) => bundle.SelectionCard, "skyPart");
export const PointingHints = deferComponent((bundle) => bundle.PointingHints, "skyPart");
export const PointingOverlay = deferComponent((bundle) => bundle.PointingOverlay, "skyPart");
export const LayersSheet = deferComponent((bundle) => bundle.LayersSheet, "skyPart");
export const TelescopeTools = deferComponent((bundle) => bundle.TelescopeTools, "skyPart");
export const TimeControlSheet = deferComponent((bundle) => bundle.TimeControlSheet, "skyPart");
export const WalkPanel = deferComponent((bundle) => bundle.WalkPanel, "skyPart");
export const AboutScreen = deferComponent((bundle) => bundle.AboutScreen, "screen");
export const BackupScreen = deferComponent((bundle) => bundle.BackupScreen, "screen");
export const DisplaySettingsScreen = deferComponent((bundle) => bundle.DisplaySettingsScreen, "screen");
export const EquipmentScreen = deferComponent((bundle) => bundle.EquipmentScreen, "screen");
export const EventsScreen = deferComponent((bundle) => bundle.EventsScreen, "screen");
export const LocationsScreen = deferComponent((bundle) => bundle.LocationsScreen, "screen");
export const ObjectDetailScreen = deferComponent((bundle) => bundle.ObjectDetailScreen, "screen");
export const ObservingLogScreen = deferComponent((bundle) => bundle.ObservingLogScreen, "screen");
export const SearchScreen = deferComponent((bundle) => bundle.SearchScreen, "screen");
export const TonightScreen = deferComponent((bundle) => bundle.TonightScreen, "screen");
export const TourPlayerScreen = deferComponent((bundle) => bundle.TourPlayerScreen, "screen");
export const ToursScreen = deferComponent((bundle) => bundle.ToursScreen, "screen");
