import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { formatNumber } from "@/core/format/formatNumber";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

interface LogTabsProps<Name extends string> {
  /** A tab with a `totalCount` shows its progress towards that. `count` is undefined until it is known. */
  tabs: readonly { name: Name; count?: number; totalCount?: number }[];
  selectedName: Name;
  onSelect(name: Name): void;
}

export function LogTabs<Name extends string>({ tabs, selectedName, onSelect }: LogTabsProps<Name>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label="Log and progress" style={styles.tabs}>
      {tabs.map(({ name, count, totalCount = 0 }) => (
        <Touchable
          key={name}
          role="tab"
          aria-selected={name === selectedName}
          onPress={() => onSelect(name)}
          style={[styles.tab, name === selectedName && styles.selected]}
        >
          <AppText variant="label" color={name === selectedName ? "accentLight" : "textSecondary"}>
            {name}
          </AppText>
          <View style={styles.count}>
            <AppText variant="readout">{count === undefined ? "–" : formatNumber(count)}</AppText>
            {totalCount > 0 && <AppText variant="caption">of {totalCount}</AppText>}
          </View>
          {count !== undefined && totalCount > 0 && (
            <View style={styles.track}>
              <View style={[styles.fill, { flex: count / totalCount }]} />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabs: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tab: {
    flexGrow: 1,
    minWidth: 84,
    gap: 2,
    padding: 10,
    borderRadius: RADII.row,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  count: { flexDirection: "row", alignItems: "baseline", gap: SPACING.xs },
  track: { flexDirection: "row", height: 4, marginTop: SPACING.xs, borderRadius: 2, backgroundColor: colors.track },
  fill: { borderRadius: 2, backgroundColor: colors.accent },
}));
