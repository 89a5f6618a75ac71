import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppMark } from "@/components/AppMark";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Hint } from "@/components/Hint";
import { Pane } from "@/components/Pane";
import { SlideIn } from "@/components/SlideIn";
import { sessionRecord } from "@/core/records/session";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";
import { useAutoLocator } from "@/state/location/AutoLocationProvider";
import { useRecordField } from "@/state/records/useRecord";
import { useSelectedObject, useSkyViewStores } from "@/state/SkyViewProvider";
import { useStoreValue } from "@/state/store";
import { SPACING } from "@/theme/metrics";

import { AUTO_LOCATION_PROBLEMS } from "./autoLocationProblems";

/** Shown until a position is known. It shrinks to a hint while another feature needs the space. */
export function LocationPrompt(): ReactElement | null {
  const navigation = useNavigation();
  const location = useActiveLocation();
  const problem = AUTO_LOCATION_PROBLEMS[useStoreValue(useAutoLocator())];
  const stores = useSkyViewStores();
  const openSheet = useStoreValue(stores.openSheet);
  const activePanel = useStoreValue(stores.activePanel);
  const selectedObject = useSelectedObject();
  const isPointing = useRecordField(sessionRecord, "pointMode");
  if (location.source !== "none" || openSheet !== null) return null;

  const openLocations = (): void => navigation.navigate("Locations");

  if (problem === undefined) {
    return (
      <Hint
        icon="navigate-outline"
        message={`Finding you… For now, this is the sky over ${location.name}.`}
        action={{ label: "Pick a town", onPress: openLocations }}
      />
    );
  }
  if (activePanel || selectedObject || isPointing) {
    return <Hint message={`Sky over ${location.name}`} action={{ label: "Choose location", onPress: openLocations }} />;
  }
  return (
    <SlideIn>
      <Pane isLeading style={styles.card}>
        <View style={styles.header}>
          <AppMark size={44} />
          <View style={styles.heading}>
            <AppText variant="kicker">Welcome</AppText>
            <AppText variant="cardTitle" role="heading">
              Where are you tonight?
            </AppText>
          </View>
        </View>
        <AppText>
          {problem} This is the sky over {location.name}: pick your town to see your own.
        </AppText>
        <Button variant="primary" icon="location-outline" label="Choose location" onPress={openLocations} />
      </Pane>
    </SlideIn>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.betweenCards },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.betweenCards },
  heading: { flex: 1 },
});
