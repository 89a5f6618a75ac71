import { normalizeNumericText } from "@/core/input/normalizeNumericText";

/** The syntax of one angle, before its range and hemisphere are checked. */
export interface AngleSyntax {
  /** "+", "-" or "". */
  sign: string;
  /** "N", "S", "E", "W" or "". */
  hemisphere: string;
  /** Degrees, then minutes and seconds where given. */
  components: number[];
}

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const SECONDS = `(?: ?[':] ?| )(${NUMBER})(?: ?")?`;
const MINUTES = `(?: ?[°:] ?| )(${NUMBER})(?: ?'|${SECONDS})?`;
const ANGLE_PATTERN = new RegExp(`^([nsew]?) ?([+-]?) ?(${NUMBER}|[.,]\\d+)(?: ?°|${MINUTES})? ?([nsew]?)$`);

/** In order of precedence. A bare comma is last because it may be a decimal mark. */
const PAIR_SEPARATORS = [";", "/", ", ", " ", ","];

/** Pasted text that contains a position. Each pattern captures the latitude and the longitude. */
const EMBEDDED_PAIR_PATTERNS = [
  // A Google Maps link: its pin, which takes precedence over its view centre.
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /(?:\/@|[?&](?:q|ll)=|^geo:)(-?[\d.]+),(-?[\d.]+)/,
  // Wikipedia copies three notations, separated by slashes. The last is decimal.
  /\/ (-?[\d.]+); (-?[\d.]+)/,
  /^lat(?:itude)?[:= ]+(.{1,40}?)[,; ]+(?:lng|lon|long|longitude)[:= ]+(.+)$/,
];

function extractEmbeddedPair(text: string): string {
  const match = EMBEDDED_PAIR_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  return match ? `${match[1]};${match[2]}` : text;
}

/** Reduces the notations for coordinates to the symbols of `ANGLE_PATTERN`. */
export function normalizeCoordinateText(text: string): string {
  return (
    extractEmbeddedPair(normalizeNumericText(text))
      .replace(/^coordinates:?|[()[\]]|[.,;]$/g, "")
      // In "54m 36s" the "s" means seconds. Anywhere else it means south.
      .replace(/(\d( ?)m ?[\d.,]+)\2s(?![a-z]{2})/g, '$1"')
      .replace(/north|south|east|west/g, (word) => word[0])
      .replace(/sec(onds?)?/g, '"')
      .replace(/min(utes?)?|m/g, "'")
      .replace(/deg(rees?)?|[dº˚*]/g, "°")
      .replace(/\b(\d{1,3})-(\d\d?)-(?=\d)/g, "$1 $2 ")
      .replace(/ ?([nsew]) ?/g, " $1 ")
      .trim()
  );
}

function matchAngle(text: string): AngleSyntax | undefined {
  const match = ANGLE_PATTERN.exec(text.trim());
  if (!match) return undefined;

  const [, prefix, sign, degrees, minutes, seconds, suffix] = match;
  const componentTexts = [degrees, minutes, seconds].filter(Boolean).map((digits) => digits.replace(",", "."));
  const hasMisplacedFraction = componentTexts.slice(0, -1).some((digits) => digits.includes("."));
  if (hasMisplacedFraction || (prefix && suffix)) return undefined;
  return { sign, hemisphere: (prefix || suffix).toUpperCase(), components: componentTexts.map(Number) };
}

/** A space also separates degrees from minutes, so it splits a pair only if both halves have the same notation. */
function haveSameNotation(first: AngleSyntax, second: AngleSyntax): boolean {
  if (first.hemisphere || second.hemisphere) return Boolean(first.hemisphere && second.hemisphere);
  return first.components.length === second.components.length;
}

function listPairs(text: string, separator: string): AngleSyntax[][] {
  const segments = text.split(separator);
  return segments.flatMap((_, splitIndex) => {
    const first = matchAngle(segments.slice(0, splitIndex).join(separator));
    const second = matchAngle(segments.slice(splitIndex).join(separator));
    return first && second && (separator !== " " || haveSameNotation(first, second)) ? [[first, second]] : [];
  });
}

/** Returns each way to parse `normalizedText` as one angle or a pair. More than one means that it is ambiguous. */
export function listAngleInterpretations(normalizedText: string): AngleSyntax[][] {
  const angle = matchAngle(normalizedText);
  if (angle) return [[angle]];

  for (const separator of PAIR_SEPARATORS) {
    const pairs = listPairs(normalizedText, separator);
    if (pairs.length === 0) continue;
    // "48, 14" is a pair, or 48.14 with a space after its decimal comma.
    const joinedAngle = matchAngle(normalizedText.replace(/ ?, ?/, ","));
    return joinedAngle?.components.length === 1 ? [[joinedAngle], ...pairs] : pairs;
  }
  return [];
}
