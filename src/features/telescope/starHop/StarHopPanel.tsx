import { useEffect, useState, type ReactElement } from "react";

import { RoundButton } from "@/components/RoundButton";
import type { SkyObject } from "@/core/catalog/types";
import { isHopTarget } from "@/core/planning/starHops/planStarHop";
import { ObjectPickerSheet } from "@/features/search/ObjectPickerSheet";
import { useSelectedObject, useSkyViewStores } from "@/state/SkyViewProvider";

import { ToolPanel } from "../ToolPanel";
import { HopPlanner } from "./HopPlanner";
import { HopText } from "./HopText";

function getTargetPrompt(rejectedObject: SkyObject | null): string {
  if (!rejectedObject) return "Tap an object or search for one, and follow a route to it from a bright star.";
  if (rejectedObject.type === "sun") return "Never aim a finder or telescope at the Sun. Choose another object.";
  return `${rejectedObject.name} is too large to hop to. Choose an object in it.`;
}

/** The first suitable selection becomes the target. Later taps identify stars without changing the route. */
export function StarHopPanel(): ReactElement {
  const stores = useSkyViewStores();
  const selectedObject = useSelectedObject();
  const [target, setTarget] = useState<SkyObject | null>(null);
  const [isSearching, setIsSearching] = useState(false);
  if (!target && selectedObject && isHopTarget(selectedObject)) setTarget(selectedObject);

  // Opening the tool while it is open starts a hop to the new selection.
  useEffect(() => stores.activePanel.subscribe(() => setTarget(null)), [stores]);

  if (target) return <HopPlanner key={target.id} target={target} />;
  return (
    <>
      <ToolPanel
        label="Star hop"
        caption="Star hop"
        title="Choose a target"
        actions={
          <RoundButton
            label="Search for a target"
            icon="search-outline"
            variant="plain"
            onPress={() => setIsSearching(true)}
          />
        }
      >
        <HopText text={getTargetPrompt(selectedObject)} />
      </ToolPanel>
      {isSearching && (
        <ObjectPickerSheet
          title="Hop to"
          isSelectable={isHopTarget}
          onSelect={stores.selectedObject.setValue}
          onClose={() => setIsSearching(false)}
        />
      )}
    </>
  );
}
