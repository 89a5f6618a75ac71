import type { ReactElement } from "react";

import { Hint } from "@/components/Hint";
import type { SkyObject } from "@/core/catalog/types";
import { formatScreenDirection } from "@/core/format/formatDirection";
import { formatNumber } from "@/core/format/formatNumber";
import { getArrivalRadiusDeg } from "@/core/pointing/guide";
import { useCameraController } from "@/state/camera/CameraProvider";
import { useStoreSelector } from "@/state/store";

import { useArrival } from "./useArrival";
import { useBelowHorizonMessage } from "./useBelowHorizonMessage";
import { useGuidance } from "./useGuidance";

interface GuideHintProps {
  object: SkyObject;
}

export function GuideHint({ object }: GuideHintProps): ReactElement | null {
  const guidance = useGuidance(object);
  const belowHorizonMessage = useBelowHorizonMessage(object);
  const arrivalRadiusDeg = useStoreSelector(useCameraController(), ({ base }) =>
    getArrivalRadiusDeg(object, base.fovDeg),
  );
  const isArrived = useArrival(guidance?.separationDeg ?? Infinity, arrivalRadiusDeg);

  if (belowHorizonMessage !== null) return <Hint icon="eye-off-outline" message={belowHorizonMessage} testID="guide" />;
  if (!guidance) return null;
  if (isArrived) return <Hint icon="checkmark-circle-outline" message={`On target: ${object.name}`} testID="guide" />;
  const message = `${formatNumber(guidance.separationDeg)}° to go · ${formatScreenDirection(guidance.screenAngleDeg)}`;
  return <Hint icon="locate-outline" message={message} testID="guide" />;
}
