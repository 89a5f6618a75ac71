import { useImperativeHandle, useRef, useState, type ReactElement, type ReactNode, type Ref } from "react";
import { Platform, TextInput, View } from "react-native";

import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles, useTheme } from "@/theme/theme";

import { AppText } from "./AppText";
import { ErrorText } from "./ErrorText";
import { Icon, type IconName } from "./Icon";
import { useNightKeyboard, type EditableProps } from "./keyboard/useNightKeyboard";

interface TextFieldProps extends EditableProps {
  /** The accessible name. It is also shown above the field unless `isLabelHidden`. */
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  icon?: IconName;
  /** Shown after the text. */
  unit?: string;
  /** A control inside the end of the field. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  icon,
  unit,
  trailing,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isNight } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const nightKeyboardProps = useNightKeyboard(inputRef, inputProps, isFocused);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  // A browser has no night keyboard, so focus would bring up the bright system one unasked.
  const canAutoFocus = !(isNight && Platform.OS === "web");

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" color="textBody">
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        {icon && <Icon name={icon} size={18} />}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textSecondary}
          // iOS derives a translucent highlight and the caret from this colour. Android paints it as given.
          selectionColor={Platform.OS === "android" ? colors.borderStrong : colors.accent}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          {...inputProps}
          {...nightKeyboardProps}
          ref={inputRef}
          autoFocus={canAutoFocus && inputProps.autoFocus}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isNight && inputProps.value === "" && styles.nightPlaceholder,
          ]}
        />
        {unit !== undefined && (
          <AppText color="textSecondary" style={styles.unit}>
            {unit}
          </AppText>
        )}
        {trailing}
      </View>
      {error !== undefined && <ErrorText message={error} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: 12,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.inputFill,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // The border of the box shows focus in place of the browser's outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingRight: SPACING.sm,
    fontSize: 16,
    color: colors.textPrimary,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  // Every red that is legible looks like typed text.
  nightPlaceholder: { fontStyle: "italic", fontWeight: "300" },
  multiline: { minHeight: 96, paddingVertical: 12, paddingRight: 12, textAlignVertical: "top" },
  unit: { paddingRight: 12 },
}));
