import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "./AppText";
import { SegmentedControl, type SegmentedControlProps } from "./SegmentedControl";

interface SegmentedFieldProps<Value> extends SegmentedControlProps<Value> {
  caption?: string;
  /** Sets the label like the title of a switch or slider, rather than like that of a text field. */
  hasLargeLabel?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A segmented control with its label shown above it. */
export function SegmentedField<Value>({
  caption,
  hasLargeLabel,
  style,
  ...controlProps
}: SegmentedFieldProps<Value>): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <AppText variant={hasLargeLabel ? "rowTitle" : "label"} color={hasLargeLabel ? "textPrimary" : "textBody"}>
        {controlProps.label}
      </AppText>
      <SegmentedControl {...controlProps} />
      {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
