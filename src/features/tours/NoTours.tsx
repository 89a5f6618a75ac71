import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { IconBadge } from "@/components/IconBadge";
import { Pane } from "@/components/Pane";
import { Spinner } from "@/components/Spinner";
import { useIsRowNarrow } from "@/hooks/useIsRowNarrow";
import { useTourLibrary } from "@/state/tours/ToursProvider";
import type { TourList } from "@/state/tours/useTours";
import { SPACING } from "@/theme/metrics";

interface NoToursProps {
  status: TourList["status"];
}

const CONTENT_BY_STATUS = {
  failed: {
    icon: "cloud-offline-outline",
    title: "Tours unavailable offline",
    message: "Videos need the internet. The guided walks above work anywhere.",
  },
  loaded: {
    icon: "film-outline",
    title: "No video tours yet",
    message: "New ones will appear here. Until then, take a guided walk.",
  },
} as const;

/** Takes the place of an empty list of video tours. */
export function NoTours({ status }: NoToursProps): ReactElement {
  const { refreshManifest } = useTourLibrary();
  const isNarrow = useIsRowNarrow();
  if (status === "loading") return <Spinner label="Looking for video tours" />;
  const { icon, title, message } = CONTENT_BY_STATUS[status];
  return (
    <Pane style={styles.pane}>
      <View style={styles.summary}>
        {!isNarrow && <IconBadge name={icon} size={44} />}
        <View style={styles.text}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="caption">{message}</AppText>
        </View>
      </View>
      {status === "failed" && <Button label="Retry" icon="refresh-outline" onPress={refreshManifest} />}
    </Pane>
  );
}

const styles = StyleSheet.create({
  pane: { gap: SPACING.md },
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
