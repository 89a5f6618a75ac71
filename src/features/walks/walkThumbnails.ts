import andromeda from "@assets/walks/andromeda.webp";
import arcToArcturus from "@assets/walks/arc_to_arcturus.webp";
import findingNorth from "@assets/walks/finding_north.webp";
import findingSouth from "@assets/walks/finding_south.webp";
import galacticCenter from "@assets/walks/galactic_center.webp";
import magellanicClouds from "@assets/walks/magellanic_clouds.webp";
import moon from "@assets/walks/moon.webp";
import orion from "@assets/walks/orion.webp";
import perseus from "@assets/walks/perseus.webp";
import planets from "@assets/walks/planets.webp";
import southernJewels from "@assets/walks/southern_jewels.webp";
import summerTriangle from "@assets/walks/summer_triangle.webp";
import winterHexagon from "@assets/walks/winter_hexagon.webp";

/** By walk id. `npm run tours -- --thumbnails` draws them. */
export const WALK_THUMBNAILS: Record<string, number> = {
  andromeda,
  arc_to_arcturus: arcToArcturus,
  finding_north: findingNorth,
  finding_south: findingSouth,
  galactic_center: galacticCenter,
  magellanic_clouds: magellanicClouds,
  moon,
  orion,
  perseus,
  planets,
  southern_jewels: southernJewels,
  summer_triangle: summerTriangle,
  winter_hexagon: winterHexagon,
};
