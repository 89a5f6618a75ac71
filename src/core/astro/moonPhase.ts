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

/** Returns the phase at `utcMs`. It has the name of a principal phase that falls within 12 hours of then. */
export function getMoonPhase(site: Site, utcMs: number): NamedMoonPhase {
  const startQuadrant = Math.floor(getMoonPhaseDeg(utcMs - MS_PER_DAY / 2) / 90);
  const endQuadrant = Math.floor(getMoonPhaseDeg(utcMs + MS_PER_DAY / 2) / 90);
  const names = startQuadrant === endQuadrant ? INTERMEDIATE_PHASE_NAMES : PRINCIPAL_PHASE_NAMES;
  return {
    name: `${names[endQuadrant]} Moon`,
    illuminatedFraction: createSky(site, utcMs).getBody("moon").illuminatedFraction,
    isWaxing: getMoonPhaseDeg(utcMs) < 180,
  };
}
