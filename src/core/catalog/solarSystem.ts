import type { BodyId } from "@/core/astro/types";

import type { SolarSystemObject } from "./types";

function createBody(
  bodyId: BodyId,
  type: SolarSystemObject["type"],
  typeLabel: string,
  aliases: readonly string[] = [],
): SolarSystemObject {
  const name = bodyId[0].toUpperCase() + bodyId.slice(1);
  const target = { kind: "body", bodyId } as const;
  return { id: bodyId, type, name, aliases, typeLabel, magnitude: null, distanceLy: null, target };
}

const OBJECTS_BY_BODY_ID: Record<BodyId, SolarSystemObject> = {
  sun: createBody("sun", "sun", "Star", ["Sol"]),
  moon: createBody("moon", "moon", "Earth’s moon", ["Luna"]),
  venus: createBody("venus", "planet", "Planet", ["Morning Star", "Evening Star"]),
  jupiter: createBody("jupiter", "planet", "Planet"),
  mars: createBody("mars", "planet", "Planet", ["Red Planet"]),
  saturn: createBody("saturn", "planet", "Planet"),
  mercury: createBody("mercury", "planet", "Planet"),
  uranus: createBody("uranus", "planet", "Planet"),
  neptune: createBody("neptune", "planet", "Planet"),
  pluto: createBody("pluto", "planet", "Dwarf planet"),
  io: createBody("io", "moon", "Moon of Jupiter", ["Jupiter I"]),
  europa: createBody("europa", "moon", "Moon of Jupiter", ["Jupiter II"]),
  ganymede: createBody("ganymede", "moon", "Moon of Jupiter", ["Jupiter III"]),
  callisto: createBody("callisto", "moon", "Moon of Jupiter", ["Jupiter IV"]),
};

/** Most prominent first. */
export const SOLAR_SYSTEM_OBJECTS: readonly SolarSystemObject[] = Object.values(OBJECTS_BY_BODY_ID);

export function getSolarSystemObject(bodyId: BodyId): SolarSystemObject {
  return OBJECTS_BY_BODY_ID[bodyId];
}
