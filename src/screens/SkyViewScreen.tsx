import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RenderErrorBoundary } from "@/components/RenderErrorBoundary";
import { MeteorRadiants } from "@/features/events/MeteorRadiants";
import { FirstRunHint } from "@/features/hints/FirstRunHint";
import { LocationPrompt } from "@/features/locations/LocationPrompt";
import { SelectionCard } from "@/features/objects/SelectionCard";
import { PointingHints } from "@/features/pointing/PointingHints";
import { PointingOverlay } from "@/features/pointing/PointingOverlay";
import { LayersSheet } from "@/features/settings/LayersSheet";
import { BearingTag } from "@/features/sky/BearingTag";
import { InteractiveSky } from "@/features/sky/InteractiveSky";
import { SkyTools } from "@/features/sky/SkyTools";
import { TopBar } from "@/features/sky/TopBar";
import { useLinkView } from "@/features/sky/useLinkView";
import { TelescopeTools } from "@/features/telescope/TelescopeTools";
import { HereAndNowHint } from "@/features/time/HereAndNowHint";
import { TimeControlSheet } from "@/features/time/TimeControlSheet";
import { WalkPanel } from "@/features/walks/WalkPanel";
import { sessionRecord } from "@/core/records/session";
import type { ScreenProps } from "@/navigation/routes";
import { useRecordField } from "@/state/records/useRecord";
import { useSelectedObject, useSkyViewStores } from "@/state/SkyViewProvider";
import { useStoreValue } from "@/state/store";
import { ACTION_BAR_HEIGHT, MAX_OVERLAY_WIDTH, SPACING } from "@/theme/metrics";

export function SkyViewScreen({ route }: ScreenProps<"Sky">): ReactElement {
  const insets = useSafeAreaInsets();
  const stores = useSkyViewStores();
  const openSheet = useStoreValue(stores.openSheet);
  const activePanel = useStoreValue(stores.activePanel);
  const selectedObject = useSelectedObject();
  const isPointing = useRecordField(sessionRecord, "pointMode");
  const [topHeight, setTopHeight] = useState(0);
  const [bottomHeight, setBottomHeight] = useState(0);
  useLinkView(route.params);

  const closeSheet = (): void => stores.openSheet.setValue(null);
  const isBrowsing = activePanel === null && openSheet === null;

  return (
    <View role="main" style={styles.screen}>
      <RenderErrorBoundary title="The sky could not be drawn">
        <InteractiveSky topInset={topHeight} bottomInset={bottomHeight} />
      </RenderErrorBoundary>
      <MeteorRadiants />
      {isPointing && <PointingOverlay />}

      <View
        style={[styles.column, { paddingTop: insets.top + SPACING.sm }]}
        onLayout={(event) => setTopHeight(event.nativeEvent.layout.height)}
      >
        <TopBar />
        <BearingTag />
        {isBrowsing && <HereAndNowHint />}
      </View>

      <View
        style={[styles.column, { paddingBottom: insets.bottom + ACTION_BAR_HEIGHT + SPACING.sm }]}
        onLayout={(event) => setBottomHeight(event.nativeEvent.layout.height)}
      >
        {isBrowsing && !isPointing && <SkyTools />}
        {isBrowsing && <FirstRunHint />}
        {isPointing && <PointingHints />}
        {isBrowsing && selectedObject && <SelectionCard object={selectedObject} />}
        <TelescopeTools />
        {activePanel?.name === "walk" && <WalkPanel key={activePanel.walkId} walkId={activePanel.walkId} />}
        <LocationPrompt />
      </View>

      {openSheet === "layers" && <LayersSheet onClose={closeSheet} />}
      {openSheet === "time" && <TimeControlSheet onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: "space-between", alignItems: "center", overflow: "hidden" },
  column: { width: "100%", maxWidth: MAX_OVERLAY_WIDTH, gap: 6, paddingHorizontal: 10, pointerEvents: "box-none" },
});
