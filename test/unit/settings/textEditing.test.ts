import fc from "fast-check";

import { KEY_LAYOUTS } from "@/components/keyboard/keyLayouts";
import { deleteBackward, insertText, isCapitalExpected } from "@/components/keyboard/textEditing";

function createCaretState(text, index = text.length) {
  return { text, start: index, end: index };
}

test("a character is inserted at the caret", () => {
  expect(insertText(createCaretState("M2", 1), "4")).toEqual(createCaretState("M42", 2));
});

test("a character replaces the selection", () => {
  expect(insertText({ text: "M101", start: 1, end: 3 }, "3")).toEqual(createCaretState("M31", 2));
});

test("a character beyond maxLength is ignored", () => {
  expect(insertText(createCaretState("2027"), "1", 4)).toEqual(createCaretState("2027"));
});

test("backspace deletes only the selection", () => {
  expect(deleteBackward({ text: "Orion", start: 1, end: 3 })).toEqual(createCaretState("Oon", 1));
});

test("backspace at the start changes nothing", () => {
  expect(deleteBackward(createCaretState("Vega", 0))).toEqual(createCaretState("Vega", 0));
});

test("backspace undoes the insertion of any code point at any index", () => {
  const codePoint = fc.string({ unit: "binary", minLength: 1, maxLength: 1 });
  fc.assert(
    fc.property(fc.string(), fc.string(), codePoint, (prefix, suffix, insertion) => {
      const state = createCaretState(prefix + suffix, prefix.length);
      expect(deleteBackward(insertText(state, insertion))).toEqual(state);
    }),
  );
});

test.each([
  ["sentences", "", true],
  ["sentences", "Clear. ", true],
  ["sentences", "Clear ", false],
  ["sentences", "6.", false],
  ["words", "Dark ", true],
  ["words", "Dark", false],
  ["characters", "NG", true],
  ["none", "", false],
])("autoCapitalize %s after %j expects a capital: %s", (mode, text, expected) => {
  expect(isCapitalExpected(createCaretState(text), mode)).toBe(expected);
});

test.each(["22°54′36″S", "-22.91", "48,14", "W68.2", "21:30"])("the number layout can type %s", (text) => {
  expect([...KEY_LAYOUTS.numbers.join("")]).toEqual(expect.arrayContaining([...text]));
});
