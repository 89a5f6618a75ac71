import { KM_PER_AU } from "astronomy-engine";

import type { OrbitSeries } from "@/core/astro/series";

import type { BuildContext } from "../buildContext";
import { loadAstronomiaData, type CoefficientTable, type SphericalTables } from "./astronomiaData";
import { packSeries, RAD_PER_ARCSEC, TRUNCATION_RAD, type Term } from "./terms";

interface LunarTables extends SphericalTables {
  /** The polynomial of the mean longitude, in radians. */
  W1: number[];
}

/** An error of 0.1 km in distance changes the Moon's parallax by 0.001″. */
const RADIUS_THRESHOLD_AU = 0.1 / KM_PER_AU;

/**
 * An ELP term is A·sin(φ + ε), where φ is linear in T and ε holds the higher powers. In 1800–2200 ε is small, so the
 * term equals A·sin φ + A·ε·cos φ, which has the form of the planetary terms.
 */
function readTerms(table: CoefficientTable, unitScale: number): Term[] {
  return Object.entries(table).flatMap(([power, rows]) =>
    rows.flatMap(([amplitude, phaseRad, radPerCentury, ...higherPhaseCoefficients]) => [
      { power: Number(power), amplitude: amplitude * unitScale, phaseRad: phaseRad - Math.PI / 2, radPerCentury },
      ...higherPhaseCoefficients.map((coefficient, index) => ({
        power: Number(power) + index + 2,
        amplitude: amplitude * unitScale * coefficient,
        phaseRad,
        radPerCentury,
      })),
    ]),
  );
}

/** Returns the truncated ELP/MPP02 series. */
export async function buildMoonSeries(context: BuildContext): Promise<OrbitSeries> {
  const tables = await loadAstronomiaData<LunarTables>(context, "elpMppDe");
  const meanLongitudeTerms = tables.W1.map((amplitude, power) => ({ power, amplitude, phaseRad: 0, radPerCentury: 0 }));
  return {
    lonRad: packSeries([...meanLongitudeTerms, ...readTerms(tables.L, RAD_PER_ARCSEC)], TRUNCATION_RAD),
    latRad: packSeries(readTerms(tables.B, RAD_PER_ARCSEC), TRUNCATION_RAD),
    radiusAu: packSeries(readTerms(tables.R, 1 / KM_PER_AU), RADIUS_THRESHOLD_AU),
  };
}
