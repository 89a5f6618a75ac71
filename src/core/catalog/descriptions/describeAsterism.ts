import { formatNumber } from "@/core/format/formatNumber";
import { getSeparationDeg } from "@/core/math/vector";

import type { Asterism, Figure } from "../types";
import { joinSentences, selectPhrase, type PhraseTable } from "./sentences";

const COMPARISON_BY_SPAN_DEG: PhraseTable = [
  { max: 6, phrase: "small enough to fit in one view through binoculars" },
  { max: 8, phrase: "a little less than your fist at arm’s length" },
  { max: 12, phrase: "roughly the width of your fist at arm’s length" },
  { max: 18, phrase: "rather more than your fist at arm’s length" },
  { max: 26, phrase: "roughly the span of your spread hand at arm’s length" },
  { max: Infinity, phrase: "more than your spread hand covers at arm’s length" },
];

/** The greatest separation of any two vertices. */
function getSpanDeg({ vertices }: Figure): number {
  return Math.max(...vertices.flatMap((a) => vertices.map((b) => getSeparationDeg(a.direction, b.direction))));
}

export function describeAsterism(asterism: Asterism, constellationName: string | undefined): string {
  const spanDeg = getSpanDeg(asterism.figure);
  const span = spanDeg < 2 ? "less than 2 degrees" : `about ${formatNumber(spanDeg)} degrees`;
  // An asterism can cross several constellations, so the text places only its centre.
  const opening = constellationName ? `Centred in ${constellationName}, it` : "It";
  return joinSentences([
    asterism.typeLabel === "Guide line"
      ? "This is a guide line: an imaginary path that leads from easily recognised stars to another part of the sky."
      : "This is an asterism: an informal pattern of stars, rather than one of the 88 official constellations.",
    `${opening} measures ${span} from end to end, ${selectPhrase(COMPARISON_BY_SPAN_DEG, spanDeg)}.`,
  ]);
}
