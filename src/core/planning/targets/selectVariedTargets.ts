import type { SkyObject } from "@/core/catalog/types";

/** Each pick multiplies the scores of the rest of its kind by this. Planets differ more than two clusters do. */
const REPEAT_FACTOR = 0.78;
const PLANET_REPEAT_FACTOR = 0.95;

function getKind(object: SkyObject): string {
  if (object.type === "deepSky") return object.kind;
  return object.type === "asterism" ? "constellation" : object.type;
}

/** Returns up to `maxCount` of the candidates with a positive score, best first, with runs of one kind broken up. */
export function selectVariedTargets<Candidate extends { object: SkyObject; score: number }>(
  candidates: readonly Candidate[],
  maxCount: number,
): Candidate[] {
  const weightsByKind = new Map<string, number>();
  return candidates
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .map((candidate) => {
      const kind = getKind(candidate.object);
      const weight = weightsByKind.get(kind) ?? 1;
      weightsByKind.set(kind, weight * (kind === "planet" ? PLANET_REPEAT_FACTOR : REPEAT_FACTOR));
      return { candidate, weightedScore: candidate.score * weight };
    })
    .sort((a, b) => b.weightedScore - a.weightedScore)
    .slice(0, maxCount)
    .map(({ candidate }) => candidate);
}
