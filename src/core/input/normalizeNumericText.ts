/** Arabic-Indic, Persian and full-width digits. Each range starts at a multiple of 16. */
const NON_ASCII_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

/** Lower-cases `text`, collapses its white space and converts keyboard variants of digits and signs to ASCII. */
export function normalizeNumericText(text: string): string {
  return text
    .toLowerCase()
    .replace(/\p{Cf}/gu, "")
    .replace(NON_ASCII_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[−‐‑‒–—－]/g, "-")
    .replace(/[\u066b．]/g, ".")
    .replace(/[\u060c，]/g, ",")
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/\s+/g, " ")
    .trim();
}
