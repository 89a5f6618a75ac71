import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { SectionHeading } from "./SectionHeading";

interface GroupProps {
  title?: string;
  /** Each direct child is a row. */
  children: ReactNode;
}

/** Rows in a rounded card, with a divider between each pair. */
export function Group({ title, children }: GroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionHeading title={title} />}
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={isValidElement(row) ? row.key : index} style={index > 0 && styles.dividedRow}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: 10 },
  card: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.group,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.fill,
  },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
