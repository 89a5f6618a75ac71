import { readFileSync } from "node:fs";

import { getTangentBasis } from "@/core/math/rotation";
import { addVectors, normalizeVector, scaleVector, type Vector } from "@/core/math/vector";

import type { BuildContext } from "../../buildContext";

export interface StellariumStar {
  /** 0 when the star is not in Hipparcos. */
  hip: number;
  direction: Vector<"j2000">;
  magnitude: number;
  colorIndexBV: number;
  parallaxMas: number;
  spectralType: string;
}

type Triangle = Vector<"j2000">[];

const FILE_NAMES = ["stars_0_0v0_8.cat", "stars_1_0v0_8.cat", "stars_2_0v0_8.cat", "stars_3_1v0_4.cat"];
const HEADER_BYTES = 32;
/** The largest tangent-plane coordinate in an undivided icosahedron face. */
const FACE_EXTENT = 0.7639320225;

const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const B = 1 / Math.hypot(1, GOLDEN_RATIO);
const A = GOLDEN_RATIO * B;
// prettier-ignore
const ICOSAHEDRON_CORNERS: Vector<"j2000">[] = [
  [A, -B, 0], [A, B, 0], [-A, B, 0], [-A, -B, 0], [0, A, -B], [0, A, B],
  [0, -A, B], [0, -A, -B], [-B, 0, A], [B, 0, A], [B, 0, -A], [-B, 0, -A],
];
// prettier-ignore
const ICOSAHEDRON_FACES = [
  [1, 0, 10], [0, 1, 9], [0, 9, 6], [9, 8, 6], [0, 7, 10], [6, 7, 0], [7, 6, 3], [6, 8, 3], [11, 10, 7], [7, 3, 11],
  [3, 2, 11], [2, 3, 8], [10, 11, 4], [2, 4, 11], [5, 4, 2], [2, 8, 5], [4, 1, 10], [4, 5, 1], [5, 9, 1], [8, 9, 5],
];

function splitTriangle([c0, c1, c2]: Triangle): Triangle[] {
  const e0 = normalizeVector(addVectors(c1, c2));
  const e1 = normalizeVector(addVectors(c2, c0));
  const e2 = normalizeVector(addVectors(c0, c1));
  return [
    [c0, e2, e1],
    [e2, c1, e0],
    [e1, e0, c2],
    [e0, e1, e2],
  ];
}

function getZones(level: number): Triangle[] {
  if (level > 0) return getZones(level - 1).flatMap(splitTriangle);
  return ICOSAHEDRON_FACES.map((face) => face.map((cornerIndex) => ICOSAHEDRON_CORNERS[cornerIndex]));
}

/** Decodes a 28-byte record. `x` and `y` are in [−1, 1]. */
function decodeFullRecord(record: Buffer) {
  return {
    hip: record.readUIntLE(0, 3),
    x: record.readInt32LE(4) / (2 ** 31 - 1),
    y: record.readInt32LE(8) / (2 ** 31 - 1),
    colorCode: record[12],
    magnitudeCode: record[13],
    spectrumIndex: record.readUInt16LE(14),
    parallaxMas: record.readInt32LE(24) / 100,
  };
}

/** Decodes a 10-byte record. Bits from the lowest: x 20, y 20, motion 14 and 14, colour 7, magnitude 5. */
function decodeCompactRecord(record: Buffer): ReturnType<typeof decodeFullRecord> {
  return {
    hip: 0,
    x: ((record.readInt32LE(0) << 12) >> 12) / (2 ** 19 - 1),
    y: (record.readInt32LE(1) >> 12) / (2 ** 19 - 1),
    colorCode: (record.readUInt16LE(8) >> 4) & 0x7f,
    magnitudeCode: record[9] >> 3,
    spectrumIndex: 0,
    parallaxMas: 0,
  };
}

function decodeFile(file: Buffer, spectralTypes: readonly string[]): StellariumStar[] {
  const header = Array.from({ length: 8 }, (_, wordIndex) => file.readInt32LE(wordIndex * 4));
  const [, recordType, , , level, minMillimag, rangeMillimag, magnitudeStepCount] = header;
  const recordBytes = recordType === 0 ? 28 : 10;
  const decodeRecord = recordType === 0 ? decodeFullRecord : decodeCompactRecord;
  const zones = getZones(level);
  const zoneExtent = FACE_EXTENT / 2 ** level;
  let offset = HEADER_BYTES + zones.length * 4;

  return zones.flatMap(([c0, c1, c2], zoneIndex) => {
    const center = normalizeVector(addVectors(addVectors(c0, c1), c2));
    const { east, north } = getTangentBasis(center);
    return Array.from({ length: file.readUInt32LE(HEADER_BYTES + zoneIndex * 4) }, () => {
      const record = decodeRecord(file.subarray(offset, offset + recordBytes));
      offset += recordBytes;
      const displacement = addVectors(scaleVector(east, record.x), scaleVector(north, record.y));
      const direction = normalizeVector(addVectors(center, scaleVector(displacement, zoneExtent)));
      return {
        hip: record.hip,
        direction,
        magnitude: (minMillimag + (record.magnitudeCode * rangeMillimag) / magnitudeStepCount) / 1000,
        colorIndexBV: (record.colorCode * 4) / 127 - 0.5,
        parallaxMas: record.parallaxMas,
        spectralType: spectralTypes[record.spectrumIndex],
      };
    });
  });
}

/** Reads Stellarium's Hipparcos and Tycho-2 stars to magnitude 10.5. */
export function readStellariumStars(context: BuildContext): StellariumStar[] {
  const readFile = (name: string) => readFileSync(context.getSourcePath("stellarium", `stars/default/${name}`));
  const spectralTypes = readFile("stars_hip_sp_0v0_4.cat").toString().split("\n");
  return FILE_NAMES.flatMap((fileName) => decodeFile(readFile(fileName), spectralTypes));
}
