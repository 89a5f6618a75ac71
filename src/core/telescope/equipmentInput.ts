import { acceptInput, rejectInput, type InputResult } from "@/core/input/inputResult";
import { normalizeNumericText } from "@/core/input/normalizeNumericText";
import { checkRange, parseDecimal, type NumberRule } from "@/core/input/parseDecimal";
import { clampNumber, DEG_PER_RAD } from "@/core/math/scalar";
import { EQUIPMENT_RANGES as RANGES } from "@/core/records/equipment";

import { formatFocalRatio } from "./equipmentWording";

const MM_PER_INCH = 25.4;
const LENGTH_UNITS = {
  mm: 1,
  cm: 10,
  m: 1000,
  in: MM_PER_INCH,
  inch: MM_PER_INCH,
  inches: MM_PER_INCH,
  '"': MM_PER_INCH,
};
const ANGLE_UNITS = { "°": 1, deg: 1, degrees: 1 };
/** Binoculars are often marked with the width of their view in metres at 1,000 m, or in feet at 1,000 yards. */
const LINEAR_FIELD_UNITS = { m: DEG_PER_RAD / 1000, ft: DEG_PER_RAD / 3000 };
const LINEAR_FIELD_SUFFIX = / ?(?:\/|@|at) ?1[,. ]?000 ?(?:m|yds?|yards)\.?$/;

const RULES = {
  aperture: { label: "Aperture", ...RANGES.telescopeApertureMm, units: LENGTH_UNITS },
  telescopeFocalLength: { label: "Focal length", ...RANGES.telescopeFocalLengthMm, units: LENGTH_UNITS },
  focalRatio: { label: "Focal ratio", min: 1.5, max: 60 },
  eyepieceFocalLength: { label: "Focal length", ...RANGES.eyepieceFocalLengthMm, units: { mm: 1 } },
  apparentField: { label: "Apparent field", ...RANGES.apparentFieldDeg, units: ANGLE_UNITS },
  magnification: { label: "Magnification", ...RANGES.binocularMagnification },
  binocularAperture: { label: "Aperture", ...RANGES.binocularApertureMm, units: { mm: 1 } },
  binocularField: {
    label: "Field of view",
    ...RANGES.binocularFieldDeg,
    units: { ...ANGLE_UNITS, ...LINEAR_FIELD_UNITS },
  },
  sensorSide: { label: "Each side", ...RANGES.sensorSideMm, units: { mm: 1 } },
  lens: { label: "Lens focal length", ...RANGES.lensFocalLengthMm, units: { mm: 1 } },
} satisfies Record<string, NumberRule>;

/** That of a Plössl, the design supplied with most telescopes. */
export const DEFAULT_APPARENT_FIELD_DEG = 52;
const TYPICAL_BINOCULAR_APPARENT_FIELD_DEG = 60;

/** Rounds to hundredths, which removes the binary residue of a unit conversion. */
function roundResult(result: InputResult<number>): InputResult<number> {
  return result.ok ? acceptInput(Math.round(result.value * 100) / 100) : result;
}

function parseQuantity(text: string, rule: NumberRule): InputResult<number> {
  // Accepts "8-inch", and "D=200mm" or "F=1200mm" as engraved on a tube.
  const quantityText = normalizeNumericText(text)
    .replace(/^[df] ?= ?/, "")
    .replace(/-(?=inch)/, "");
  return roundResult(parseDecimal(quantityText, rule));
}

/** Parses two numbers joined by a multiplication sign. `formatMessage` is the error for any other form. */
function parsePair(
  text: string,
  rules: readonly [NumberRule, NumberRule],
  formatMessage: string,
): InputResult<[number, number]> {
  const parts = normalizeNumericText(text).split(/[x×*]|by/);
  if (parts.length !== 2) return rejectInput(formatMessage);
  const [first, second] = parts.map((part, index) => parseQuantity(part, rules[index]));
  if (!first.ok) return first;
  return second.ok ? acceptInput([first.value, second.value]) : second;
}

export function parseAperture(text: string): InputResult<number> {
  return parseQuantity(text, RULES.aperture);
}

/** Accepts a length or a focal ratio such as "f/6". `apertureMm` is undefined while that field is invalid. */
export function parseTelescopeFocalLength(text: string, apertureMm: number | undefined): InputResult<number> {
  const ratioText = /^f ?[/:]? ?([\d.,]+)$/.exec(normalizeNumericText(text))?.[1];
  if (ratioText !== undefined) {
    const ratio = parseDecimal(ratioText, RULES.focalRatio);
    if (!ratio.ok) return ratio;
    if (apertureMm === undefined) return rejectInput("A focal ratio needs the aperture too");
    return roundResult(checkRange(ratio.value * apertureMm, RULES.telescopeFocalLength));
  }
  const focalLength = parseQuantity(text, RULES.telescopeFocalLength);
  if (!focalLength.ok || apertureMm === undefined) return focalLength;
  const focalRatio = focalLength.value / apertureMm;
  if (checkRange(focalRatio, RULES.focalRatio).ok) return focalLength;
  return rejectInput(`No telescope is ${formatFocalRatio(focalRatio)}. Check the aperture and the focal length`);
}

export function parseEyepieceFocalLength(text: string): InputResult<number> {
  return parseQuantity(text, RULES.eyepieceFocalLength);
}

export function parseApparentField(text: string): InputResult<number> {
  return text.trim() === "" ? acceptInput(DEFAULT_APPARENT_FIELD_DEG) : parseQuantity(text, RULES.apparentField);
}

/** Returns the magnification and the aperture in millimetres. */
export function parseBinocularSize(text: string): InputResult<[number, number]> {
  if (/\d ?- ?\d/.test(normalizeNumericText(text)))
    return rejectInput("For zoom binoculars, give one magnification, such as 10x50");
  return parsePair(text, [RULES.magnification, RULES.binocularAperture], "Size must be two numbers, such as 10x50");
}

/** Estimates the field when `text` is blank. `magnification` is undefined while that field is invalid. */
export function parseBinocularField(
  text: string,
  magnification: number = RULES.magnification.min,
): InputResult<number> {
  const { min, max } = RULES.binocularField;
  if (text.trim() === "") return roundResult(acceptInput(TYPICAL_BINOCULAR_APPARENT_FIELD_DEG / magnification));
  const maxFieldDeg = clampNumber(Math.ceil(RULES.apparentField.max / magnification), min, max);
  const fieldText = normalizeNumericText(text).replace(LINEAR_FIELD_SUFFIX, "");
  return parseQuantity(fieldText, { ...RULES.binocularField, max: maxFieldDeg });
}

/** Returns the width and the height in millimetres. */
export function parseSensorSize(text: string): InputResult<[number, number]> {
  return parsePair(text, [RULES.sensorSide, RULES.sensorSide], "Sensor size must be two numbers, such as 36x24");
}

export function parseLensFocalLength(text: string): InputResult<number | null> {
  return text.trim() === "" ? acceptInput(null) : parseQuantity(text, RULES.lens);
}
