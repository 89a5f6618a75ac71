/** Things that people search for and the catalogue does not hold. Each pattern matches words of a folded query. */
const MISSING_SUBJECTS = [
  {
    pattern: /\b(iss|space station|satellites?|starlink)\b/,
    notice: "Alidade does not track artificial satellites.",
  },
  {
    pattern: /\b(comets?|halleys?|asteroids?|ceres|vesta|pallas)\b/,
    notice: "Alidade does not track comets or asteroids.",
  },
  {
    pattern: /\b(titan|enceladus|rhea|triton|phobos|deimos|charon)\b/,
    notice: "The only moons in Alidade are our own and Jupiter’s four largest.",
  },
  {
    pattern: /\b(meteors?|shooting stars?|eclipses?|(perse|gemin|leon|lyr|orion|quadrant|taur|aquari|urs)ids?)\b/,
    notice: "Meteor showers and eclipses are in Events, which opens from Tonight.",
  },
  {
    pattern: /^(planet )?earth$/,
    notice: "You are standing on it: Alidade shows the sky as seen from the Earth.",
  },
];

/** Explains why a query with no match has none. Returns undefined unless `words` name a subject that is left out. */
export function describeMissingSubject(words: readonly string[]): string | undefined {
  return MISSING_SUBJECTS.find(({ pattern }) => pattern.test(words.join(" ")))?.notice;
}
