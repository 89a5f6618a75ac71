import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Pane } from "@/components/Pane";
import { RoundButton } from "@/components/RoundButton";
import { useDismissKey } from "@/hooks/useDismissKey";
import { useSkyViewStores } from "@/state/SkyViewProvider";
import { SPACING } from "@/theme/metrics";
import type { TextVariant } from "@/theme/typography";

interface ToolPanelProps {
  /** The accessible name. */
  label: string;
  /** The small line over the title. */
  caption: string;
  title: string;
  titleVariant?: TextVariant;
  /** Controls beside the close button. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** Larger text would cover the sky. */
export const MAX_PANEL_FONT_SCALE = 1.4;

function FocusedToolPanel({
  label,
  caption,
  title,
  titleVariant = "rowTitle",
  actions,
  children,
}: ToolPanelProps): ReactElement {
  const { activePanel } = useSkyViewStores();
  const closePanel = (): void => activePanel.setValue(null);
  useDismissKey(closePanel);
  return (
    <Pane role="region" aria-label={label} style={styles.pane}>
      <View style={styles.header}>
        <View accessible style={styles.heading}>
          <AppText variant="tag" numberOfLines={1} maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}>
            {caption}
          </AppText>
          <AppText variant={titleVariant} color="accent" numberOfLines={1} maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}>
            {title}
          </AppText>
        </View>
        {actions}
        <RoundButton label="Close" icon="close" variant="plain" onPress={closePanel} />
      </View>
      {children && <View style={styles.content}>{children}</View>}
    </Pane>
  );
}

/** The frame of a tool's panel. On other screens it is unmounted, so that Back navigates there. */
export function ToolPanel(props: ToolPanelProps): ReactNode {
  return useIsFocused() && <FocusedToolPanel {...props} />;
}

const styles = StyleSheet.create({
  pane: { padding: SPACING.xs },
  header: { flexDirection: "row", alignItems: "center" },
  heading: { flex: 1, paddingLeft: 10 },
  content: { gap: SPACING.sm, paddingLeft: 10, paddingRight: 6, paddingBottom: 6 },
});
