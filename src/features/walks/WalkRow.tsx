import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { PictureRow } from "@/components/PictureRow";
import { Tag } from "@/components/Tag";
import { describeAvailability } from "@/core/walks/describeTiming";
import type { WalkAvailability } from "@/core/walks/rankWalks";
import { useTimeFormat } from "@/state/clock/useSkyTime";
import { useSkyViewStores } from "@/state/SkyViewProvider";

import { WALK_THUMBNAILS } from "./walkThumbnails";

interface WalkRowProps {
  availability: WalkAvailability;
}

export function WalkRow({ availability }: WalkRowProps): ReactElement {
  const navigation = useNavigation();
  const { activePanel } = useSkyViewStores();
  const label = describeAvailability(availability, useTimeFormat());
  const { walk, timesTonight } = availability;

  function startWalk(): void {
    navigation.navigate("Sky");
    activePanel.setValue({ name: "walk", walkId: walk.id });
  }

  return (
    <PictureRow
      testID="walk"
      picture={WALK_THUMBNAILS[walk.id]}
      title={walk.title}
      caption={walk.summary}
      status={timesTonight.length > 0 ? <Tag label={label} icon="eye-outline" color="accent" /> : <Tag label={label} />}
      onPress={startWalk}
    />
  );
}
