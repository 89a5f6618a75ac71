import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import type { SkyObject } from "@/core/catalog/types";
import { isHopTarget } from "@/core/planning/starHops/planStarHop";
import { useSkyViewStores } from "@/state/SkyViewProvider";

import { useOpenTool } from "./useOpenTool";

interface StarHopButtonProps {
  object: SkyObject;
}

export function StarHopButton({ object }: StarHopButtonProps): ReactNode {
  const { selectedObject } = useSkyViewStores();
  const openTool = useOpenTool();

  function startHop(): void {
    // In this order, because Measure takes any selection that is made while it is open.
    openTool("starHop");
    selectedObject.setValue(object);
  }

  return isHopTarget(object) && <Button label="Star hop to it" icon="analytics-outline" onPress={startHop} />;
}
