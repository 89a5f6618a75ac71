import fc from "fast-check";

import { foldText } from "@/core/search/foldText";

test.each([
  ["Boötes", "bootes"],
  ["TROMSØ", "tromso"],
  ["Łódź", "lodz"],
  ["İstanbul", "istanbul"],
  ["Ptolemy´s Cluster", "ptolemys cluster"],
  ["Barnard’s Star", "barnards star"],
  [" Canis\u2009\u00a0Major\u200e ", "canis major"],
  ["Saint-Étienne", "saint etienne"],
  ["Ｍ３１", "m31"],
])("%j folds to %j", (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test("folded text is words of letters and digits between single spaces", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), (text) => {
      expect(foldText(text)).toMatch(/^([\p{L}\p{N}]+( [\p{L}\p{N}]+)*)?$/u);
    }),
  );
});
