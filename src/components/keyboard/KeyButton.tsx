import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { View } from "react-native";

import { MIN_TARGET_SIZE } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";
import { getToggleProps } from "../toggleProps";
import { Touchable } from "../Touchable";

interface KeyButtonProps {
  /** The accessible name. */
  name: string;
  /** The text on the key. Defaults to `name`. */
  label?: string;
  /** Replaces the text. */
  icon?: IconName;
  onPress(): void;
  /** The key's share of its row, where a character key has 1. */
  widthUnits?: number;
  isOn?: boolean;
  /** Repeats `onPress` while the key is held. */
  isRepeatable?: boolean;
}

const REPEAT_INTERVAL_MS = 80;

export function KeyButton(props: KeyButtonProps): ReactElement {
  const { name, label = name, icon, onPress, widthUnits = 1, isOn, isRepeatable } = props;
  const styles = useStyles();
  const [isHeld, setIsHeld] = useState(false);
  const repeatPress = useEffectEvent(onPress);
  const isCharacter = label.length === 1;

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <Touchable
      aria-label={name}
      {...getToggleProps(isOn)}
      onPress={onPress}
      onLongPress={isRepeatable ? () => setIsHeld(true) : undefined}
      onPressOut={() => setIsHeld(false)}
      style={[styles.target, { flex: widthUnits }]}
    >
      <View style={[styles.cap, isCharacter && styles.characterCap, isOn && styles.capOn]}>
        {icon ? (
          <Icon name={icon} />
        ) : (
          <AppText variant="label" allowFontScaling={false} style={isCharacter && styles.character}>
            {label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Targets touch each other, so a press between two caps still lands on a key.
  target: { height: MIN_TARGET_SIZE + 2 },
  cap: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: 2,
    marginVertical: 3,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.border,
  },
  characterCap: { backgroundColor: colors.surfaceRaised },
  capOn: { borderColor: colors.accent, backgroundColor: colors.selectedFill },
  character: { fontSize: 20, lineHeight: 26, fontWeight: "500" },
}));
