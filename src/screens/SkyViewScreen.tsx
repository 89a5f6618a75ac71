import { useState, type ReactElement } from "react";

import { RenderErrorBoundary } from "@/components/RenderErrorBoundary";
import { sessionRecord } from "@/core/records/session";
import { MeteorRadiants } from "@/features/events/MeteorRadiants";
import { FirstRunHint } from "@/features/hints/FirstRunHint";
import { LocationPrompt } from "@/features/locations/LocationPrompt";
import { useSouthernDefaultView } from "@/features/locations/useSouthernDefaultView";
import { BearingTag } from "@/features/sky/BearingTag";
import { InteractiveSky } from "@/features/sky/InteractiveSky";
import { SkyLayout } from "@/features/sky/SkyLayout";
import { SkyTools } from "@/features/sky/SkyTools";
import { TopBar } from "@/features/sky/TopBar";
import { useLinkView } from "@/features/sky/useLinkView";
import { HereAndNowHint } from "@/features/time/HereAndNowHint";
import {
  LayersSheet,
  PointingHints,
  PointingOverlay,
  SelectionCard,
  TelescopeTools,
  TimeControlSheet,
  WalkPanel,
} from "@/navigation/deferredComponents";
import type { ScreenProps } from "@/navigation/routes";
import { useRecordField } from "@/state/records/useRecord";
import { useSelectedObject, useSkyViewStores } from "@/state/SkyViewProvider";
import { useStoreValue } from "@/state/store";

export function SkyViewScreen({ route }: ScreenProps<"Sky">): ReactElement {
  const stores = useSkyViewStores();
  const openSheet = useStoreValue(stores.openSheet);
  const activePanel = useStoreValue(stores.activePanel);
  const selectedObject = useSelectedObject();
  const isPointing = useRecordField(sessionRecord, "pointMode");
  const [sheetHeight, setSheetHeight] = useState(0);
  useSouthernDefaultView();
  useLinkView(route.params);

  const closeSheet = (): void => stores.openSheet.setValue(null);
  const isBrowsing = activePanel === null && openSheet === null;
  const hasNonModalSheet = openSheet === "layers" || openSheet === "time";

  return (
    <>
      <SkyLayout
        sheetHeight={hasNonModalSheet ? sheetHeight : 0}
        renderSky={(coveredRects) => (
          <>
            <RenderErrorBoundary title="The sky could not be drawn">
              <InteractiveSky coveredRects={coveredRects} />
            </RenderErrorBoundary>
            <MeteorRadiants />
            {isPointing && <PointingOverlay />}
          </>
        )}
        topContent={
          <>
            <TopBar />
            <BearingTag />
            {isBrowsing && <HereAndNowHint />}
          </>
        }
        tools={isBrowsing && <SkyTools isPointing={isPointing} />}
        bottomContent={
          <>
            {isBrowsing && <FirstRunHint />}
            {isPointing && <PointingHints />}
            {isBrowsing && selectedObject && <SelectionCard object={selectedObject} />}
            <TelescopeTools />
            {activePanel?.name === "walk" && <WalkPanel key={activePanel.walkId} walkId={activePanel.walkId} />}
            <LocationPrompt />
          </>
        }
      />
      {openSheet === "layers" && <LayersSheet onClose={closeSheet} onHeightChange={setSheetHeight} />}
      {openSheet === "time" && <TimeControlSheet onClose={closeSheet} onHeightChange={setSheetHeight} />}
    </>
  );
}
