import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import type { ContactRow } from "@/core/planning/events/eventTimes";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

interface ContactTableProps {
  rows: readonly ContactRow[];
}

export function ContactTable({ rows }: ContactTableProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.table}>
      {rows.map(({ label, time, altitude }) => (
        <View key={label} accessible style={styles.row}>
          <AppText variant="caption" color="textBody" style={styles.label}>
            {label}
          </AppText>
          <View style={styles.values}>
            <AppText variant="label" style={styles.time}>
              {time}
            </AppText>
            <AppText variant="caption" style={styles.altitude}>
              {altitude}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { gap: 5, padding: 10, borderRadius: RADII.field, backgroundColor: colors.inputFill },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  label: { flexGrow: 1 },
  values: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexShrink: 1,
    alignItems: "center",
    columnGap: SPACING.sm,
    marginLeft: "auto",
  },
  time: { fontVariant: ["tabular-nums"] },
  altitude: { minWidth: 44, textAlign: "right" },
}));
