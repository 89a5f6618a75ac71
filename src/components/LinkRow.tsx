import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useIsRowNarrow } from "@/hooks/useIsRowNarrow";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { IconBadge } from "./IconBadge";
import { getToggleProps } from "./toggleProps";
import { Touchable } from "./Touchable";

interface LinkRowProps {
  title: string;
  caption?: string;
  onPress(): void;
  icon?: IconName;
  /** Replaces the icon, for example with a thumbnail. */
  leading?: ReactNode;
  /** Shown under the caption, such as tags. It must hold no controls. */
  children?: ReactNode;
  /** Separate controls at the end of the row, or under it with large text. They replace the chevron. */
  actions?: ReactNode;
  /** Makes the row one of a set of choices; the selected one is tinted and ticked. */
  isSelected?: boolean;
  testID?: string;
}

export function LinkRow(props: LinkRowProps): ReactElement {
  const { title, caption, onPress, icon, leading, children, actions, isSelected, testID } = props;
  const styles = useStyles();
  const isNarrow = useIsRowNarrow();
  return (
    <View style={[styles.card, !isNarrow && styles.row, isSelected && styles.selected]} testID={testID}>
      <Touchable
        onPress={onPress}
        {...getToggleProps(isSelected)}
        style={[styles.link, !isNarrow && styles.besideActions]}
      >
        {!isNarrow && (leading ?? (icon && <IconBadge name={icon} />))}
        <View style={styles.text}>
          <AppText variant="rowTitle">{title}</AppText>
          {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
          {children}
        </View>
        {isSelected && <Icon name="checkmark" size={22} color="accentLight" />}
        {isSelected === undefined && !actions && <Icon name="chevron-forward" size={17} />}
      </Touchable>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: RADII.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  row: { flexDirection: "row" },
  selected: { backgroundColor: colors.accentFill, borderColor: colors.accent },
  besideActions: { flex: 1 },
  link: { minHeight: 60, flexDirection: "row", alignItems: "center", gap: 12, padding: 12 },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: "row", justifyContent: "flex-end", alignItems: "center", paddingRight: SPACING.xs },
}));
