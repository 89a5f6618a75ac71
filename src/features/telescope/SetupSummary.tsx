import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Pane } from "@/components/Pane";
import { formatField, formatSetupNames, getViewName } from "@/core/telescope/equipmentWording";
import { useOpticalSetup } from "@/state/equipment/useOpticalSetup";
import { SPACING } from "@/theme/metrics";

interface SetupSummaryProps {
  onOpenView(): void;
}

/** The field of the equipment in use, or what is missing from it. */
export function SetupSummary({ onOpenView }: SetupSummaryProps): ReactElement {
  const setup = useOpticalSetup();
  if (!setup?.field) {
    return (
      <AppText color="textSecondary">
        Add {setup ? "an eyepiece" : "a telescope"} to see the magnification and field.
      </AppText>
    );
  }
  return (
    <Pane isLeading style={styles.pane}>
      <View accessible style={styles.text}>
        <AppText variant="readout" testID="field-summary">
          {formatField(setup.field)}
        </AppText>
        <AppText variant="caption">{formatSetupNames(setup)}</AppText>
      </View>
      <Button variant="primary" label={getViewName(setup.field)} onPress={onOpenView} style={styles.button} />
    </Pane>
  );
}

const styles = StyleSheet.create({
  pane: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  text: { flexGrow: 10, flexBasis: 140 },
  button: { flexGrow: 1 },
});
