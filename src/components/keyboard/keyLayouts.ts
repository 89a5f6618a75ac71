/** The character keys of the night keyboard, one string a row. Shift and Backspace join the last row. */
export const KEY_LAYOUTS = {
  letters: ["1234567890", "qwertyuiop", "asdfghjkl", "zxcvbnm"],
  symbols: ["1234567890", "+-°′″:/×%=", '()"&@#*~', ".,?!';"],
  numbers: ["123°NS", "456′EW", "789″+:", "-0.,"],
};

export type KeyLayoutName = keyof typeof KEY_LAYOUTS;

/** Accessible names of the keys that a screen reader would skip or misread. */
export const KEY_NAMES: Partial<Record<string, string>> = {
  "-": "Minus",
  "°": "Degrees",
  "′": "Arcminutes",
  "″": "Arcseconds",
};
