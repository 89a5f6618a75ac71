import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsRowNarrow } from "@/hooks/useIsRowNarrow";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles, useTheme } from "@/theme/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Thumbnail } from "./Thumbnail";
import { Touchable } from "./Touchable";

interface PictureRowProps {
  picture: string | number;
  title: string;
  caption: string;
  onPress(): void;
  /** Shown under the caption. It must hold no controls. */
  status?: ReactNode;
  /** A separate control that replaces the chevron. */
  action?: ReactNode;
  testID: string;
}

const FADE_START = { x: 0, y: 0.5 };
const FADE_END = { x: 1, y: 0.5 };

/** A row whose picture bleeds to its edges and fades into the card. */
export function PictureRow({
  picture,
  title,
  caption,
  onPress,
  status,
  action,
  testID,
}: PictureRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isNarrow = useIsRowNarrow();
  return (
    <View style={styles.row} testID={testID}>
      <Touchable onPress={onPress} style={styles.link}>
        {!isNarrow && (
          <View aria-hidden style={styles.picture}>
            <Thumbnail source={picture} style={StyleSheet.absoluteFill} />
            <LinearGradient
              colors={["transparent", colors.surfaceRaised]}
              locations={[0.62, 0.97]}
              start={FADE_START}
              end={FADE_END}
              style={StyleSheet.absoluteFill}
            />
          </View>
        )}
        <View style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="caption">{caption}</AppText>
          {status && <View style={styles.status}>{status}</View>}
        </View>
        {!action && (
          <View style={styles.chevron}>
            <Icon name="chevron-forward" size={17} />
          </View>
        )}
      </Touchable>
      {action}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    overflow: "hidden",
    borderRadius: RADII.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  link: { flex: 1, minHeight: 84, flexDirection: "row", alignItems: "center" },
  picture: { width: 88, alignSelf: "stretch" },
  text: { flex: 1, gap: 1, paddingVertical: 9, paddingLeft: 10 },
  status: { marginTop: SPACING.xs },
  chevron: { paddingLeft: SPACING.xs, paddingRight: SPACING.sm },
}));
