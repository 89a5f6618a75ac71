import type { ReactElement } from "react";

import { equipmentChoiceRecord } from "@/core/records/equipment";
import { sessionRecord } from "@/core/records/session";
import { buildTelradRings } from "@/core/telescope/fieldLayers";
import { PushToPanel } from "@/features/pointing/pushTo/PushToPanel";
import { useRecord, useRecordField } from "@/state/records/useRecord";
import { useSkyOverlay, useSkyViewStores } from "@/state/SkyViewProvider";
import { useStoreValue } from "@/state/store";

import { EyepiecePanel } from "./eyepiece/EyepiecePanel";
import { FieldOverlay } from "./FieldOverlay";
import { MeasurePanel } from "./measure/MeasurePanel";
import { StarHopPanel } from "./starHop/StarHopPanel";
import { TelescopeSheet } from "./TelescopeSheet";

/** Mounts the telescope tools that are in use. With none, it renders nothing and loads none of their modules. */
export function TelescopeTools(): ReactElement {
  const stores = useSkyViewStores();
  const openSheet = useStoreValue(stores.openSheet);
  const panelName = useStoreValue(stores.activePanel)?.name;
  const isPointing = useRecordField(sessionRecord, "pointMode");
  const [{ showField, showTelrad }] = useRecord(equipmentChoiceRecord);
  // Point-to-sky and every other panel draw their own marks.
  const canShowOverlays = !isPointing && (panelName === undefined || panelName === "pushTo");
  useSkyOverlay(showTelrad && canShowOverlays ? buildTelradRings : null);

  return (
    <>
      {showField && canShowOverlays && <FieldOverlay hasShortcut={!panelName && !openSheet} />}
      {panelName === "eyepiece" && <EyepiecePanel />}
      {panelName === "starHop" && <StarHopPanel />}
      {panelName === "pushTo" && <PushToPanel />}
      {panelName === "measure" && <MeasurePanel />}
      {openSheet === "telescope" && <TelescopeSheet />}
    </>
  );
}
