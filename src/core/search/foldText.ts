/** Latin letters that Unicode decomposition leaves intact. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ħ: "h",
  ı: "i",
};

/**
 * Normalises text for matching: lower case, no accents, apostrophes or invisible format characters, and one space for
 * each run of other punctuation or white space. "  Boötes’ Kite" becomes "bootes kite".
 */
export function foldText(text: string): string {
  return (
    text
      // Apostrophes go first, because decomposition turns U+00B4 into a space and an accent.
      .replace(/['`´‘’ʻʼ]/g, "")
      .normalize("NFKD")
      .toLowerCase()
      .replace(/[\p{M}\p{Cf}]/gu, "")
      .replace(/[ßæœøłđðþħı]/g, (letter) => LETTER_REPLACEMENTS[letter])
      .replace(/[^\p{L}\p{N}]+/gu, " ")
      .trim()
  );
}
