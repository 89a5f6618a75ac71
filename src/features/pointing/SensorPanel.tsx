import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Pane } from "@/components/Pane";
import { RoundButton } from "@/components/RoundButton";
import { SlideIn } from "@/components/SlideIn";
import { useScrollProps } from "@/components/useScrollProps";
import { useCloseOnBack } from "@/hooks/useCloseOnBack";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";
import { useRealSky } from "@/state/location/useRealSky";
import { SPACING } from "@/theme/metrics";

interface SensorPanelProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** With large text the content scrolls instead of covering the whole sky. */
const MAX_CONTENT_HEIGHT_FRACTION = 0.5;

/** The frame of Align and Push-to. It withholds its content until the sky shown is the real one. */
export function SensorPanel({ title, onClose, children }: SensorPanelProps): ReactElement {
  const { isLive, isRemote, returnToRealSky } = useRealSky();
  const hasLocation = useActiveLocation().source !== "none";
  const isRealSky = isLive && !isRemote;
  const maxHeight = useWindowDimensions().height * MAX_CONTENT_HEIGHT_FRACTION;
  const scrollProps = useScrollProps();
  useCloseOnBack(onClose);
  return (
    <SlideIn>
      <Pane isLeading role="region" aria-label={title} style={styles.pane}>
        <View style={styles.header}>
          <AppText variant="kicker" role="heading" aria-level={2} style={styles.title}>
            {title}
          </AppText>
          <RoundButton label="Close" icon="close" variant="plain" onPress={onClose} />
        </View>
        <ScrollView {...scrollProps} style={{ maxHeight }} contentContainerStyle={styles.content}>
          {hasLocation && isRealSky && children}
          {!hasLocation && <AppText>Choose your location first.</AppText>}
          {hasLocation && !isRealSky && (
            <>
              <AppText>This needs the sky as it is over you now, but the map shows another time or place.</AppText>
              <Button variant="primary" label="Show here and now" onPress={returnToRealSky} />
            </>
          )}
        </ScrollView>
      </Pane>
    </SlideIn>
  );
}

const styles = StyleSheet.create({
  pane: { paddingTop: 0 },
  content: { gap: SPACING.sm },
  header: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.sm },
  title: { flex: 1 },
});
