import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RoundButton } from "@/components/RoundButton";
import type { Sky } from "@/core/astro/types";
import type { Finder } from "@/core/planning/starHops/finders";
import { describeHopStep } from "@/core/planning/starHops/hopWording";
import type { HopRoute } from "@/core/planning/starHops/planStarHop";
import { getViewName } from "@/core/telescope/equipmentWording";
import { useCatalog } from "@/state/catalog";
import { useOpticalSetup } from "@/state/equipment/useOpticalSetup";
import { useSkyViewStores } from "@/state/SkyViewProvider";

import { ToolPanel } from "../ToolPanel";
import { useOpenTool } from "../useOpenTool";
import { FinderButton } from "./FinderButton";
import { HopText } from "./HopText";
import { useHopView } from "./useHopView";

interface HopGuideProps {
  route: HopRoute;
  finder: Finder;
  sky: Sky;
}

/** Steps through `route`. It ends in the eyepiece view when the user has the equipment for one. */
export function HopGuide({ route, finder, sky }: HopGuideProps): ReactElement {
  const { constellations } = useCatalog();
  const { activePanel, selectedObject } = useSkyViewStores();
  const field = useOpticalSetup()?.field;
  const openTool = useOpenTool();
  const [stepIndex, setStepIndex] = useState(0);
  const lastIndex = route.length - 1;
  useHopView(route, stepIndex, finder);

  function finishHop(): void {
    selectedObject.setValue(route[lastIndex]);
    if (field) openTool("eyepiece");
    else activePanel.setValue(null);
  }

  return (
    <ToolPanel
      label="Star hop"
      caption={lastIndex === 0 ? "Star hop" : `Star hop · step ${stepIndex + 1} of ${route.length}`}
      title={route[lastIndex].name}
      actions={
        stepIndex === 0 ? (
          <FinderButton />
        ) : (
          <RoundButton
            label="Previous step"
            icon="chevron-back"
            variant="plain"
            onPress={() => setStepIndex(stepIndex - 1)}
          />
        )
      }
    >
      <View style={styles.row}>
        <View style={styles.directions}>
          <HopText text={describeHopStep(route, stepIndex, { sky, finder, constellations })} />
        </View>
        {stepIndex < lastIndex ? (
          <RoundButton label="Next step" icon="chevron-forward" onPress={() => setStepIndex(stepIndex + 1)} />
        ) : (
          <RoundButton
            label={field ? getViewName(field) : "Finish"}
            icon={field ? "eye-outline" : "checkmark"}
            onPress={finishHop}
          />
        )}
      </View>
    </ToolPanel>
  );
}

const styles = StyleSheet.create({
  // The button stays under the thumb, whatever the length of the text.
  row: { flexDirection: "row", alignItems: "flex-end", gap: 6 },
  directions: { flex: 1, alignSelf: "center" },
});
