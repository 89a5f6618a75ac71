import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, type ReactElement } from "react";

import { Hint } from "@/components/Hint";
import { SlideIn } from "@/components/SlideIn";
import { loadWalk } from "@/core/walks/loadWalk";
import { getWalk } from "@/core/walks/walks";
import { useAsyncValue } from "@/hooks/useAsyncValue";
import { useCloseOnBack } from "@/hooks/useCloseOnBack";
import { useCatalog } from "@/state/catalog";
import { useSkyViewStores } from "@/state/SkyViewProvider";

import { WalkGuide } from "./WalkGuide";

interface WalkPanelProps {
  walkId: string;
}

export function WalkPanel({ walkId }: WalkPanelProps): ReactElement | null {
  const navigation = useNavigation();
  const catalog = useCatalog();
  const { activePanel } = useSkyViewStores();
  const walk = useAsyncValue(useCallback(() => loadWalk(catalog, getWalk(walkId)), [catalog, walkId]));
  const leaveWalk = useCallback(() => activePanel.setValue(null), [activePanel]);

  useCloseOnBack(leaveWalk);
  // Other screens must show the user's own time, not the walk's.
  useEffect(() => navigation.addListener("blur", leaveWalk), [navigation, leaveWalk]);

  if (walk.status === "failed") {
    return <Hint message="This walk could not be loaded" action={{ label: "Close", onPress: leaveWalk }} />;
  }
  if (!walk.value) return null;
  return (
    <SlideIn>
      <WalkGuide walk={walk.value} onLeave={leaveWalk} />
    </SlideIn>
  );
}
