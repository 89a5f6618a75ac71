import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Pane } from "@/components/Pane";
import { RoundButton } from "@/components/RoundButton";
import { SlideIn } from "@/components/SlideIn";
import { Touchable } from "@/components/Touchable";
import type { SkyObject } from "@/core/catalog/types";
import { getCloseUpFovDeg } from "@/core/facts/closeUp";
import { formatObjectSummary } from "@/core/facts/objectSummary";
import { describeSkyPosition } from "@/core/facts/passWording";
import { MS_PER_MINUTE } from "@/core/time/units";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useDismissKey } from "@/hooks/useDismissKey";
import { useOpenObjectDetail } from "@/navigation/useOpenObjectDetail";
import { useSky, useTimeFormat } from "@/state/clock/useSkyTime";
import { useTrack } from "@/state/location/useTrack";
import { useSkyViewStores } from "@/state/SkyViewProvider";

import { CloseUpButton } from "./CloseUpButton";
import { ObjectThumbnail } from "./ObjectThumbnail";

interface SelectionCardProps {
  object: SkyObject;
}

const BUTTON_COLUMN_WIDTH = 62;
const THUMBNAIL_SIZE = 56;
/** In a narrower window the text needs the room. */
const THUMBNAIL_MIN_WINDOW_WIDTH = 350;

/** The label card of the selected object. */
export function SelectionCard({ object }: SelectionCardProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const sky = useSky(MS_PER_MINUTE);
  const track = useTrack(object.target);
  const timeFormat = useTimeFormat();
  const openObjectDetail = useOpenObjectDetail();
  const { selectedObject } = useSkyViewStores();
  const clearSelection = (): void => selectedObject.setValue(null);
  useDismissKey(clearSelection, useIsFocused());
  useAnnouncement(`${object.name} selected`);

  return (
    <SlideIn>
      <Pane isLeading style={styles.card} testID="selection">
        <Touchable
          accessibilityHint="Opens its details"
          onPress={() => openObjectDetail(object.id)}
          style={styles.link}
        >
          {width / fontScale >= THUMBNAIL_MIN_WINDOW_WIDTH && <ObjectThumbnail object={object} size={THUMBNAIL_SIZE} />}
          <View style={styles.text}>
            <View style={styles.nameRow}>
              <AppText variant="cardTitle" color="accent" numberOfLines={2} style={styles.name}>
                {object.name}
              </AppText>
              <Icon name="chevron-forward" size={16} />
            </View>
            <AppText variant="caption" color="textPrimary">
              {formatObjectSummary(object, sky)}
            </AppText>
            <AppText variant="caption">{describeSkyPosition(track, sky, timeFormat)}</AppText>
            {object.type === "sun" && (
              <AppText variant="caption" color="danger">
                Never look at it directly
              </AppText>
            )}
          </View>
        </Touchable>
        <View style={styles.buttons}>
          <RoundButton label="Close" icon="close" variant="plain" onPress={clearSelection} />
          <CloseUpButton object={object} closeUpFovDeg={getCloseUpFovDeg(object, sky)} />
        </View>
      </Pane>
    </SlideIn>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 92, flexDirection: "row", padding: 0 },
  link: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingLeft: 14,
    paddingRight: BUTTON_COLUMN_WIDTH,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 1 },
  nameRow: { flexDirection: "row", alignItems: "center", gap: 2 },
  name: { flexShrink: 1 },
  buttons: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    width: BUTTON_COLUMN_WIDTH,
    alignItems: "center",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
});
