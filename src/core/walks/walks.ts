import { POLE_WALKS } from "./texts/poles";
import { SEASON_WALKS } from "./texts/seasons";
import { SOLAR_SYSTEM_WALKS } from "./texts/solarSystem";
import type { Walk } from "./types";

export const WALKS: readonly Walk[] = [...SEASON_WALKS, ...POLE_WALKS, ...SOLAR_SYSTEM_WALKS];

export function getWalk(walkId: string): Walk {
  const walk = WALKS.find(({ id }) => id === walkId);
  if (!walk) throw new Error(`Unknown walk id "${walkId}". Valid ids: ${WALKS.map(({ id }) => id).join(", ")}.`);
  return walk;
}
