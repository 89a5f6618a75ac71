import type { ReactElement } from "react";
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { useServices } from "@/state/services";

interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, which dims while pressed and plays a light haptic. */
export function Touchable({ onPress, style, disabled, ...pressableProps }: TouchableProps): ReactElement {
  const { haptics } = useServices();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={() => {
        haptics.playEffect("press");
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
