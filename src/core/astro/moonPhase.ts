import { MS_PER_DAY } from "@/core/time/units";

import { createBodyTarget } from "./bodies";
import { getLongitudeFromSunDeg } from "./geocentric";
import { createSky } from "./sky";
import type { Site } from "./types";

export interface MoonPhase {
  illuminatedFraction: number;
  isWaxing: boolean;
}

export interface NamedMoonPhase extends MoonPhase {
  name: string;
}

const PRINCIPAL_PHASE_NAMES = ["New", "First quarter", "Full", "Last quarter"];
const INTERMEDIATE_PHASE_NAMES = ["Waxing crescent", "Waxing gibbous", "Waning gibbous", "Waning crescent"];

/** Returns 0 at new Moon, 90 at first quarter, 180 at full Moon and 270 at last quarter. */
export function getMoonPhaseDeg(utcMs: number): number {
  return getLongitudeFromSunDeg(createBodyTarget("moon"), utcMs);
}

/** A principal phase gives its name to the 12 hours on each side of it, and to a Moon that rounds to 0% or 100% lit. */
function getPhaseName(utcMs: number, illuminatedFraction: number): string {
  const [newName, , fullName] = PRINCIPAL_PHASE_NAMES;
  if (illuminatedFraction < 0.005) return newName;
  if (illuminatedFraction >= 0.995) return fullName;
  const startQuadrant = Math.floor(getMoonPhaseDeg(utcMs - MS_PER_DAY / 2) / 90);
  const endQuadrant = Math.floor(getMoonPhaseDeg(utcMs + MS_PER_DAY / 2) / 90);
  return (startQuadrant === endQuadrant ? INTERMEDIATE_PHASE_NAMES : PRINCIPAL_PHASE_NAMES)[endQuadrant];
}

export function getMoonPhase(site: Site, utcMs: number): NamedMoonPhase {
  const { illuminatedFraction } = createSky(site, utcMs).getBody("moon");
  return {
    name: `${getPhaseName(utcMs, illuminatedFraction)} Moon`,
    illuminatedFraction,
    isWaxing: getMoonPhaseDeg(utcMs) < 180,
  };
}
