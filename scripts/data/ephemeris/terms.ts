import type { PoissonSeries } from "@/core/astro/series";

/** amplitude · T^power · cos(phaseRad + radPerCentury · T), with T in Julian centuries since J2000. */
export interface Term {
  power: number;
  amplitude: number;
  phaseRad: number;
  radPerCentury: number;
}

export const RAD_PER_ARCSEC = Math.PI / 648_000;

/** A term is kept if it can displace a body by this angle, as seen from Earth. */
export const TRUNCATION_RAD = 0.02 * RAD_PER_ARCSEC;

/** The largest |T| in 1800–2200. */
const MAX_CENTURIES = 2.01;

function roundToResolution(value: number, resolution: number): number {
  return Number(value.toFixed(Math.max(0, Math.ceil(-Math.log10(resolution)))));
}

/** Drops the terms that stay under `threshold` in 1800–2200, and the digits that contribute under 2% of it. */
export function packSeries(terms: readonly Term[], threshold: number): PoissonSeries {
  const resolution = 0.02 * threshold;
  const series: number[][] = [];
  for (const { power, amplitude, phaseRad, radPerCentury } of terms) {
    const maxValue = Math.abs(amplitude) * MAX_CENTURIES ** power;
    if (maxValue < threshold) continue;
    while (series.length <= power) series.push([]);
    series[power].push(
      roundToResolution(amplitude, resolution / MAX_CENTURIES ** power),
      roundToResolution(phaseRad, resolution / maxValue),
      roundToResolution(radPerCentury, resolution / maxValue / MAX_CENTURIES),
    );
  }
  return series;
}
