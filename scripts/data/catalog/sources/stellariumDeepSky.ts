import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";

import { DEG_PER_RAD } from "@/core/math/scalar";
import { createDirection, type Vector } from "@/core/math/vector";

import type { BuildContext } from "../../buildContext";
import { readStellariumText } from "./textSources";

export const LY_PER_PARSEC = 3.26156;

export interface StellariumDeepSkyObject {
  /** Such as "NGC 224", "M 31", "C 14" and "Sh2 155". */
  designations: string[];
  direction: Vector<"j2000">;
  visualMagnitude: number | null;
  morphology: string;
  majorAxisArcmin: number | null;
  minorAxisArcmin: number | null;
  positionAngleDeg: number | null;
  distanceLy: number | null;
}

// prettier-ignore
const CATALOG_COLUMNS = ["NGC", "IC", "M", "C", "B", "Sh2", "vdB", "RCW", "LDN", "LBN", "Cr", "Mel", "PGC", "UGC"];
/** The cross-references that end each record: s is a string and i an integer. */
const UNUSED_FIELD_TYPES = "siisssssssiiiii";
const NULL_STRING_LENGTH = 0xffffffff;
const NULL_MAGNITUDE = 99;

/** Reads the big-endian values of a Qt data stream in sequence. */
function createStreamReader(buffer: Buffer) {
  let offset = 0;
  function readBytes(byteCount: number): Buffer {
    offset += byteCount;
    return buffer.subarray(offset - byteCount, offset);
  }
  const readInteger = () => readBytes(4).readUInt32BE();
  const readDoubles = (count: number) => Array.from({ length: count }, () => readBytes(8).readDoubleBE());
  function readString(): string {
    const byteCount = readInteger();
    return byteCount === NULL_STRING_LENGTH ? "" : readBytes(byteCount).swap16().toString("utf16le");
  }
  return { readInteger, readDoubles, readString, isAtEnd: () => offset >= buffer.length };
}

function readObject(stream: ReturnType<typeof createStreamReader>): StellariumDeepSkyObject {
  stream.readInteger(); // Row id.
  const [raRad, decRad, , visualMagnitude] = stream.readDoubles(4);
  stream.readInteger(); // Object type.
  const morphology = stream.readString();
  const axesArcmin = stream.readDoubles(2).map((axisDeg) => axisDeg * 60);
  const positionAngleDeg = stream.readInteger();
  const distanceKpc = stream.readDoubles(6)[4];
  const numbers = CATALOG_COLUMNS.map(stream.readInteger);
  for (const fieldType of UNUSED_FIELD_TYPES) {
    if (fieldType === "s") stream.readString();
    else stream.readInteger();
  }
  return {
    designations: CATALOG_COLUMNS.flatMap((catalog, index) => (numbers[index] ? [`${catalog} ${numbers[index]}`] : [])),
    direction: createDirection(raRad * DEG_PER_RAD, decRad * DEG_PER_RAD),
    visualMagnitude: visualMagnitude < NULL_MAGNITUDE ? visualMagnitude : null,
    morphology,
    majorAxisArcmin: Math.max(...axesArcmin) || null,
    minorAxisArcmin: Math.min(...axesArcmin) || null,
    positionAngleDeg: positionAngleDeg || null,
    distanceLy: distanceKpc * 1000 * LY_PER_PARSEC || null,
  };
}

/** Returns Stellarium's deep-sky catalogue by designation. The first object that has a designation keeps it. */
export function readStellariumDeepSky(context: BuildContext): Map<string, StellariumDeepSkyObject> {
  const file = readFileSync(context.getSourcePath("stellarium", "nebulae/default/catalog.dat"));
  const stream = createStreamReader(gunzipSync(file));
  stream.readString(); // Version.
  stream.readString(); // Edition.
  const objectsByDesignation = new Map<string, StellariumDeepSkyObject>();
  while (!stream.isAtEnd()) {
    const object = readObject(stream);
    for (const designation of object.designations) {
      if (!objectsByDesignation.has(designation)) objectsByDesignation.set(designation, object);
    }
  }
  return objectsByDesignation;
}

/** Returns the NGC and IC nicknames that Stellarium marks as well known, or attributes to Wikipedia or to two sources. */
export function readAttestedNames(context: BuildContext): { designation: string; name: string }[] {
  const text = readStellariumText(context, "nebulae/default/names.dat");
  return [...text.matchAll(/^(NGC|IC) +(\d+) +_\("(.+)"\) *#(.*)/gm)]
    .filter(([, , , , references]) => /WK|WP|,/.test(references))
    .map(([, catalog, number, name]) => ({ designation: `${catalog} ${number}`, name }));
}
