import { useEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { hasFinePointer } from "@/components/hasFinePointer";
import { Hint } from "@/components/Hint";
import type { IconName } from "@/components/Icon";
import { SlideIn } from "@/components/SlideIn";
import { hintsRecord, type HintId } from "@/core/records/hints";
import { sessionRecord } from "@/core/records/session";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";
import { useIsRecordLoading, useRecord, useRecordField, useRecordPatch } from "@/state/records/useRecord";
import { useSelectedObject } from "@/state/SkyViewProvider";
import { useTheme } from "@/theme/theme";

import { useOnViewGestureEnd } from "./useOnViewGestureEnd";

interface HintContent {
  id: HintId;
  icon: IconName;
  message: string;
}

/** In the order shown. */
const TOUCH_HINTS: readonly HintContent[] = [
  { id: "moveView", icon: "move-outline", message: "Drag to look around, pinch to zoom" },
  { id: "selectObject", icon: "sparkles-outline", message: "Tap any star to see what it is" },
  { id: "pointToSky", icon: "compass-outline", message: "Tap Point-to-sky, then hold your phone up to the stars" },
  { id: "nightMode", icon: "moon-outline", message: "Out in the dark? Night mode protects your night vision" },
];

const MOUSE_HINTS: readonly HintContent[] = [
  { id: "moveView", icon: "move-outline", message: "Drag to look around, scroll to zoom" },
  { id: "selectObject", icon: "sparkles-outline", message: "Click any star to see what it is" },
];

/** Records the hint `id` as completed once `isDone` is true, whether or not it has been shown. */
function useHintCompletion(id: HintId, isDone: boolean): void {
  const isLoading = useIsRecordLoading(hintsRecord);
  const isCompleted = useRecordField(hintsRecord, id);
  const patchHints = useRecordPatch(hintsRecord);
  useEffect(() => {
    if (isDone && !isLoading && !isCompleted) patchHints({ [id]: true });
  }, [id, isDone, isLoading, isCompleted, patchHints]);
}

/** Shows the first hint that the user has neither followed nor dismissed. */
export function FirstRunHint(): ReactElement | null {
  const [completedHints] = useRecord(hintsRecord);
  const patchHints = useRecordPatch(hintsRecord);
  const isLoading = useIsRecordLoading(hintsRecord);
  const hasSelection = useSelectedObject() !== null;
  const isPointing = useRecordField(sessionRecord, "pointMode");
  const locationSource = useActiveLocation().source;

  // Without a location the prompt for one is showing, and a link opens a view that somebody else chose.
  const isOwnSky = locationSource === "auto" || locationSource === "saved";

  useOnViewGestureEnd(isOwnSky && !completedHints.moveView, () => patchHints({ moveView: true }));
  useHintCompletion("selectObject", isOwnSky && hasSelection);
  useHintCompletion("pointToSky", isPointing);
  useHintCompletion("nightMode", useTheme().isNight);

  const hint = (hasFinePointer() ? MOUSE_HINTS : TOUCH_HINTS).find(({ id }) => !completedHints[id]);
  if (!hint || isLoading || !isOwnSky || hasSelection || isPointing) return null;
  return (
    <SlideIn key={hint.id} style={styles.container}>
      <Hint
        testID="first-run-hint"
        icon={hint.icon}
        message={hint.message}
        action={{ label: "Got it", onPress: () => patchHints({ [hint.id]: true }) }}
      />
    </SlideIn>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: "box-none" },
});
