const NAMED_SCALES = [
  { factor: 1e9, name: "billion" },
  { factor: 1e6, name: "million" },
];

function roundToSignificantDigits(value: number, significantDigits: number): number {
  return Number(value.toPrecision(significantDigits));
}

/** Formats `value` with exactly `fractionDigits` decimals, thousands separators and a true minus sign: "−1,234.50". */
export function formatNumber(value: number, fractionDigits = 0): string {
  const digits = Math.abs(value).toFixed(fractionDigits);
  const sign = value < 0 && Number(digits) > 0 ? "−" : "";
  return sign + digits.replace(/^\d+/, (integerDigits) => integerDigits.replace(/\B(?=(\d{3})+$)/g, ","));
}

/** Returns "72%" for a `fraction` of 0.72. */
export function formatPercent(fraction: number): string {
  return `${formatNumber(100 * fraction)}%`;
}

/** Rounds `value` to `significantDigits`, without trailing decimal zeros: "0.043", "1,300", "2.5 million". */
export function formatSignificant(value: number, significantDigits: number): string {
  const roundedValue = roundToSignificantDigits(value, significantDigits);
  if (roundedValue === 0) return "0";
  const scale = NAMED_SCALES.find(({ factor }) => Math.abs(roundedValue) >= factor);
  if (scale) return `${formatSignificant(roundedValue / scale.factor, significantDigits)} ${scale.name}`;
  const fractionDigits = significantDigits - 1 - Math.floor(Math.log10(Math.abs(roundedValue)));
  if (fractionDigits <= 0) return formatNumber(roundedValue);
  return formatNumber(roundedValue, fractionDigits).replace(/\.?0+$/, "");
}

/** Formats a distance with its unit: "8.6 light years", "1,340 light years", "2.54 million light years". */
export function formatLightYears(distanceLy: number, significantDigits = 3): string {
  const amount = formatSignificant(distanceLy, significantDigits);
  return amount === "1" ? "1 light year" : `${amount} light years`;
}
