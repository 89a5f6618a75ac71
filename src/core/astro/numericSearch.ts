import { isInInterval } from "./timeInterval";
import type { TimeInterval } from "./types";

/** A continuous function of time. */
export type TimeFunction = (utcMs: number) => number;

export interface Crossing {
  utcMs: number;
  isAscending: boolean;
}

interface Sample {
  utcMs: number;
  value: number;
}

const TOLERANCE_MS = 50;
const GOLDEN_SECTION = (3 - Math.sqrt(5)) / 2;

function takeSample(evaluate: TimeFunction, utcMs: number): Sample {
  return { utcMs, value: evaluate(utcMs) };
}

/**
 * Samples at multiples of `stepMs`, with one extra sample beyond each end. Adjacent intervals thus compute identical
 * results near their shared boundary, and no result is lost or reported twice.
 */
function sampleGrid(evaluate: TimeFunction, interval: TimeInterval, stepMs: number): Sample[] {
  const samples: Sample[] = [];
  const lastIndex = Math.ceil(interval.endUtcMs / stepMs) + 1;
  for (let index = Math.floor(interval.startUtcMs / stepMs) - 1; index <= lastIndex; index++) {
    samples.push(takeSample(evaluate, index * stepMs));
  }
  return samples;
}

/** The Illinois variant of false position. The two samples must have opposite signs. */
function refineRoot(evaluate: TimeFunction, first: Sample, second: Sample): number {
  let retained = first;
  let latest = second;
  while (Math.abs(latest.utcMs - retained.utcMs) > TOLERANCE_MS && latest.value !== 0) {
    const fraction = latest.value / (latest.value - retained.value);
    const next = takeSample(evaluate, latest.utcMs + (retained.utcMs - latest.utcMs) * fraction);
    retained = next.value * latest.value < 0 ? latest : { utcMs: retained.utcMs, value: retained.value / 2 };
    latest = next;
  }
  return Math.round(latest.utcMs);
}

/** `evaluate` must have opposite signs at the two ends of `interval`. */
export function findRoot(evaluate: TimeFunction, { startUtcMs, endUtcMs }: TimeInterval): number {
  return refineRoot(evaluate, takeSample(evaluate, startUtcMs), takeSample(evaluate, endUtcMs));
}

/** Golden-section search. If `evaluate` is monotonic in `interval`, the result is at the lower end. */
export function findMinimum(evaluate: TimeFunction, interval: TimeInterval): number {
  let { startUtcMs, endUtcMs } = interval;
  let lowest = takeSample(evaluate, (startUtcMs + endUtcMs) / 2);
  while (endUtcMs - startUtcMs > TOLERANCE_MS) {
    const fartherEndUtcMs = endUtcMs - lowest.utcMs > lowest.utcMs - startUtcMs ? endUtcMs : startUtcMs;
    const probe = takeSample(evaluate, lowest.utcMs + GOLDEN_SECTION * (fartherEndUtcMs - lowest.utcMs));
    const higher = probe.value < lowest.value ? lowest : probe;
    if (higher === lowest) lowest = probe;
    if (higher.utcMs < lowest.utcMs) startUtcMs = higher.utcMs;
    else endUtcMs = higher.utcMs;
  }
  return Math.round(lowest.utcMs);
}

/** Returns the times of the local minima, in order. Extrema must be more than two steps apart. */
export function findLocalMinima(evaluate: TimeFunction, interval: TimeInterval, stepMs: number): number[] {
  const samples = sampleGrid(evaluate, interval, stepMs);
  const minimaUtcMs: number[] = [];
  for (let index = 1; index < samples.length - 1; index++) {
    const previous = samples[index - 1];
    const next = samples[index + 1];
    if (samples[index].value < previous.value && samples[index].value <= next.value) {
      minimaUtcMs.push(findMinimum(evaluate, { startUtcMs: previous.utcMs, endUtcMs: next.utcMs }));
    }
  }
  return minimaUtcMs.filter((utcMs) => isInInterval(utcMs, interval));
}

/** Returns the extremum between three samples of one sign if it has the other sign, and otherwise `current`. */
function refineGrazingSample(evaluate: TimeFunction, previous: Sample, current: Sample, next: Sample): Sample {
  const sign = Math.sign(current.value);
  const previousExcess = sign * (previous.value - current.value);
  const nextExcess = sign * (next.value - current.value);
  const isNearestToZero = previousExcess > 0 && nextExcess >= 0;
  if (!isNearestToZero || Math.abs(current.value) > Math.max(previousExcess, nextExcess)) return current;

  const bracket = { startUtcMs: previous.utcMs, endUtcMs: next.utcMs };
  const extremumUtcMs = findMinimum((utcMs) => sign * evaluate(utcMs), bracket);
  const extremum = takeSample(evaluate, extremumUtcMs);
  return sign * extremum.value < 0 ? extremum : current;
}

/**
 * Returns the zero crossings in order, including pairs that are less than a step apart, as when the Sun rises for
 * a few minutes. Extrema must be more than two steps apart.
 */
export function findCrossings(evaluate: TimeFunction, interval: TimeInterval, stepMs: number): Crossing[] {
  const samples = sampleGrid(evaluate, interval, stepMs);
  const crossings: Crossing[] = [];
  for (let index = 1; index < samples.length; index++) {
    const previous = samples[index - 1];
    if (index + 1 < samples.length) {
      samples[index] = refineGrazingSample(evaluate, previous, samples[index], samples[index + 1]);
    }
    const wasNegative = previous.value < 0;
    const isNegative = samples[index].value < 0;
    if (wasNegative !== isNegative) {
      crossings.push({ utcMs: refineRoot(evaluate, previous, samples[index]), isAscending: wasNegative });
    }
  }
  return crossings.filter(({ utcMs }) => isInInterval(utcMs, interval));
}

/** Returns the parts of `interval` in which `evaluate` is positive, in order. */
export function findPositiveIntervals(evaluate: TimeFunction, interval: TimeInterval, stepMs: number): TimeInterval[] {
  const crossings = findCrossings(evaluate, interval, stepMs);
  if (crossings.length === 0) return evaluate((interval.startUtcMs + interval.endUtcMs) / 2) > 0 ? [interval] : [];

  const intervals: TimeInterval[] = [];
  let { startUtcMs } = interval;
  for (const { utcMs, isAscending } of crossings) {
    if (isAscending) startUtcMs = utcMs;
    else if (utcMs > startUtcMs) intervals.push({ startUtcMs, endUtcMs: utcMs });
  }
  if (crossings[crossings.length - 1].isAscending) intervals.push({ startUtcMs, endUtcMs: interval.endUtcMs });
  return intervals;
}
