/** A field's text and its selection in UTF-16 code units. `start` equals `end` for a caret. */
export interface EditState {
  text: string;
  start: number;
  end: number;
}

/** Replaces the selection with `insertion`, unless the result would be longer than `maxLength`. */
export function insertText(state: EditState, insertion: string, maxLength = Infinity): EditState {
  const text = state.text.slice(0, state.start) + insertion + state.text.slice(state.end);
  const caretIndex = state.start + insertion.length;
  return text.length > maxLength ? state : { text, start: caretIndex, end: caretIndex };
}

/** Deletes the selection, or the code point before the caret. */
export function deleteBackward(state: EditState): EditState {
  if (state.start < state.end) return insertText(state, "");
  const previousCodePoint = [...state.text.slice(0, state.start)].pop() ?? "";
  return insertText({ ...state, start: state.start - previousCodePoint.length }, "");
}

/** For each `autoCapitalize` value that has one, the text that comes before a capital. */
const CAPITAL_CONTEXTS = { characters: /$/, words: /(^|\s)$/, sentences: /(^|\n|[.!?]\s)\s*$/ };

export function isCapitalExpected(state: EditState, mode: keyof typeof CAPITAL_CONTEXTS | "none"): boolean {
  return mode !== "none" && CAPITAL_CONTEXTS[mode].test(state.text.slice(0, state.start));
}
