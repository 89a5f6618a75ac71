import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ErrorText } from "@/components/ErrorText";
import { SegmentedControl } from "@/components/SegmentedControl";
import type { SkyObject } from "@/core/catalog/types";
import { getCompassWord } from "@/core/format/formatDirection";
import { formatNumber } from "@/core/format/formatNumber";
import type { PhonePose } from "@/core/pointing/heading";
import { formatReferenceName, type ReferenceObject } from "@/core/pointing/referenceObjects";
import { usePointingStores } from "@/state/pointing/PointingProvider";
import { useSelectedObject } from "@/state/SkyViewProvider";

interface SightingFormProps {
  /** Best first. */
  references: readonly ReferenceObject[];
  /** `subject` is the chosen object and where to find it, such as "Vega (west, 40° up)". */
  formatInstruction(subject: string): string;
  confirmLabel: string;
  /** Returns the message to show if the sighting is refused, or null. */
  onConfirm(object: SkyObject, pose: PhonePose): string | null;
  secondaryAction?: ReactNode;
}

const SUGGESTION_COUNT = 3;

/** Suggests bright objects to aim at, starting with the selected one if it is suitable, and takes the confirmation. */
export function SightingForm({
  references,
  formatInstruction,
  confirmLabel,
  onConfirm,
  secondaryAction,
}: SightingFormProps): ReactElement {
  const { pose } = usePointingStores();
  const selectedId = useSelectedObject()?.id;
  // Frozen, so that the chosen object cannot change while the user is looking at the sky instead of the screen.
  const [initialReferences] = useState(references);
  const [chosenId, setChosenId] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const suggestions = [
    ...initialReferences.filter(({ object }) => object.id === selectedId),
    ...initialReferences.filter(({ object }) => object.id !== selectedId),
  ].slice(0, SUGGESTION_COUNT);
  const chosen = suggestions.find(({ object }) => object.id === chosenId) ?? suggestions.at(0);
  if (!chosen) {
    return (
      <>
        <AppText>Nothing bright enough is well placed now. Try again when the sky is darker.</AppText>
        {secondaryAction}
      </>
    );
  }

  function chooseObject(objectId: string): void {
    setChosenId(objectId);
    setErrorMessage(null);
  }

  function confirmSighting(object: SkyObject): void {
    const currentPose = pose.getValue();
    if (currentPose) setErrorMessage(onConfirm(object, currentPose));
  }

  const subject = `${formatReferenceName(chosen.object)} (${getCompassWord(chosen.azDeg)}, ${formatNumber(chosen.altDeg)}°\u00A0up)`;
  return (
    <>
      <SegmentedControl
        label="Object to align on"
        options={suggestions.map(({ object }) => ({ value: object.id, label: object.name }))}
        value={chosen.object.id}
        onChange={chooseObject}
      />
      {errorMessage === null ? <AppText>{formatInstruction(subject)}</AppText> : <ErrorText message={errorMessage} />}
      <View style={styles.row}>
        {secondaryAction}
        <Button
          variant="primary"
          label={confirmLabel}
          onPress={() => confirmSighting(chosen.object)}
          style={styles.stretched}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  stretched: { flexGrow: 1 },
});
