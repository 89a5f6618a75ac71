import { createDirection, getSphericalAngles, type Vector } from "@/core/math/vector";

import { NAMED_POSITIONS } from "./namedPositions";
import type { SkyPoint } from "./types";

type PositionIdPrefix = "star" | "point";

const DECISECONDS_PER_DEG = 2400;
const POSITION_ID_PATTERN = /^(star|point)-([01]\d|2[0-3])([0-5]\d)([0-5]\d\d)([ns])(\d\d)([0-5]\d)([0-5]\d)$/;

function splitSexagesimal(totalSeconds: number): string[] {
  const fields = [Math.floor(totalSeconds / 3600), Math.floor(totalSeconds / 60) % 60, totalSeconds % 60];
  return fields.map((field) => String(field).padStart(2, "0"));
}

/** Rounds right ascension to 0.1 s and declination to 1″. */
function getPositionFields(direction: Vector<"j2000">) {
  const { lonDeg, latDeg } = getSphericalAngles(direction);
  const raDeciseconds = Math.round(lonDeg * DECISECONDS_PER_DEG) % (360 * DECISECONDS_PER_DEG);
  const decArcsec = Math.round(latDeg * 3600);
  return {
    ra: splitSexagesimal(Math.floor(raDeciseconds / 10)),
    raTenths: raDeciseconds % 10,
    dec: splitSexagesimal(Math.abs(decArcsec)),
    isSouth: decArcsec < 0,
  };
}

/** Returns an id such as "star-0535164s052323", for RA 05h 35m 16.4s and Dec −05° 23′ 23″. */
export function createPositionId(prefix: PositionIdPrefix, direction: Vector<"j2000">): string {
  const { ra, raTenths, dec, isSouth } = getPositionFields(direction);
  return `${prefix}-${ra.join("")}${raTenths}${isSouth ? "s" : "n"}${dec.join("")}`;
}

export function parsePositionId(prefix: PositionIdPrefix, id: string): Vector<"j2000"> | undefined {
  const match = POSITION_ID_PATTERN.exec(id);
  if (match?.[1] !== prefix) return undefined;
  const [hours, minutes, deciseconds] = match.slice(2, 5).map(Number);
  const [degrees, arcmin, arcsec] = match.slice(6).map(Number);
  const raDeg = (hours * 36000 + minutes * 600 + deciseconds) / DECISECONDS_PER_DEG;
  const unsignedDecDeg = degrees + arcmin / 60 + arcsec / 3600;
  if (unsignedDecDeg > 90) return undefined;
  return createDirection(raDeg, match[5] === "s" ? -unsignedDecDeg : unsignedDecDeg);
}

/** Returns a coordinate designation such as "J053516.4−052323". */
export function formatPositionDesignation(direction: Vector<"j2000">): string {
  const { ra, raTenths, dec, isSouth } = getPositionFields(direction);
  return `J${ra.join("")}.${raTenths}${isSouth ? "−" : "+"}${dec.join("")}`;
}

export function createSkyPoint(direction: Vector<"j2000">): SkyPoint {
  const { ra, raTenths, dec, isSouth } = getPositionFields(direction);
  const id = createPositionId("point", direction);
  return {
    id,
    type: "point",
    name: `${ra[0]}h ${ra[1]}m ${ra[2]}.${raTenths}s, ${isSouth ? "−" : "+"}${dec[0]}° ${dec[1]}′ ${dec[2]}″`,
    aliases: [],
    typeLabel: "Point in the sky",
    magnitude: null,
    distanceLy: null,
    target: { kind: "fixed", direction },
    ...NAMED_POSITIONS.get(id),
  };
}
