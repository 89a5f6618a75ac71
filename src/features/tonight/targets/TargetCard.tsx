import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { RoundButton } from "@/components/RoundButton";
import { Touchable } from "@/components/Touchable";
import type { SkyObject } from "@/core/catalog/types";
import { describeDirection } from "@/core/planning/night/nightWording";
import type { BestView } from "@/core/planning/targets/types";
import { formatClockTime } from "@/core/time/formatTime";
import { ObjectThumbnail } from "@/features/objects/ObjectThumbnail";
import { useOpenObjectDetail } from "@/features/objects/useOpenObjectDetail";
import { useShowInSky } from "@/navigation/useShowInSky";
import { useTimeFormat } from "@/state/clock/useSkyTime";
import { useNotices } from "@/state/NoticeProvider";
import { useFavourites } from "@/state/useFavourites";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

interface TargetCardProps {
  object: SkyObject;
  caption: string;
  /** Omitted for an object that cannot be observed. */
  view?: BestView;
  testID: string;
}

export const TargetCard = memo(function TargetCard({ object, caption, view, testID }: TargetCardProps): ReactElement {
  const styles = useStyles();
  const timeFormat = useTimeFormat();
  const showInSky = useShowInSky();
  const openObjectDetail = useOpenObjectDetail();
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
        <Touchable accessibilityHint="Opens its page" onPress={() => openObjectDetail(object.id)} style={styles.link}>
          <ObjectThumbnail object={object} size={56} />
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
      {view && (
        <Touchable
          aria-label={`Show ${object.name} in sky at ${formatClockTime(view.utcMs, timeFormat)}, ${describeDirection(view)}`}
          onPress={() => showInSky({ object, utcMs: view.utcMs })}
          style={styles.footer}
        >
          <AppText variant="caption" color="textBody" style={styles.text}>
            <AppText variant="label" color="accent">
              Best {formatClockTime(view.utcMs, timeFormat)}
            </AppText>
            {` · ${describeDirection(view)}`}
          </AppText>
          <Icon name="locate-outline" size={19} />
        </Touchable>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADII.glass, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.fill },
  header: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.xs },
  link: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, padding: 10, paddingRight: 0 },
  text: { flex: 1, gap: 2 },
  footer: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: SPACING.md,
    paddingRight: 16,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
