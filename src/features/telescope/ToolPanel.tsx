import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Pane } from "@/components/Pane";
import { RoundButton } from "@/components/RoundButton";
import { useCloseOnBack } from "@/hooks/useCloseOnBack";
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

/** The frame of a tool's panel on Sky View. */
export function ToolPanel({
  label,
  caption,
  title,
  titleVariant = "rowTitle",
  actions,
  children,
}: ToolPanelProps): ReactElement {
  const { activePanel } = useSkyViewStores();
  const closePanel = (): void => activePanel.setValue(null);
  useCloseOnBack(closePanel);
  return (
    <Pane role="region" aria-label={label} style={styles.pane}>
      <View style={styles.header}>
        <View accessible style={styles.heading}>
          <AppText variant="tag" numberOfLines={1}>
            {caption}
          </AppText>
          <AppText variant={titleVariant} color="accent" numberOfLines={1}>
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

const styles = StyleSheet.create({
  pane: { padding: SPACING.xs },
  header: { flexDirection: "row", alignItems: "center" },
  heading: { flex: 1, paddingLeft: 10 },
  content: { gap: SPACING.sm, paddingLeft: 10, paddingRight: 6, paddingBottom: 6 },
});
