import { createSkyPoint } from "@/core/catalog/positionIds";
import { createDirection } from "@/core/math/vector";

import type { SearchResult } from "./types";

const NUMBER_PATTERN = /\d+(?:\.\d+)?/g;
/** One to three numbers, separated and optionally followed by units, colons or spaces. */
const ANGLE_PATTERN = /^[+-]? ?\d+(?:[hdm°': ]+\d+){0,2}(?:\.\d+)?[hdmsn°'" ]*$/;
const COMPACT_PATTERN = /^(?:star )?j? ?(\d\d)(\d\d)(\d\d(?:\.\d+)?)([+-]\d\d)(\d\d)(\d\d(?:\.\d+)?)$/;

function normalizeSymbols(query: string): string {
  const text = query
    .toLowerCase()
    .replace(/[−–—]/g, "-")
    .replace(/[′‘’]/g, "'")
    .replace(/[″“”]/g, '"')
    .replace(/[º˚]/g, "°")
    .normalize("NFKC")
    .replace(/\s+/g, " ")
    .replace(/^r\.?a\.?[ :=]*/, "")
    .replace(/[ ,;/]*decl?\.?[ :=]*/, ";")
    .replace(COMPACT_PATTERN, "$1 $2 $3 $4 $5 $6");
  // A comma between digits is a decimal comma when something else separates the two angles.
  return /.[;/+-]|, |,.*,/.test(text) ? text.replace(/(\d),(\d)/g, "$1.$2") : text;
}

/** Splits at a separator, at the declination's sign or degrees, or else between two equal groups of numbers. */
function splitAngles(text: string): string[] | undefined {
  const match =
    /^(.+?)[,;/](.+)$/.exec(text) ??
    /^(.+?)([+-].+)$/.exec(text) ??
    /^(.+) ([\d.]+ ?[°d].*)$/.exec(text) ??
    /^(\S*[.:h]\S*|.+[ms]) ([\d.:]+)$/.exec(text) ??
    /^(\S+ \S+) ([\d.]+ [\d.]+)$/.exec(text) ??
    /^(\S+ \S+ \S+) ([\d.]+ [\d.]+ [\d.]+(?: ?[ns])?)$/.exec(text);
  const angles = match?.slice(1).map((angle) => angle.trim());
  return angles?.every((angle) => ANGLE_PATTERN.test(angle)) ? angles : undefined;
}

function parseFields(angleText: string): number[] {
  return (angleText.match(NUMBER_PATTERN) ?? []).map(Number);
}

function sumFields([whole, minutes = 0, seconds = 0]: number[]): number {
  return whole + minutes / 60 + seconds / 3600;
}

/** A single number without a unit can be degrees or hours, so it gives both readings. */
function getRaReadingsDeg(raText: string): number[] {
  const fields = parseFields(raText);
  const value = sumFields(fields);
  if (/[°d]/.test(raText)) return [value];
  return raText.includes("h") || fields.length > 1 || value === 0 ? [value * 15] : [value, value * 15];
}

/** A final "s" means seconds in "5d 23m 28s", and south in "5° 23′ S" and "5d 23m 28s S". */
function isSouthern(decText: string): boolean {
  return decText.startsWith("-") || (decText.endsWith("s") && !/m ?[\d.]+ ?s$/.test(decText));
}

/**
 * Reads a J2000 right ascension and declination, such as "5h 35m 17s −5° 23′", "05:35:17 -05:23:28" or "83.82, -5.39".
 * Returns undefined when `query` does not have the form of coordinates.
 */
export function searchCoordinates(query: string): SearchResult | undefined {
  const angles = splitAngles(normalizeSymbols(query));
  if (!angles) return undefined;
  const [raText, decText] = angles;

  if (angles.flatMap((angle) => parseFields(angle).slice(1)).some((field) => field >= 60)) {
    return { objects: [], notice: "Minutes and seconds must be less than 60" };
  }
  const raReadingsDeg = getRaReadingsDeg(raText).filter((raDeg) => raDeg <= 360);
  if (raText.startsWith("-") || raReadingsDeg.length === 0) {
    return { objects: [], notice: "Right ascension must be between 0h and 24h, or 0° and 360°" };
  }
  const decDeg = sumFields(parseFields(decText)) * (isSouthern(decText) ? -1 : 1);
  if (Math.abs(decDeg) > 90) return { objects: [], notice: "Declination must be between −90° and 90°" };

  return { objects: raReadingsDeg.map((raDeg) => createSkyPoint(createDirection(raDeg, decDeg))) };
}
