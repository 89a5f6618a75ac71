import { getMoonPhaseDeg } from "@/core/planning/events/moonPhases";

const PRINCIPAL_PHASES = ["New Moon", "First quarter", "Full Moon", "Last quarter"];
const INTERMEDIATE_PHASES = ["Waxing crescent", "Waxing gibbous", "Waning gibbous", "Waning crescent"];

/** Half a day of the Moon's mean motion from the Sun, so that a principal phase keeps its name for about a day. */
const PRINCIPAL_PHASE_TOLERANCE_DEG = 6.1;

export function getMoonPhaseName(utcMs: number): string {
  const phaseDeg = getMoonPhaseDeg(utcMs);
  const nearestQuarter = Math.round(phaseDeg / 90);
  const isPrincipal = Math.abs(phaseDeg - 90 * nearestQuarter) <= PRINCIPAL_PHASE_TOLERANCE_DEG;
  return isPrincipal ? PRINCIPAL_PHASES[nearestQuarter % 4] : INTERMEDIATE_PHASES[Math.floor(phaseDeg / 90)];
}
