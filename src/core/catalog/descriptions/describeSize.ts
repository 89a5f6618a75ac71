import { formatLightYears, formatNumber, formatSignificant } from "@/core/format/formatNumber";
import { RAD_PER_DEG } from "@/core/math/scalar";

import type { DeepSkyObject } from "../types";
import { selectPhrase, type PhraseTable } from "./sentences";

const MOON_DIAMETER_ARCMIN = 31;
const MIN_QUOTED_ELONGATION = 2.5;
const MAX_FRACTIONAL_MOON_WIDTHS = 1.2;

/** Each limit is the geometric mean of the two fractions that it separates. */
const FRACTION_BY_MOON_WIDTHS: PhraseTable = [
  { max: 0.0082, phrase: "less than a hundredth of" },
  { max: 0.014, phrase: "about a hundredth of" },
  { max: 0.026, phrase: "about a fiftieth of" },
  { max: 0.041, phrase: "about a thirtieth of" },
  { max: 0.058, phrase: "about a twentieth of" },
  { max: 0.082, phrase: "about a fifteenth of" },
  { max: 0.12, phrase: "about a tenth of" },
  { max: 0.17, phrase: "about a seventh of" },
  { max: 0.22, phrase: "about a fifth of" },
  { max: 0.29, phrase: "about a quarter of" },
  { max: 0.41, phrase: "about a third of" },
  { max: 0.61, phrase: "about half" },
  { max: 0.87, phrase: "about three-quarters of" },
  { max: Infinity, phrase: "about" },
];

function compareWithMoon(sizeArcmin: number): string {
  const moonWidths = sizeArcmin / MOON_DIAMETER_ARCMIN;
  const multiple =
    moonWidths > MAX_FRACTIONAL_MOON_WIDTHS
      ? `about ${formatSignificant(moonWidths, 2)} times`
      : selectPhrase(FRACTION_BY_MOON_WIDTHS, moonWidths);
  return `${multiple} the width of the full Moon`;
}

/** Describes the apparent size and, where the data allows, the elongation and the true size. */
export function describeSize({ majorAxisArcmin, minorAxisArcmin, distanceLy }: DeepSkyObject): string | undefined {
  if (!majorAxisArcmin) return undefined;
  const elongation = minorAxisArcmin ? majorAxisArcmin / minorAxisArcmin : 1;
  const opening =
    elongation >= MIN_QUOTED_ELONGATION
      ? `Some ${formatNumber(elongation)} times as long as it is wide, it spans`
      : "In our sky it spans";
  const apparentSize = `${opening} ${compareWithMoon(majorAxisArcmin)}`;
  if (distanceLy === null) return `${apparentSize}.`;
  const sizeLy = distanceLy * (majorAxisArcmin / 60) * RAD_PER_DEG;
  return `${apparentSize}, which at that distance is roughly ${formatLightYears(sizeLy, 1)}.`;
}
