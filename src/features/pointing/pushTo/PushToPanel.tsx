import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactNode } from "react";

import { AppText } from "@/components/AppText";
import type { Sighting } from "@/core/pointing/telescopeAlignment";
import { useHasPose, usePointingStores } from "@/state/pointing/PointingProvider";
import { useSelectedObject, useSkyViewStores } from "@/state/SkyViewProvider";
import { useStoreValue } from "@/state/store";

import { SensorPanel } from "../SensorPanel";
import { TelescopeGuide } from "./TelescopeGuide";
import { TwoStarAlignment } from "./TwoStarAlignment";
import { usePushToSensors } from "./usePushToSensors";

export function PushToPanel(): ReactNode {
  const { activePanel } = useSkyViewStores();
  const sync = useStoreValue(usePointingStores().telescopeSync);
  const [firstSighting, setFirstSighting] = useState<Sighting | null>(null);
  const target = useSelectedObject();
  const hasPose = useHasPose();
  const isFocused = useIsFocused();
  const closePanel = (): void => activePanel.setValue(null);
  usePushToSensors(closePanel);
  if (!isFocused) return null;

  const subject = sync ? (target?.name ?? "aligned") : `star ${firstSighting ? 2 : 1} of 2`;
  return (
    <SensorPanel title={`Push-to · ${subject}`} onClose={closePanel}>
      {!hasPose && <AppText>Waiting for the motion sensors…</AppText>}
      {hasPose && sync && <TelescopeGuide sync={sync} />}
      {hasPose && !sync && <TwoStarAlignment firstSighting={firstSighting} onFirstSighting={setFirstSighting} />}
    </SensorPanel>
  );
}
