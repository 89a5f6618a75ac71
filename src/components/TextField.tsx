import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles, useTheme } from "@/theme/theme";

import { AppText } from "./AppText";
import { ErrorText } from "./ErrorText";
import { Icon, type IconName } from "./Icon";

interface TextFieldProps extends Omit<TextInputProps, "style"> {
  /** The accessible name. It is also shown above the field unless `isLabelHidden`. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  isLabelHidden?: boolean;
  error?: string;
  icon?: IconName;
  /** A unit or a control inside the end of the field. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  icon,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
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
          selectionColor={colors.accent}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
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
    fontSize: 16,
    color: colors.textPrimary,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: 12, paddingRight: 12, textAlignVertical: "top" },
}));
