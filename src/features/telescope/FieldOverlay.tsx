import { useMemo, type ReactNode } from "react";

import { Hint } from "@/components/Hint";
import { formatField, getViewName } from "@/core/telescope/equipmentWording";
import { createFieldLayer } from "@/core/telescope/fieldLayers";
import { useOpticalSetup } from "@/state/equipment/useOpticalSetup";
import { useSkyOverlay } from "@/state/SkyViewProvider";

import { useOpenTool } from "./useOpenTool";

interface FieldOverlayProps {
  hasShortcut: boolean;
}

/** Outlines the field of the equipment in use, with an optional shortcut to its eyepiece view. */
export function FieldOverlay({ hasShortcut }: FieldOverlayProps): ReactNode {
  const field = useOpticalSetup()?.field;
  const openTool = useOpenTool();
  useSkyOverlay(useMemo(() => (field ? createFieldLayer(field) : null), [field]));
  if (!field || !hasShortcut) return null;
  return (
    <Hint message={formatField(field)} action={{ label: getViewName(field), onPress: () => openTool("eyepiece") }} />
  );
}
