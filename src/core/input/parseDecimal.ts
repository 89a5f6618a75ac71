import { acceptInput, rejectInput, type InputResult } from "./inputResult";
import { normalizeNumericText } from "./normalizeNumericText";

export interface NumberRule {
  /** The field's label, which starts each message. */
  label: string;
  min: number;
  max: number;
  /** Each accepted lower-case suffix and its size in the field's unit, such as `{ mm: 1, cm: 10 }`. */
  units?: Readonly<Record<string, number>>;
  /** Rounds the value, and reads "1,200" as 1200. */
  isInteger?: boolean;
}

const MAX_TEXT_LENGTH = 60;
const QUANTITY_PATTERN = /^([+-]?) ?([\d.,' ]*\d)[.,]? ?([a-z]+|['"×°%])?\.?$/;
const UNGROUPED_PATTERN = /^\d*[.,]?\d+$/;
/** Captures the whole part, its thousands separator and the fraction, which must follow a different separator. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

function formatLimit(limit: number): string {
  return String(limit).replace("-", "−");
}

export function checkRange(value: number, { label, min, max }: NumberRule): InputResult<number> {
  // Adding 0 converts −0 to 0.
  if (value >= min && value <= max) return acceptInput(value + 0);
  return rejectInput(`${label} must be between ${formatLimit(min)} and ${formatLimit(max)}`);
}

/** Returns every value that `digits` can denote: none if malformed, and two for a form such as "1.200". */
function listInterpretations(digits: string, rule: NumberRule): number[] {
  const ungroupedValues = UNGROUPED_PATTERN.test(digits) ? [Number(digits.replace(",", "."))] : [];
  const groupedMatch = GROUPED_PATTERN.exec(digits);
  if (!groupedMatch) return ungroupedValues;

  const [, wholePart, separator, fraction = "0"] = groupedMatch;
  const groupedValue = Number(`${wholePart.replace(/\D/g, "")}.${fraction}`);
  return rule.isInteger && separator === "," ? [groupedValue] : [groupedValue, ...ungroupedValues];
}

/**
 * Parses a typed number, with either decimal mark, thousands separators and a unit. Where a separator has two
 * interpretations, the one inside the range of `rule` is used. If both are inside, the text is rejected as ambiguous.
 */
export function parseDecimal(text: string, rule: NumberRule): InputResult<number> {
  const normalizedText = normalizeNumericText(text);
  if (normalizedText === "") return rejectInput(`${rule.label} is required`);
  if (normalizedText.length > MAX_TEXT_LENGTH) return rejectInput(`${rule.label} is too long`);

  const [, sign, digits = "", unit] = QUANTITY_PATTERN.exec(normalizedText) ?? [];
  const magnitudes = listInterpretations(digits, rule);
  if (magnitudes.length === 0) return rejectInput(`${rule.label} must be a number`);

  const unitSize = unit === undefined ? 1 : new Map(Object.entries(rule.units ?? {})).get(unit);
  if (unitSize === undefined) return rejectInput(`${rule.label} cannot be given in “${unit}”`);

  const results = magnitudes.map((magnitude) => {
    const size = rule.isInteger ? Math.round(magnitude * unitSize) : magnitude * unitSize;
    return checkRange(sign === "-" ? -size : size, rule);
  });
  const validResults = results.filter((result) => result.ok);
  if (validResults.length > 1) {
    const [grouped, decimal] = magnitudes;
    const unambiguousDecimal = /\.\d{3}$/.test(String(decimal)) ? `${decimal}0` : decimal;
    return rejectInput(`“${digits}” can be read in two ways. Type ${grouped} or ${unambiguousDecimal}`);
  }
  return validResults[0] ?? results[0];
}
