import type { Credit } from "@/core/catalog/credit";

import { writeAsset, type BuildContext } from "../buildContext";
import { buildDeltaTTable } from "../ephemeris/deltaTTable";
import { buildMoonSeries } from "../ephemeris/moonSeries";
import { buildPlanetSeries } from "../ephemeris/planetSeries";
import { buildPlutoTable } from "../ephemeris/plutoTable";

export async function buildAssets(context: BuildContext): Promise<Credit[]> {
  writeAsset("ephemeris/planets.json", JSON.stringify(await buildPlanetSeries(context)));
  writeAsset("ephemeris/moon.json", JSON.stringify(await buildMoonSeries(context)));
  writeAsset("ephemeris/pluto.json", JSON.stringify(buildPlutoTable()));
  writeAsset("ephemeris/delta_t.json", JSON.stringify(buildDeltaTTable()));

  return [
    { subject: "Planet positions", author: "VSOP87 by P. Bretagnon and G. Francou, from astronomia", license: "MIT" },
    { subject: "Moon positions", author: "ELP/MPP02 by J. Chapront and G. Francou, from astronomia", license: "MIT" },
    { subject: "Pluto, Jupiter's moons and rotation axes", author: "Astronomy Engine by Don Cross", license: "MIT" },
    {
      subject: "Earth's rotation (ΔT)",
      author: "F. R. Stephenson, L. V. Morrison, C. Y. Hohenkerk and the IERS, as evaluated by Swiss Ephemeris",
      license: "Published figures",
    },
    { subject: "Meteor showers", author: "International Meteor Organization", license: "Published figures" },
  ];
}
