import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { RoundButton } from "@/components/RoundButton";
import { Touchable } from "@/components/Touchable";
import type { SkyObject } from "@/core/catalog/types";
import { ObjectThumbnail } from "@/features/objects/ObjectThumbnail";
import { useOpenObjectDetail } from "@/navigation/useOpenObjectDetail";
import { useNotices } from "@/state/NoticeProvider";
import { useFavourites } from "@/state/useFavourites";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

interface TargetCardProps {
  object: SkyObject;
  caption: string;
  /** The footer. */
  children?: ReactNode;
  testID: string;
}

export function TargetCard({ object, caption, children, testID }: TargetCardProps): ReactElement {
  const styles = useStyles();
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
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADII.glass, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.fill },
  header: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.xs },
  link: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, padding: 10, paddingRight: 0 },
  text: { flex: 1, gap: 2 },
}));
