import type { Rotation } from "@/core/math/rotation";
import type { Vector } from "@/core/math/vector";

/** A position on Earth: geodetic latitude, longitude positive east, and height above sea level. */
export interface Site {
  latDeg: number;
  lonDeg: number;
  elevationM: number;
}

export const PLANET_IDS = ["mercury", "venus", "mars", "jupiter", "saturn", "uranus", "neptune"] as const;
export const JUPITER_MOON_IDS = ["io", "europa", "ganymede", "callisto"] as const;

export type PlanetId = (typeof PLANET_IDS)[number];
export type JupiterMoonId = (typeof JUPITER_MOON_IDS)[number];
export type BodyId = "sun" | "moon" | PlanetId | "pluto" | JupiterMoonId;

export interface BodyTarget {
  kind: "body";
  bodyId: BodyId;
}

export interface FixedTarget {
  kind: "fixed";
  /** Unit vector at epoch J2000. */
  direction: Vector<"j2000">;
  /** Velocity divided by distance, in radians per Julian year. A radial component is optional. */
  properMotion?: Vector<"j2000">;
}

/** Anything that has a direction at a given time. */
export type Target = BodyTarget | FixedTarget;

/** A solar-system body as seen from one site at one instant. */
export interface BodyState {
  bodyId: BodyId;
  /** Topocentric astrometric unit vector: corrected for light time but not aberration, like a catalogue star. */
  direction: Vector<"j2000">;
  /** Unit vector from the body toward the Sun. For the Sun itself, toward the observer. */
  sunDirection: Vector<"j2000">;
  distanceAu: number;
  /** Apparent equatorial diameter. */
  diameterDeg: number;
  /** Geocentric, as almanacs give it. Eclipses are ignored. */
  magnitude: number;
  /** Geocentric. */
  illuminatedFraction: number;
}

/** The sky of one site at one instant. */
export interface Sky {
  site: Site;
  utcMs: number;
  /** Julian years since J2000, for proper motion. */
  yearsSinceJ2000: number;
  j2000ToOfDate: Rotation<"j2000", "ofDate">;
  /** Geometric: refraction is applied afterwards. */
  j2000ToHorizon: Rotation<"j2000", "horizon">;
  /** The site relative to the centre of Earth. */
  sitePositionAu: Vector<"j2000">;
  /** The observer's velocity divided by the speed of light. Adding it to an astrometric direction applies aberration. */
  aberration: Vector<"j2000">;
  /** Computes the body on the first call and memoises it. */
  getBody(bodyId: BodyId): BodyState;
}

/** Where a target is seen, after aberration and refraction. */
export interface Observation {
  direction: Vector<"horizon">;
  azDeg: number;
  altDeg: number;
}

export interface EquatorialCoordinates {
  raHours: number;
  decDeg: number;
}

/** Includes its start and excludes its end. */
export interface TimeInterval {
  startUtcMs: number;
  endUtcMs: number;
}
