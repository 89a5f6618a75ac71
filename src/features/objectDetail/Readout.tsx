import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";

interface ReadoutProps {
  label: string;
  value: string;
  /** A second line, such as the day of a time. */
  detail?: string;
  /** Sets `value` smaller than a number would be. */
  isPhrase?: boolean;
  /** Identifies the value and its detail. */
  testID: string;
}

/** With larger text the values no longer fit side by side. */
const MAX_COLUMN_FONT_SCALE = 1.25;

/** A labelled value in a wrapping row of equal columns. */
export function Readout({ label, value, detail, isPhrase, testID }: ReadoutProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View accessible style={fontScale > MAX_COLUMN_FONT_SCALE ? styles.fullRow : styles.column}>
      <AppText variant="caption">{label}</AppText>
      <View testID={testID}>
        <AppText variant={isPhrase ? "rowTitle" : "readout"} style={isPhrase ? styles.phrase : styles.number}>
          {value}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="accent">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  fullRow: { width: "100%" },
  phrase: { lineHeight: 24 },
  // Three 12-hour times must fit across the narrowest phone.
  number: { fontSize: 17 },
});
