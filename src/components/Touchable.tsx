import type { ReactElement } from "react";
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { useServices } from "@/state/services";

import { getKeyProps } from "./keyProps";

interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, which dims while pressed and plays a light haptic. */
export function Touchable({
  onPress,
  style,
  disabled,
  role = "button",
  ...pressableProps
}: TouchableProps): ReactElement {
  const { haptics } = useServices();

  function handlePress(): void {
    haptics.playEffect("press");
    onPress();
  }

  // react-native-web presses only buttons with Space, although ARIA expects it of switches, radios and tabs too.
  const keyProps = role !== "button" && !disabled && getKeyProps({ " ": handlePress });

  return (
    <Pressable
      role={role}
      {...keyProps}
      {...pressableProps}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
