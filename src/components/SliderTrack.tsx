import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";

import { clampNumber } from "@/core/math/scalar";
import { MIN_TARGET_SIZE } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";

export interface SliderTrackProps {
  /** The accessible name. */
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  /** Must be positive. */
  step: number;
  onChange(value: number): void;
  /** Called when a drag ends, and after each key press or screen reader adjustment. */
  onComplete?(value: number): void;
}

/** A screen reader crosses the range in about this many swipes. */
const ADJUSTMENT_COUNT = 25;

const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

export function SliderTrack(props: SliderTrackProps): ReactElement {
  const { label, value, valueText, min, max, step, onChange, onComplete } = props;
  const { colors } = useTheme();

  // Native sliders report 32-bit floats, such as 6.099999904632568 for 6.1.
  function roundToStep(rawValue: number): number {
    const steppedValue = min + Math.round((rawValue - min) / step) * step;
    return clampNumber(Number(steppedValue.toFixed(6)), min, max);
  }

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    const increment = step * Math.max(1, Math.round((max - min) / step / ADJUSTMENT_COUNT));
    const nextValue = roundToStep(nativeEvent.actionName === "increment" ? value + increment : value - increment);
    onChange(nextValue);
    onComplete?.(nextValue);
  }

  return (
    // Only the value text is given, because the numeric accessibility value must be an integer.
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={adjustValue}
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
  );
}

const styles = StyleSheet.create({
  // The library styles a wrapper. As a row, the wrapper stretches the native slider to its own height.
  slider: { height: MIN_TARGET_SIZE, flexDirection: "row" },
});
