import { readFileSync } from "node:fs";

import initSqlJs from "sql.js";

import { createDirection, type Vector } from "@/core/math/vector";

import type { BuildContext } from "../../buildContext";

export interface OpenNgcEntry {
  /** Such as "NGC 224", "NGC 61A", "NGC 2402 NED01" or, for the two Messier objects outside NGC and IC, "M 45". */
  designation: string;
  messierNumber: number | null;
  /** The KStars object type. */
  typeCode: number;
  direction: Vector<"j2000">;
  /** Usually B, not V. */
  magnitude: number | null;
  majorAxisArcmin: number | null;
  minorAxisArcmin: number | null;
  positionAngleDeg: number | null;
}

const QUERY = `
  SELECT catalog_identifier, name, long_name, type, ra, dec, magnitude, major_axis, minor_axis, position_angle
  FROM cat ORDER BY catalog_identifier LIKE 'IC%', catalog_identifier`;

/** Returns the entries in catalogue order, NGC before IC. */
export async function readOpenNgc(context: BuildContext): Promise<OpenNgcEntry[]> {
  const { Database } = await initSqlJs();
  const database = new Database(readFileSync(context.getSourcePath("kstars", "OpenNGC.kscat")));
  const [{ values }] = database.exec(QUERY);
  database.close();
  return values.map(([identifier, name, longName, type, raDeg, decDeg, magnitude, major, minor, positionAngle]) => ({
    designation: String(identifier).replace(/^(NGC|IC)0*/, "$1 "),
    messierNumber: Number(/\bM (\d+)/.exec(`${name}, ${longName}`)?.[1]) || null,
    typeCode: Number(type),
    direction: createDirection(Number(raDeg), Number(decDeg)),
    magnitude: Number(magnitude) || null,
    majorAxisArcmin: Number(major) || null,
    minorAxisArcmin: Number(minor) || null,
    positionAngleDeg: typeof positionAngle === "number" ? positionAngle : null,
  }));
}
