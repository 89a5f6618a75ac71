import { useCallback, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { observeTarget } from "@/core/astro/observation";
import type { SkyObject } from "@/core/catalog/types";
import { resyncTelescope } from "@/core/pointing/telescopeAlignment";
import { findSyncReference } from "@/core/pointing/telescopeReferences";
import type { Scene } from "@/core/scene/buildScene";
import { MS_PER_MINUTE } from "@/core/time/units";
import { useSceneSample } from "@/state/useSceneSample";
import { useSkyGetter, useSkyTime } from "@/state/clock/useSkyTime";
import { useNotices } from "@/state/NoticeProvider";
import { usePointingStores, type TelescopeSync } from "@/state/pointing/PointingProvider";
import { useStoreSelector } from "@/state/store";
import { SPACING } from "@/theme/metrics";

import { useReferenceObjects } from "../useReferenceObjects";

interface SyncControlsProps {
  sync: TelescopeSync;
}

const UPDATE_INTERVAL_MS = 500;
const MAX_SYNC_AGE_MS = 3 * MS_PER_MINUTE;

function describeAccuracy({ syncedUtcMs }: TelescopeSync, utcMs: number, hasGyroscope: boolean): string {
  if (!hasGyroscope) return "This phone has no gyroscope, so it can be several degrees out.";
  const isRecent = syncedUtcMs !== null && utcMs - syncedUtcMs <= MAX_SYNC_AGE_MS;
  return isRecent
    ? "Good to about 1°. Use your widest eyepiece."
    : "The sensors may have drifted. Centre a bright star and re-sync.";
}

export function SyncControls({ sync }: SyncControlsProps): ReactElement {
  const { pose, telescopeSync } = usePointingStores();
  const { showNotice } = useNotices();
  const getSky = useSkyGetter();
  const utcMs = useSkyTime(MS_PER_MINUTE);
  const hasGyroscope = useStoreSelector(pose, (currentPose) => currentPose?.hasGyroscope ?? true);
  const references = useReferenceObjects();
  const nearbyStar = useSceneSample(
    useCallback(
      ({ context }: Scene) => findSyncReference(references ?? [], context.projection.horizonRegion.center)?.object,
      [references],
    ),
    UPDATE_INTERVAL_MS,
  );

  const undoAction = { label: "Undo", onPress: () => telescopeSync.setValue(sync) };

  function resyncOnStar(star: SkyObject): void {
    const attitude = pose.getValue()?.attitude;
    if (!attitude) return;
    const sky = getSky();
    const alignment = resyncTelescope(sync.alignment, {
      attitude,
      direction: observeTarget(star.target, sky).direction,
    });
    if (!alignment) return showNotice(`Centre ${star.name} in the eyepiece first. If it is centred, realign.`);
    telescopeSync.setValue({ alignment, syncedUtcMs: sky.utcMs });
    showNotice(`Synced on ${star.name}`, undoAction);
  }

  function clearAlignment(): void {
    telescopeSync.setValue(null);
    showNotice("Alignment cleared", undoAction);
  }

  return (
    <>
      <AppText variant="caption">{describeAccuracy(sync, utcMs, hasGyroscope)}</AppText>
      <View style={styles.buttons}>
        {nearbyStar && (
          <Button
            label={`Re-sync on ${nearbyStar.name}`}
            onPress={() => resyncOnStar(nearbyStar)}
            style={styles.resync}
          />
        )}
        <Button variant="text" label="Realign" onPress={clearAlignment} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", justifyContent: "flex-end", gap: SPACING.xs },
  resync: { flex: 1 },
});
