import { acceptInput, rejectInput, type InputResult } from "@/core/input/inputResult";
import { checkRange } from "@/core/input/parseDecimal";

import { listAngleInterpretations, normalizeCoordinateText, type AngleSyntax } from "./coordinateSyntax";
import { SITE_RULES } from "./siteRules";

export type Axis = "latitude" | "longitude";

interface ParsedCoordinates {
  /** The value for the field's own axis. */
  angleDeg: number;
  /** Present if the text is a pair. */
  otherAxisDeg?: number;
}

export const OTHER_AXIS = { latitude: "longitude", longitude: "latitude" } as const;

const MAX_TEXT_LENGTH = 120;

const AXIS_NOTATIONS = {
  latitude: { positive: "N", negative: "S", example: "51.48 or 51° 28′ 37″ N" },
  longitude: { positive: "E", negative: "W", example: "−3.19 or 3° 11′ 24″ W" },
};

function hasHemisphereOfAxis({ hemisphere }: AngleSyntax, axis: Axis): boolean {
  return hemisphere === AXIS_NOTATIONS[axis].positive || hemisphere === AXIS_NOTATIONS[axis].negative;
}

function evaluateAngle(angle: AngleSyntax, axis: Axis): InputResult<number> {
  const { sign, hemisphere } = angle;
  const [degrees, minutes = 0, seconds = 0] = angle.components;
  const { positive, negative } = AXIS_NOTATIONS[axis];
  const { label } = SITE_RULES[axis];

  if (hemisphere && !hasHemisphereOfAxis(angle, axis)) {
    return rejectInput(`${label} takes ${positive} or ${negative}, not ${hemisphere}`);
  }
  if ((sign === "-" && hemisphere === positive) || (sign === "+" && hemisphere === negative)) {
    return rejectInput(`The ${sign === "-" ? "minus" : "plus"} sign and ${hemisphere} disagree. Keep only one of them`);
  }
  if (minutes >= 60) return rejectInput(`${label} minutes must be less than 60`);
  if (seconds >= 60) return rejectInput(`${label} seconds must be less than 60`);

  const magnitudeDeg = degrees + (minutes * 60 + seconds) / 3600;
  return checkRange(sign === "-" || hemisphere === negative ? -magnitudeDeg : magnitudeDeg, SITE_RULES[axis]);
}

/** Latitude comes first unless a hemisphere letter says otherwise. */
function evaluatePair(first: AngleSyntax, second: AngleSyntax, axis: Axis): InputResult<ParsedCoordinates> {
  const isLongitudeFirst = hasHemisphereOfAxis(first, "longitude") || hasHemisphereOfAxis(second, "latitude");
  const latitude = evaluateAngle(isLongitudeFirst ? second : first, "latitude");
  if (!latitude.ok) return latitude;
  const longitude = evaluateAngle(isLongitudeFirst ? first : second, "longitude");
  if (!longitude.ok) return longitude;

  const pairDeg = { latitude: latitude.value, longitude: longitude.value };
  return acceptInput({ angleDeg: pairDeg[axis], otherAxisDeg: pairDeg[OTHER_AXIS[axis]] });
}

/** Parses the text of the field for `axis`: one angle, decimal or sexagesimal, or a pasted pair. */
export function parseCoordinates(text: string, axis: Axis): InputResult<ParsedCoordinates> {
  const { label } = SITE_RULES[axis];
  if (text.trim() === "") return rejectInput(`${label} is required`);

  const normalizedText = normalizeCoordinateText(text);
  const interpretations = normalizedText.length <= MAX_TEXT_LENGTH ? listAngleInterpretations(normalizedText) : [];
  if (interpretations.length === 0) {
    return rejectInput(`${label} must be a number, such as ${AXIS_NOTATIONS[axis].example}`);
  }
  if (interpretations.length > 1) {
    return rejectInput("The comma could mark decimals or separate two numbers. Use points, as in 48.14 or 48.0, 14.0");
  }

  const [first, second] = interpretations[0];
  if (second) return evaluatePair(first, second, axis);
  const angle = evaluateAngle(first, axis);
  return angle.ok ? acceptInput({ angleDeg: angle.value }) : angle;
}
