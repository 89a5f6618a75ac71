import { useEffect, useMemo, useState, type ReactElement } from "react";
import { Dimensions, StyleSheet, View } from "react-native";

import { RoundButton } from "@/components/RoundButton";
import type { Sky } from "@/core/astro/types";
import type { SkyObject } from "@/core/catalog/types";
import { getCompassWord } from "@/core/format/formatDirection";
import { createMeasureLayer, getMeasureView } from "@/core/telescope/measureLayer";
import { formatSeparation, measureSeparation } from "@/core/telescope/separation";
import { MS_PER_MINUTE } from "@/core/time/units";
import { ObjectPickerSheet } from "@/features/search/ObjectPickerSheet";
import { useShowInSky } from "@/navigation/useShowInSky";
import { useSky } from "@/state/clock/useSkyTime";
import { useSkyOverlay, useSkyViewStores } from "@/state/SkyViewProvider";

import { ToolPanel } from "../ToolPanel";
import { useSuspendedSelection } from "../useSuspendedSelection";
import { EndpointButton } from "./EndpointButton";

type Endpoints = Record<"from" | "to", SkyObject | null>;

/** The first tap sets `from`, and each later tap on another object replaces `to`. */
function addEndpoint({ from, to }: Endpoints, object: SkyObject): Endpoints {
  if (object.id === from?.id || object.id === to?.id) return { from, to };
  return from ? { from, to: object } : { from: object, to };
}

function describeMeasurement({ from, to }: Endpoints, sky: Sky): { caption: string; title: string } {
  if (!from || !to) return { caption: "Angular distance", title: from || to ? "Tap a second object" : "Tap an object" };
  const { separationDeg, positionAngleDeg } = measureSeparation(from.target, to.target, sky);
  const positionAngle = `Position angle ${Math.round(positionAngleDeg) % 360}° (${getCompassWord(positionAngleDeg)})`;
  return { caption: separationDeg === 0 ? "Angular distance" : positionAngle, title: formatSeparation(separationDeg) };
}

export function MeasurePanel(): ReactElement {
  const { activePanel, selectedObject } = useSkyViewStores();
  const sky = useSky(MS_PER_MINUTE);
  const showInSky = useShowInSky();
  const [initialSelection] = useState(selectedObject.getValue);
  const [endpoints, setEndpoints] = useState<Endpoints>({ from: initialSelection, to: null });
  const [searchedEndpoint, setSearchedEndpoint] = useState<keyof Endpoints | null>(null);
  const { from, to } = endpoints;

  useSkyOverlay(useMemo(() => createMeasureLayer([from, to].filter((object) => object !== null)), [from, to]));
  useSuspendedSelection(initialSelection);

  // Each later selection becomes an endpoint and is cleared too.
  useEffect(() => {
    return selectedObject.subscribe(() => {
      const object = selectedObject.getValue();
      if (!object || activePanel.getValue()?.name !== "measure") return;
      setEndpoints((current) => addEndpoint(current, object));
      selectedObject.setValue(null);
    });
  }, [activePanel, selectedObject]);

  function applySearchResult(endpoint: keyof Endpoints, object: SkyObject): void {
    const other = endpoint === "from" ? to : from;
    setEndpoints({ ...endpoints, [endpoint]: object });
    showInSky(other ? getMeasureView([other, object], sky, Dimensions.get("window")) : { target: object.target });
  }

  return (
    <>
      <ToolPanel label="Measure" {...describeMeasurement(endpoints, sky)} titleVariant="readout">
        <View style={styles.endpoints}>
          <EndpointButton label="From" object={from} onPress={() => setSearchedEndpoint("from")} />
          <RoundButton
            label="Swap"
            icon="swap-horizontal"
            variant="plain"
            disabled={!from || !to}
            onPress={() => setEndpoints({ from: to, to: from })}
          />
          <EndpointButton label="To" object={to} onPress={() => setSearchedEndpoint("to")} />
        </View>
      </ToolPanel>
      {searchedEndpoint && (
        <ObjectPickerSheet
          title={`Measure ${searchedEndpoint}`}
          onSelect={(object) => applySearchResult(searchedEndpoint, object)}
          onClose={() => setSearchedEndpoint(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  endpoints: { flexDirection: "row", alignItems: "center", marginTop: 4 },
});
