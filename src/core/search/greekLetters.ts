// In code point order from U+03B1. Sigma has two forms.
// prettier-ignore
const GREEK_LETTER_NAMES = [
  "alpha", "beta", "gamma", "delta", "epsilon", "zeta", "eta", "theta", "iota", "kappa", "lambda", "mu", "nu",
  "xi", "omicron", "pi", "rho", "sigma", "sigma", "tau", "upsilon", "phi", "chi", "psi", "omega",
];

/** `letter` must be one of α to ω. */
export function getGreekLetterName(letter: string): string {
  return GREEK_LETTER_NAMES[letter.charCodeAt(0) - "α".charCodeAt(0)];
}
