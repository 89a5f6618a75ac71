import { getSolarSystemObject } from "@/core/catalog/solarSystem";

import type { EventKind } from "./types";

/** Every star brighter than magnitude 2.1 that the Moon can cover, and the brightest of the Pleiades. */
export const EVENT_STAR_IDS: readonly string[] = [
  "hip17702", // Alcyone
  "hip21421", // Aldebaran
  "hip25428", // Elnath
  "hip49669", // Regulus
  "hip65474", // Spica
  "hip80763", // Antares
  "hip92855", // Nunki
];

export const SUN = getSolarSystemObject("sun");
export const MOON = getSolarSystemObject("moon");
export const BRIGHT_PLANETS = (["mercury", "venus", "mars", "jupiter", "saturn"] as const).map(getSolarSystemObject);
export const FAINT_PLANETS = (["uranus", "neptune"] as const).map(getSolarSystemObject);

/** `geocentricUtcMs` must not depend on the site, so that the id does not either. */
export function createEventId(kind: EventKind, subject: string, geocentricUtcMs: number): string {
  return `${kind}-${subject}-${new Date(geocentricUtcMs).toISOString().slice(0, 10)}`;
}
