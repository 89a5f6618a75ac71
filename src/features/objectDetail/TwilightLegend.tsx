import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { SPACING } from "@/theme/metrics";
import type { ColorName } from "@/theme/palettes";
import { useTheme } from "@/theme/theme";

const ENTRIES: { label: string; color: ColorName }[] = [
  { label: "Day", color: "daylight" },
  { label: "Twilight", color: "nauticalTwilight" },
  { label: "Night", color: "darkness" },
];

export function TwilightLegend(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {ENTRIES.map(({ label, color }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: colors[color], borderColor: colors.track }]} />
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: SPACING.md },
  entry: { flexDirection: "row", alignItems: "center", gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: 3, borderWidth: 1 },
});
