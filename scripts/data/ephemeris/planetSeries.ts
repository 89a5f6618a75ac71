import type { OrbitSeries } from "@/core/astro/series";

import type { BuildContext } from "../buildContext";
import { loadAstronomiaData, type CoefficientTable, type SphericalTables } from "./astronomiaData";
import { packSeries, TRUNCATION_RAD, type Term } from "./terms";

/** Each planet's distances from the Sun and from Earth at closest approach. An error in Earth shows most in Venus. */
const CLOSEST_APPROACHES = {
  mercury: { radiusAu: 0.47, distanceAu: 0.54 },
  venus: { radiusAu: 0.73, distanceAu: 0.26 },
  earth: { radiusAu: 1, distanceAu: 0.26 },
  mars: { radiusAu: 1.38, distanceAu: 0.37 },
  jupiter: { radiusAu: 4.95, distanceAu: 3.95 },
  saturn: { radiusAu: 9, distanceAu: 8 },
  uranus: { radiusAu: 18.3, distanceAu: 17.3 },
  neptune: { radiusAu: 29.8, distanceAu: 28.8 },
};

const CENTURIES_PER_MILLENNIUM = 10;

function readTerms(table: CoefficientTable): Term[] {
  return Object.entries(table).flatMap(([power, rows]) =>
    rows.map(([amplitude, phaseRad, radPerMillennium]) => ({
      power: Number(power),
      amplitude: amplitude / CENTURIES_PER_MILLENNIUM ** Number(power),
      phaseRad,
      radPerCentury: radPerMillennium / CENTURIES_PER_MILLENNIUM,
    })),
  );
}

/** Returns the truncated VSOP87B series of each planet, by name. */
export async function buildPlanetSeries(context: BuildContext): Promise<Record<string, OrbitSeries>> {
  const seriesByPlanet: Record<string, OrbitSeries> = {};
  for (const [planetName, { radiusAu, distanceAu }] of Object.entries(CLOSEST_APPROACHES)) {
    const tables = await loadAstronomiaData<SphericalTables>(context, `vsop87B${planetName}`);
    const thresholdAu = TRUNCATION_RAD * distanceAu;
    seriesByPlanet[planetName] = {
      lonRad: packSeries(readTerms(tables.L), thresholdAu / radiusAu),
      latRad: packSeries(readTerms(tables.B), thresholdAu / radiusAu),
      radiusAu: packSeries(readTerms(tables.R), thresholdAu),
    };
  }
  return seriesByPlanet;
}
