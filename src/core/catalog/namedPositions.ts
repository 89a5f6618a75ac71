import type { SkyObject } from "./types";

/** The names of the well-known objects that only a position id identifies. */
export const NAMED_POSITIONS = new Map<string, Pick<SkyObject, "name" | "aliases" | "typeLabel">>([
  [
    "point-1745400s290028",
    {
      name: "Galactic Centre",
      aliases: ["Milky Way Core", "Galactic Center", "Sagittarius A*", "Sgr A*"],
      typeLabel: "Centre of the Milky Way",
    },
  ],
  // Hipparcos did not observe it, so it is a Tycho star.
  ["star-1045035s594104", { name: "Eta Carinae", aliases: ["η Car"], typeLabel: "Variable star" }],
]);
