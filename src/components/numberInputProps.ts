import { Platform, type TextInputProps } from "react-native";

/** The numeric keypads lack the minus sign, hemisphere letters or units. These layouts have them beside the digits. */
export const NUMBER_INPUT_PROPS = {
  keyboardType: Platform.select({ ios: "numbers-and-punctuation", android: "visible-password" } as const),
  autoCorrect: false,
  autoCapitalize: "none",
} satisfies TextInputProps;
