import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { observeTarget } from "@/core/astro/observation";
import type { SkyObject } from "@/core/catalog/types";
import type { PhonePose } from "@/core/pointing/heading";
import { alignTelescope, type AlignmentFailure, type Sighting } from "@/core/pointing/telescopeAlignment";
import { listFirstReferences, listSecondReferences } from "@/core/pointing/telescopeReferences";
import { useSkyGetter } from "@/state/clock/useSkyTime";
import { usePointingStores } from "@/state/pointing/PointingProvider";

import { SightingForm } from "../SightingForm";
import { useReferenceObjects } from "../useReferenceObjects";

interface TwoStarAlignmentProps {
  firstSighting: Sighting | null;
  onFirstSighting(sighting: Sighting | null): void;
}

const FAILURE_MESSAGES: Record<AlignmentFailure, string> = {
  tooClose: "The two stars are too close together. Pick one further away.",
  mismatch: "The two sightings do not fit. Check that this is the right star and that the phone has not slipped.",
  ambiguous: "This pair cannot fix the direction. Pick a star much higher or lower than the first.",
};

export function TwoStarAlignment({ firstSighting, onFirstSighting }: TwoStarAlignmentProps): ReactElement | null {
  const { telescopeSync } = usePointingStores();
  const getSky = useSkyGetter();
  const references = useReferenceObjects();
  if (!references) return null;

  function confirmSighting(object: SkyObject, { attitude }: PhonePose): string | null {
    const sky = getSky();
    const sighting = { attitude, direction: observeTarget(object.target, sky).direction };
    if (!firstSighting) {
      onFirstSighting(sighting);
      return null;
    }
    const result = alignTelescope(firstSighting, sighting);
    if (result.status !== "aligned") return FAILURE_MESSAGES[result.status];
    telescopeSync.setValue({ alignment: result.alignment, syncedUtcMs: sky.utcMs });
    onFirstSighting(null);
    return null;
  }

  if (!firstSighting) {
    return (
      <SightingForm
        key="first"
        references={listFirstReferences(references)}
        formatInstruction={(subject) =>
          `Fix the phone firmly to the tube, at any angle. Centre ${subject} in the eyepiece.`
        }
        confirmLabel="It’s centred"
        onConfirm={confirmSighting}
      />
    );
  }
  return (
    <SightingForm
      key="second"
      references={listSecondReferences(references, firstSighting.direction)}
      formatInstruction={(subject) => `Now centre ${subject} in the eyepiece.`}
      confirmLabel="It’s centred"
      onConfirm={confirmSighting}
      secondaryAction={<Button label="Start again" onPress={() => onFirstSighting(null)} />}
    />
  );
}
