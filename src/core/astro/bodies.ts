import { Body, KM_PER_AU } from "astronomy-engine";

import { DEG_PER_RAD } from "@/core/math/scalar";

import type { BodyId, BodyTarget } from "./types";

interface BodyConstants {
  equatorialRadiusKm: number;
  /** 1 − polar radius / equatorial radius. */
  flattening: number;
  /** The body whose IAU rotation model applies. Jupiter's moons share its pole to within 1°. */
  rotationModel: Body;
}

/** The radii are those of the IAU Working Group on Cartographic Coordinates and Rotational Elements. */
export const BODY_CONSTANTS: Record<BodyId, BodyConstants> = {
  sun: { equatorialRadiusKm: 696_000, flattening: 0, rotationModel: Body.Sun },
  // The mean radius of the limb with its mountains, which eclipse and occultation predictions use.
  moon: { equatorialRadiusKm: 1738.15, flattening: 0, rotationModel: Body.Moon },
  mercury: { equatorialRadiusKm: 2439.7, flattening: 0, rotationModel: Body.Mercury },
  venus: { equatorialRadiusKm: 6051.8, flattening: 0, rotationModel: Body.Venus },
  mars: { equatorialRadiusKm: 3396.2, flattening: 0.00589, rotationModel: Body.Mars },
  jupiter: { equatorialRadiusKm: 71_492, flattening: 0.06487, rotationModel: Body.Jupiter },
  saturn: { equatorialRadiusKm: 60_268, flattening: 0.09796, rotationModel: Body.Saturn },
  uranus: { equatorialRadiusKm: 25_559, flattening: 0.02293, rotationModel: Body.Uranus },
  neptune: { equatorialRadiusKm: 24_764, flattening: 0.01708, rotationModel: Body.Neptune },
  pluto: { equatorialRadiusKm: 1188.3, flattening: 0, rotationModel: Body.Pluto },
  io: { equatorialRadiusKm: 1821.6, flattening: 0, rotationModel: Body.Jupiter },
  europa: { equatorialRadiusKm: 1560.8, flattening: 0, rotationModel: Body.Jupiter },
  ganymede: { equatorialRadiusKm: 2631.2, flattening: 0, rotationModel: Body.Jupiter },
  callisto: { equatorialRadiusKm: 2410.3, flattening: 0, rotationModel: Body.Jupiter },
};

export const EARTH_EQUATORIAL_RADIUS_KM = 6378.137;

export function createBodyTarget(bodyId: BodyId): BodyTarget {
  return { kind: "body", bodyId };
}

export function getAngularRadiusDeg(radiusKm: number, distanceAu: number): number {
  return Math.asin(radiusKm / (distanceAu * KM_PER_AU)) * DEG_PER_RAD;
}
