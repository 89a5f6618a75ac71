import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { observeTarget } from "@/core/astro/observation";
import type { SkyObject } from "@/core/catalog/types";
import { alignCompass, listCompassReferences } from "@/core/pointing/compassAlignment";
import { getViewOrientation, type PhonePose } from "@/core/pointing/heading";
import { formatReferenceName } from "@/core/pointing/referenceObjects";
import { useSkyGetter } from "@/state/clock/useSkyTime";
import { usePointingStores } from "@/state/pointing/PointingProvider";
import { useGeomagneticField } from "@/state/pointing/useGeomagneticField";
import { useStoreValue } from "@/state/store";

import { SightingForm } from "./SightingForm";
import { useReferenceObjects } from "./useReferenceObjects";

interface AlignFormProps {
  onDone(): void;
}

const FAILURE_MESSAGES = {
  tooHigh: "The phone is aimed well above it. Lower the phone, or pick another object.",
  tooLow: "The phone is aimed well below it. Raise the phone, or pick another object.",
};

export function AlignForm({ onDone }: AlignFormProps): ReactElement | null {
  const { compassAlignment } = usePointingStores();
  const isAligned = useStoreValue(compassAlignment) !== null;
  const { declinationDeg } = useGeomagneticField();
  const getSky = useSkyGetter();
  const references = useReferenceObjects();
  if (!references) return null;

  function confirmSighting(object: SkyObject, pose: PhonePose): string | null {
    const result = alignCompass(getViewOrientation(pose, declinationDeg), observeTarget(object.target, getSky()));
    if (result.status !== "aligned") return FAILURE_MESSAGES[result.status];
    compassAlignment.setValue({ objectName: formatReferenceName(object), correctionDeg: result.correctionDeg });
    onDone();
    return null;
  }

  function clearAlignment(): void {
    compassAlignment.setValue(null);
    onDone();
  }

  return (
    <SightingForm
      references={listCompassReferences(references)}
      formatInstruction={(subject) => `Ignore the map and aim the phone at ${subject} in the real sky.`}
      confirmLabel="Confirm"
      onConfirm={confirmSighting}
      secondaryAction={isAligned && <Button label="Clear" onPress={clearAlignment} />}
    />
  );
}
