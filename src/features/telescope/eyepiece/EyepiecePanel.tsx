import { useEffect, type ReactNode } from "react";

import { sessionRecord } from "@/core/records/session";
import { useOpticalSetup } from "@/state/equipment/useOpticalSetup";
import { useRecordField } from "@/state/records/useRecord";
import { useSkyViewStores } from "@/state/SkyViewProvider";

import { EyepieceControls } from "./EyepieceControls";

/** Closes itself when its equipment is deleted, or when Point-to-sky takes the view over. */
export function EyepiecePanel(): ReactNode {
  const { activePanel } = useSkyViewStores();
  const setup = useOpticalSetup();
  const isPointing = useRecordField(sessionRecord, "pointMode");
  const shouldClose = isPointing || !setup?.field;

  useEffect(() => {
    if (shouldClose) activePanel.setValue(null);
  }, [activePanel, shouldClose]);

  return setup?.field && <EyepieceControls field={setup.field} item={setup.attachment ?? setup.instrument} />;
}
