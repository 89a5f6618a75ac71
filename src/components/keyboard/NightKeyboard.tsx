import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDismissKey } from "@/hooks/useDismissKey";
import { MAX_PAGE_WIDTH, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { systemKeyboardRequestStore, type KeyboardTarget } from "./keyboardStores";
import { KeyButton } from "./KeyButton";
import { KEY_LAYOUTS, KEY_NAMES, type KeyLayoutName } from "./keyLayouts";

interface NightKeyboardProps {
  target: KeyboardTarget;
}

const LAYOUT_KEYS: Record<KeyLayoutName, { name: string; label: string }> = {
  letters: { name: "Letters", label: "ABC" },
  symbols: { name: "Symbols", label: "?+°" },
  numbers: { name: "Numbers", label: "123" },
};

/** Red keys that replace the system keyboard, which cannot be coloured. */
export function NightKeyboard({ target }: NightKeyboardProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [hasLetters, setHasLetters] = useState(!target.isNumeric);
  /** Set by the Shift key, for the next character only. */
  const [shiftOverride, setShiftOverride] = useState<boolean>();
  useDismissKey(target.onHide);

  const isShifted = shiftOverride ?? target.isCapitalExpected;
  const otherLayoutName = target.isNumeric ? "numbers" : "symbols";
  const rows = KEY_LAYOUTS[hasLetters ? "letters" : otherLayoutName];

  function typeCharacter(character: string): void {
    setShiftOverride(undefined);
    target.onInsert(character);
  }

  function renderCharacterKeys(row: string): ReactElement[] {
    return [...(isShifted ? row.toUpperCase() : row)].map((character, index) => (
      <KeyButton
        key={index}
        name={KEY_NAMES[character] ?? character}
        label={character}
        onPress={() => typeCharacter(character)}
      />
    ));
  }

  return (
    <View style={[styles.keyboard, { paddingBottom: insets.bottom + SPACING.xs }]} testID="night-keyboard">
      {rows.slice(0, -1).map((row) => (
        <View key={row} style={[styles.row, { paddingHorizontal: `${50 * (1 - row.length / rows[0].length)}%` }]}>
          {renderCharacterKeys(row)}
        </View>
      ))}
      <View style={styles.row}>
        {hasLetters && (
          <KeyButton
            name="Shift"
            icon="arrow-up-outline"
            widthUnits={1.5}
            isOn={isShifted}
            onPress={() => setShiftOverride(!isShifted)}
          />
        )}
        {renderCharacterKeys(rows[rows.length - 1])}
        <KeyButton
          name="Backspace"
          icon="backspace-outline"
          widthUnits={hasLetters ? 1.5 : 2}
          isRepeatable
          onPress={target.onDelete}
        />
      </View>
      <View style={styles.row}>
        {/* In the corner, where a stray press is least likely to light up the screen. */}
        <KeyButton
          name="System keyboard"
          icon="globe-outline"
          widthUnits={1.4}
          onPress={() => systemKeyboardRequestStore.setValue(true)}
        />
        <KeyButton
          {...LAYOUT_KEYS[hasLetters ? otherLayoutName : "letters"]}
          widthUnits={1.5}
          onPress={() => setHasLetters(!hasLetters)}
        />
        <KeyButton name="Hide keyboard" icon="chevron-down" widthUnits={1.4} onPress={target.onHide} />
        <KeyButton name="Space" widthUnits={3.7} onPress={() => typeCharacter(" ")} />
        <KeyButton name={target.returnLabel} widthUnits={2} onPress={target.onReturn} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  keyboard: {
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_PAGE_WIDTH,
    paddingHorizontal: 2,
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  row: { flexDirection: "row" },
}));
