import { useCallback, useMemo, useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Hint } from "@/components/Hint";
import { Icon } from "@/components/Icon";
import { SectionHeading } from "@/components/SectionHeading";
import { Spinner } from "@/components/Spinner";
import { Touchable } from "@/components/Touchable";
import { MS_PER_DAY } from "@/core/time/units";
import { loadWalk } from "@/core/walks/loadWalk";
import { rankWalks } from "@/core/walks/rankWalks";
import { WALKS } from "@/core/walks/walks";
import { useAsyncValue } from "@/hooks/useAsyncValue";
import { useCatalog } from "@/state/catalog";
import { useSkyTime } from "@/state/clock/useSkyTime";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";
import { MIN_TARGET_SIZE, SPACING } from "@/theme/metrics";

import { WalkRow } from "./WalkRow";

const ROW_GAP = 10;
const TYPICAL_ROW_HEIGHT = 86;
/** The height that the preview leaves for the bars, the headings and the first video tours. */
const RESERVED_WINDOW_HEIGHT = 520;
const MIN_PREVIEW_COUNT = 2;

/** The "Guided walks" section of Tours: the best walks for tonight, which expands to all of them. */
export function WalkList(): ReactElement {
  const catalog = useCatalog();
  const { site } = useActiveLocation();
  // Updated at each visit and rarely otherwise, so that playing time does not move the rows under a finger.
  const utcMs = useSkyTime(MS_PER_DAY);
  const [isExpanded, setIsExpanded] = useState(false);
  const previewHeight = useWindowDimensions().height - RESERVED_WINDOW_HEIGHT;
  const previewCount = Math.max(MIN_PREVIEW_COUNT, Math.round(previewHeight / (TYPICAL_ROW_HEIGHT + ROW_GAP)));
  const walks = useAsyncValue(useCallback(() => Promise.all(WALKS.map((walk) => loadWalk(catalog, walk))), [catalog]));
  const ranking = useMemo(() => walks.value && rankWalks(walks.value, site, utcMs), [walks.value, site, utcMs]);

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <SectionHeading title="Guided walks" />
        <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
          <AppText variant="label" color="accent">
            {isExpanded ? "Show fewer" : `Show all ${WALKS.length}`}
          </AppText>
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={15} />
        </Touchable>
      </View>
      {walks.status === "loading" && (
        <Spinner
          label="Finding tonight’s walks"
          style={[styles.spinner, { height: previewCount * (TYPICAL_ROW_HEIGHT + ROW_GAP) - ROW_GAP }]}
        />
      )}
      {walks.status === "failed" && (
        <Hint message="The walks could not be loaded" action={{ label: "Retry", onPress: walks.retry }} />
      )}
      {ranking?.slice(0, isExpanded ? undefined : previewCount).map((availability) => (
        <WalkRow key={availability.walk.id} availability={availability} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: ROW_GAP },
  // The negative margin gives back the height that the toggle's touch area adds to the heading.
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginVertical: -SPACING.betweenCards,
  },
  toggle: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  spinner: { justifyContent: "center" },
});
