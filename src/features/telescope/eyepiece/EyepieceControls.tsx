import { useState, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { ErrorText } from "@/components/ErrorText";
import { RoundButton } from "@/components/RoundButton";
import { wrapDegrees } from "@/core/math/scalar";
import { equipmentChoiceRecord, equipmentRecord, type Equipment } from "@/core/records/equipment";
import { formatField, getViewName, IMAGE_TYPE_LABELS } from "@/core/telescope/equipmentWording";
import { listEyepieces, type OpticalField } from "@/core/telescope/opticalSetup";
import { CompactLogButton } from "@/features/log/CompactLogButton";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useRecord, useRecordPatch } from "@/state/records/useRecord";
import { useSelectedObject } from "@/state/SkyViewProvider";

import { ToolPanel } from "../ToolPanel";
import { useEyepieceView } from "./useEyepieceView";
import { useEyepieceWarning } from "./useEyepieceWarning";

interface EyepieceControlsProps {
  field: OpticalField;
  /** The eyepiece, binoculars or camera that gives `field`. */
  item: Equipment;
}

/** The angle of a focuser, diagonal or camera rotates the image, so the user can rotate the map to match. */
const ROTATION_STEP_DEG = 30;
/** In a narrower window the buttons would cut off even a short name. */
const MIN_WINDOW_WIDTH_FOR_NAME = 360;

export function EyepieceControls({ field, item }: EyepieceControlsProps): ReactElement {
  const [equipment] = useRecord(equipmentRecord);
  const patchChoice = useRecordPatch(equipmentChoiceRecord);
  const [extraRollDeg, setExtraRollDeg] = useState(0);
  const selectedObject = useSelectedObject();
  const warning = useEyepieceWarning(selectedObject);
  const hasRoomForName = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_NAME;
  const eyepieces = listEyepieces(equipment);
  const orientation = extraRollDeg === 0 ? IMAGE_TYPE_LABELS[field.imageType] : `Rotated ${extraRollDeg}°`;
  useEyepieceView(field, extraRollDeg);
  useAnnouncement(`${getViewName(field)}, ${formatField(field)}, ${orientation}`);

  function selectNextEyepiece(): void {
    const nextIndex = (eyepieces.findIndex(({ id }) => id === item.id) + 1) % eyepieces.length;
    patchChoice({ attachmentId: eyepieces[nextIndex].id });
  }

  return (
    <ToolPanel
      label={getViewName(field)}
      caption={hasRoomForName ? `${orientation} · ${item.name}` : orientation}
      title={formatField(field)}
      actions={
        <>
          {selectedObject && <CompactLogButton key={selectedObject.id} object={selectedObject} />}
          {item.kind === "eyepiece" && eyepieces.length > 1 && (
            <RoundButton label="Next eyepiece" icon="aperture-outline" variant="plain" onPress={selectNextEyepiece} />
          )}
          <RoundButton
            label="Rotate view"
            icon="sync-outline"
            variant="plain"
            onPress={() => setExtraRollDeg(wrapDegrees(extraRollDeg + ROTATION_STEP_DEG))}
          />
        </>
      }
    >
      {warning !== null && <ErrorText message={warning} />}
    </ToolPanel>
  );
}
