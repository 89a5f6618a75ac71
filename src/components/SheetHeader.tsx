import { useContext, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_OVERLAY_FONT_SCALE, MIN_TARGET_SIZE, SPACING } from "@/theme/metrics";
import { TEXT_STYLES } from "@/theme/typography";

import { AppText } from "./AppText";
import { MaxFontScaleContext } from "./MaxFontScaleContext";
import { RoundButton } from "./RoundButton";

export interface SheetHeaderProps {
  title: string;
  caption?: string;
  /** Shown in place of the title, which remains the accessible name. */
  headerContent?: ReactNode;
  /** A control beside the close button. */
  headerAction?: ReactNode;
  /** Called by the close button, the scrim, Back and Escape. */
  onClose(): void;
}

/** It does not scroll, so its text size is limited to leave room for the content and a keyboard. */
export function SheetHeader({ title, caption, headerContent, headerAction, onClose }: SheetHeaderProps): ReactElement {
  return (
    <MaxFontScaleContext value={useContext(MaxFontScaleContext) ?? MAX_OVERLAY_FONT_SCALE}>
      <View style={styles.header}>
        <View style={styles.text}>
          {headerContent ?? (
            <AppText variant="cardTitle" color="accentLight" role="heading" aria-level={2} style={styles.title}>
              {title}
            </AppText>
          )}
          {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
        </View>
        {headerAction}
        <RoundButton label="Close" icon="close" variant="plain" onPress={onClose} />
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "flex-start",
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.sm,
    paddingTop: 10,
    paddingBottom: SPACING.sm,
  },
  text: { flex: 1 },
  // Levels the first line with the close button.
  title: { marginTop: (MIN_TARGET_SIZE - TEXT_STYLES.cardTitle.lineHeight) / 2 },
});
