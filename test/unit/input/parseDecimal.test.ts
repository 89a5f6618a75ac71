import fc from "fast-check";

import { parseDecimal } from "@/core/input/parseDecimal";
import { SITE_RULES } from "@/core/locations/siteRules";

const LENGTH_RULE = { label: "Length", min: -100, max: 20_000, units: { mm: 1, cm: 10, '"': 25.4 } };

test.each([
  [" 12.5 ", 12.5],
  ["12,5", 12.5],
  [",5", 0.5],
  ["12.", 12],
  ["−28", -28],
  ["+ 28", 28],
  ["-0", 0],
  ["0,125", 0.125],
  ["1200MM", 1200],
  ["120 cm", 1200],
  ["10”", 254],
  ["1\u202f200 mm", 1200],
  ["1’200", 1200],
  ["1,200.5", 1200.5],
  ["1.200,5", 1200.5],
  ["١٢٫٥", 12.5],
  ["１２．５", 12.5],
])("parses %j as %d", (text, value) => {
  expect(parseDecimal(text, LENGTH_RULE)).toEqual({ ok: true, value });
});

test.each([
  [" ", "Length is required"],
  ["long", "Length must be a number"],
  ["1e3", "Length must be a number"],
  ["0x10", "Length must be a number"],
  ["1.2.3", "Length must be a number"],
  ["12 5", "Length must be a number"],
  ["10-20", "Length must be a number"],
  ["5 kg", "Length cannot be given in “kg”"],
  ["20001", "Length must be between −100 and 20000"],
  ["1,200", "“1,200” can be read in two ways. Type 1200 or 1.2"],
  ["1.125", "“1.125” can be read in two ways. Type 1125 or 1.1250"],
])("rejects %j with %j", (text, message) => {
  expect(parseDecimal(text, LENGTH_RULE)).toEqual({ ok: false, message });
});

test("rejects overlong text", () => {
  expect(parseDecimal("1".repeat(100_000), LENGTH_RULE).message).toBe("Length is too long");
});

test.each([
  [100, 5000, 1200],
  [0.1, 5, 1.2],
])("the range %d to %d resolves 1,200 to %d", (min, max, expected) => {
  expect(parseDecimal("1,200", { label: "Length", min, max }).value).toBe(expected);
});

test("an integer field reads a comma before three digits as a thousands separator", () => {
  expect(parseDecimal("2,635", SITE_RULES.elevation).value).toBe(2635);
});

test("an integer field rounds a fraction", () => {
  expect(parseDecimal("35,6", SITE_RULES.elevation).value).toBe(36);
});

test.each(["en-GB", "de-DE", "de-CH", "fr-FR", "sv-SE"])("parses numbers as ICU formats them for %s", (locale) => {
  const icuFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
  const rule = { label: "Length", min: -1e8, max: 1e8 };
  fc.assert(
    fc.property(fc.integer(), (hundredths) => {
      expect(parseDecimal(icuFormat.format(hundredths / 100), rule).value).toBe(hundredths / 100);
    }),
  );
});
