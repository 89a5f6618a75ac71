import { createDirection } from "@/core/math/vector";

import type { DeepSkyKind, DeepSkyObject } from "../types";

/** The stored form of a deep-sky object. */
export type DeepSkyRow = [
  identity: [id: string, designation: string, commonName: string | null, aliases: readonly string[]],
  classification: [kind: DeepSkyKind, typeLabel: string, messierNumber: number | null, caldwellNumber: number | null],
  position: [raDeg: number, decDeg: number, distanceLy: number | null],
  shape: [majorAxisArcmin: number | null, minorAxisArcmin: number | null, positionAngleDeg: number | null],
  visibility: [magnitude: number | null, maxFovDeg: number],
];

export function decodeDeepSkyRow(row: DeepSkyRow): DeepSkyObject {
  const [
    [id, designation, commonName, aliases],
    [kind, typeLabel, messierNumber, caldwellNumber],
    [raDeg, decDeg, distanceLy],
    [majorAxisArcmin, minorAxisArcmin, positionAngleDeg],
    [magnitude, maxFovDeg],
  ] = row;
  return {
    id,
    type: "deepSky",
    name: commonName ?? designation,
    designation,
    aliases,
    kind,
    typeLabel,
    messierNumber,
    caldwellNumber,
    target: { kind: "fixed", direction: createDirection(raDeg, decDeg) },
    distanceLy,
    majorAxisArcmin,
    minorAxisArcmin,
    positionAngleDeg,
    magnitude,
    maxFovDeg,
  };
}
