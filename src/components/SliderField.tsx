import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { clampNumber } from "@/core/math/scalar";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";

import { AppText } from "./AppText";
import { getKeyProps } from "./keyProps";

interface SliderFieldProps {
  /** The accessible name. It is also shown above the track, with the value, unless `isLabelHidden`. */
  label: string;
  value: number;
  min: number;
  max: number;
  /** Must be positive. */
  step: number;
  onChange(value: number): void;
  /** Called when a drag ends, and after each key press or screen reader adjustment. */
  onComplete?(value: number): void;
  formatValue?(value: number): string;
  isLabelHidden?: boolean;
}

/** Page Up, Page Down and a screen reader's swipe cross the range in about this many adjustments. */
const LARGE_STEP_COUNT = 25;

const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

export function SliderField(props: SliderFieldProps): ReactElement {
  const { label, value, min, max, step, onChange, onComplete, formatValue = String, isLabelHidden } = props;
  const { colors } = useTheme();
  const largeStep = step * Math.max(1, Math.round((max - min) / step / LARGE_STEP_COUNT));
  // Phones accept only integers in these props, and read the value text instead.
  const rangeProps = Platform.OS === "web" && { "aria-valuemin": min, "aria-valuemax": max, "aria-valuenow": value };

  // Native sliders report 32-bit floats, such as 6.099999904632568 for 6.1.
  function roundToStep(rawValue: number): number {
    const steppedValue = min + Math.round((rawValue - min) / step) * step;
    return clampNumber(Number(steppedValue.toFixed(6)), min, max);
  }

  function commitValue(rawValue: number): void {
    onChange(roundToStep(rawValue));
    onComplete?.(roundToStep(rawValue));
  }

  return (
    <View>
      {!isLabelHidden && (
        <View aria-hidden style={styles.header}>
          <AppText variant="rowTitle" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="rowTitle" color="accent" style={styles.value}>
            {formatValue(value)}
          </AppText>
        </View>
      )}
      <View
        accessible
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label={label}
        {...rangeProps}
        aria-valuetext={formatValue(value)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          commitValue(nativeEvent.actionName === "increment" ? value + largeStep : value - largeStep)
        }
        {...getKeyProps({
          ArrowLeft: () => commitValue(value - step),
          ArrowDown: () => commitValue(value - step),
          ArrowRight: () => commitValue(value + step),
          ArrowUp: () => commitValue(value + step),
          PageDown: () => commitValue(value - largeStep),
          PageUp: () => commitValue(value + largeStep),
          Home: () => commitValue(min),
          End: () => commitValue(max),
        })}
        style={styles.control}
      >
        <View aria-hidden>
          <Slider
            tapToSeek
            value={value}
            minimumValue={min}
            maximumValue={max}
            step={step}
            onValueChange={(rawValue) => onChange(roundToStep(rawValue))}
            onSlidingComplete={(rawValue) => onComplete?.(roundToStep(rawValue))}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.track}
            thumbTintColor={colors.accent}
            style={styles.slider}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", gap: SPACING.sm },
  label: { flex: 1 },
  value: { fontVariant: ["tabular-nums"] },
  control: { borderRadius: RADII.field },
  // The library styles a wrapper. As a row, the wrapper stretches the native slider to its own height.
  slider: { height: MIN_TARGET_SIZE, flexDirection: "row" },
});
