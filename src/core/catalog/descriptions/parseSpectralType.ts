const TEMPERATURE_CLASSES = ["O", "B", "A", "F", "G", "K", "M"] as const;

export type TemperatureClass = (typeof TEMPERATURE_CLASSES)[number];
export type LuminosityClass = "supergiant" | "giant" | "subgiant" | "mainSequence";
export type SpecialClass = "wolfRayet" | "preWhiteDwarf" | "whiteDwarf" | "hotSubdwarf" | "carbon" | "sType";

export type Spectrum =
  | { kind: "standard"; temperatureClass: TemperatureClass; luminosityClass: LuminosityClass | undefined }
  | { kind: "special"; specialClass: SpecialClass };

const SPECIAL_CLASS_PATTERNS: readonly { specialClass: SpecialClass; pattern: RegExp }[] = [
  { specialClass: "wolfRayet", pattern: /^W[NCOR]/ },
  // Square brackets mark a Wolf–Rayet spectrum in the low-mass central star of a planetary nebula.
  { specialClass: "preWhiteDwarf", pattern: /^(\[W|PG1159)/ },
  { specialClass: "whiteDwarf", pattern: /^D[ABCOQZ]/ },
  { specialClass: "hotSubdwarf", pattern: /^sd[OB]/ },
  // R and N are the older carbon classes. CEMP is a chemical label, not a class.
  { specialClass: "carbon", pattern: /^(C(?!EMP)|R|N)/ },
  { specialClass: "sType", pattern: /^S/ },
];

const LUMINOSITY_CLASS_BY_NUMERAL: Partial<Record<string, LuminosityClass>> = {
  I: "supergiant",
  II: "giant",
  III: "giant",
  IV: "subgiant",
  V: "mainSequence",
};

/** An optional prefix, the class letter, and its subclass or range of subclasses: "K2", "sdF8", "G8/K0", "M5e-M9e". */
const TEMPERATURE_PATTERN = /^(?:sd[:?]?|[dgkh])?([OBAFGKM])[CN]?(?:[/-][OBAFGKM]|[\d.:/+e-])*/;

/** A numeral, an optional second numeral that makes it a range, and an optional mark of doubt: "Iab", "III/IV", "V:". */
const LUMINOSITY_PATTERN = /^([IV]+)[ab]*(?:[/-]([IV]+)[ab]*)?([:?])?/;

/**
 * A plus sign followed by a second spectral type. It excludes a modified subclass ("K2+III"), an abundance index
 * ("G2VFe+0.4", "K0III+Ba1") and a doubtful second spectrum ("K0III(+F)", "K0III+(F)", "sdB+F?").
 */
const COMPOSITE_PATTERN = /[^(]\+(?!Ba|Fe)(?:sd|[dk])?[OBAFGKMDW][^?]*$/;

function parseLuminosityClass(text: string): LuminosityClass | undefined {
  const match = LUMINOSITY_PATTERN.exec(text);
  if (!match) return undefined;
  const [, firstNumeral, secondNumeral = firstNumeral, doubtMark] = match;
  const luminosityClass = LUMINOSITY_CLASS_BY_NUMERAL[firstNumeral];
  const isCertain = !doubtMark && luminosityClass === LUMINOSITY_CLASS_BY_NUMERAL[secondNumeral];
  return isCertain ? luminosityClass : undefined;
}

/**
 * Classifies the first component of a spectral type such as "K1.5III" or "WC8+O7.5III-V". The luminosity class is
 * undefined when it is missing, doubtful or between two classes. Returns undefined for an unrecognised type.
 */
export function parseSpectralType(spectralType: string): Spectrum | undefined {
  const special = SPECIAL_CLASS_PATTERNS.find(({ pattern }) => pattern.test(spectralType));
  if (special) return { kind: "special", specialClass: special.specialClass };

  const match = TEMPERATURE_PATTERN.exec(spectralType);
  const temperatureClass = TEMPERATURE_CLASSES.find((letter) => letter === match?.[1]);
  if (!match || !temperatureClass) return undefined;
  const luminosityClass = parseLuminosityClass(spectralType.slice(match[0].length));
  return { kind: "standard", temperatureClass, luminosityClass };
}

/** Whether `spectralType` records the blended spectra of two or more stars, as "G8III+A2V" does. */
export function isCompositeSpectrum(spectralType: string): boolean {
  return COMPOSITE_PATTERN.test(spectralType);
}
