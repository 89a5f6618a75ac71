import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { RoundButton } from "@/components/RoundButton";
import { Touchable } from "@/components/Touchable";
import type { SkyObject } from "@/core/catalog/types";
import type { ObservingSession } from "@/core/planning/targets/evaluateTargets";
import type { BestView } from "@/core/planning/targets/types";
import { ObjectThumbnail } from "@/features/objects/ObjectThumbnail";
import { useIsRowNarrow } from "@/hooks/useIsRowNarrow";
import { useNotices } from "@/state/NoticeProvider";
import { useFavourites } from "@/state/useFavourites";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { BestViewButton } from "./BestViewButton";
import { useOpenTarget } from "./useOpenTarget";

interface TargetCardProps {
  object: SkyObject;
  caption: string;
  session: ObservingSession;
  /** Undefined when the object cannot be observed during `session`. */
  view?: BestView;
  testID: string;
}

export const TargetCard = memo(function TargetCard({
  object,
  caption,
  session,
  view,
  testID,
}: TargetCardProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsRowNarrow();
  const openTarget = useOpenTarget(session.night);
  const { showNotice } = useNotices();
  const { isFavourite, setFavourite } = useFavourites();
  const isPlanned = isFavourite(object.id);

  function togglePlanned(): void {
    setFavourite(object.id, !isPlanned);
    if (!isPlanned) return;
    showNotice(`${object.name} removed from favourites`, {
      label: "Undo",
      onPress: () => setFavourite(object.id, true),
    });
  }

  return (
    <View style={styles.card} testID={testID}>
      <View style={styles.header}>
        <Touchable
          accessibilityHint="Opens its page"
          onPress={() => openTarget(object.id, view?.utcMs)}
          style={styles.link}
        >
          {!isNarrow && <ObjectThumbnail object={object} size={56} />}
          <View style={styles.text}>
            <AppText variant="rowTitle">{object.name}</AppText>
            <AppText variant="caption">{caption}</AppText>
          </View>
        </Touchable>
        <RoundButton
          label={isPlanned ? `Remove ${object.name} from plan` : `Add ${object.name} to plan`}
          icon={isPlanned ? "heart" : "heart-outline"}
          variant="plain"
          onPress={togglePlanned}
        />
      </View>
      {view && <BestViewButton object={object} view={view} session={session} />}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADII.glass, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.fill },
  header: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.xs },
  link: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, padding: 10, paddingRight: 0 },
  text: { flex: 1, gap: 2 },
}));
