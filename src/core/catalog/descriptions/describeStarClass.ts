import type { Star } from "../types";
import {
  parseSpectralType,
  type LuminosityClass,
  type SpecialClass,
  type Spectrum,
  type TemperatureClass,
} from "./parseSpectralType";
import { formatSubject, selectPhrase, type PhraseTable } from "./sentences";
import { getSolarLuminosities } from "./starLuminosity";

interface Definition {
  noun: string;
  predicate: string;
}

const PHRASES_BY_TEMPERATURE_CLASS: Record<TemperatureClass, { color: string; temperature: string }> = {
  O: { color: "blue", temperature: "at least five times as hot as" },
  B: { color: "blue-white", temperature: "far hotter than" },
  A: { color: "white", temperature: "hotter than" },
  F: { color: "yellow-white", temperature: "a little hotter than" },
  G: { color: "yellow", temperature: "roughly as hot as" },
  K: { color: "orange", temperature: "cooler than" },
  M: { color: "red", temperature: "much cooler than" },
};

const DEFINITION_BY_SPECIAL_CLASS: Record<SpecialClass, Definition> = {
  wolfRayet: {
    noun: "Wolf–Rayet star",
    predicate: "is massive, extremely hot and blowing its outer layers into space",
  },
  preWhiteDwarf: { noun: "dying star", predicate: "has shed its outer layers and exposed its hot core" },
  whiteDwarf: { noun: "white dwarf", predicate: "is the leftover core of a star, shrunk to about the size of Earth" },
  hotSubdwarf: {
    noun: "hot subdwarf",
    predicate: "is a small, blue star, probably a former giant that has lost its outer layers",
  },
  carbon: { noun: "carbon star", predicate: "has an atmosphere rich in carbon, which absorbs some of its blue light" },
  sType: {
    noun: "S-type star",
    predicate: "is a cool red giant whose atmosphere is enriched with heavy elements such as zirconium",
  },
};

const LIGHT_BY_COLOR_INDEX: PhraseTable = [
  { max: -0.02, phrase: "a blue-white light" },
  { max: 0.3, phrase: "a white light" },
  { max: 0.58, phrase: "a yellow-white light" },
  { max: 1, phrase: "a yellow light" },
  { max: 1.55, phrase: "an orange light" },
  { max: Infinity, phrase: "an orange-red light" },
];

/** Generous limits on the visual luminosity of each class, in solar units. */
const MAX_WHITE_DWARF_LUMINOSITY = 0.2;
const MAX_MAIN_SEQUENCE_LUMINOSITY: Partial<Record<TemperatureClass, number>> = { F: 30, G: 5, K: 2, M: 0.5 };
const MIN_EVOLVED_LUMINOSITY = { subgiant: 1, giant: 5, supergiant: 100 };

function defineStandardStar(
  temperatureClass: TemperatureClass,
  luminosityClass: LuminosityClass | undefined,
): Definition {
  const { color, temperature } = PHRASES_BY_TEMPERATURE_CLASS[temperatureClass];
  const surface = `a surface ${temperature} the Sun’s`;
  switch (luminosityClass) {
    case "supergiant":
      return { noun: `${color} supergiant`, predicate: "belongs to the largest and most luminous class of stars" };
    case "giant":
      return {
        noun: `${color} giant`,
        predicate: ["G", "K", "M"].includes(temperatureClass)
          ? "is an ageing star that has swollen and cooled after using up the hydrogen in its core"
          : `is a star that has expanded with age, and has ${surface}`,
      };
    case "subgiant":
      return {
        noun: `${color} subgiant`,
        predicate: `is a star that is beginning to swell with age, and has ${surface}`,
      };
    case "mainSequence":
      return {
        noun: ["K", "M"].includes(temperatureClass) ? `${color} dwarf` : `${color} star`,
        predicate: `is in the steady, hydrogen-burning stage of its life, and has ${surface}`,
      };
    case undefined:
      return { noun: `${color} star`, predicate: `has ${surface}` };
  }
}

/** A few hundred catalogue stars have a class that their magnitude and distance rule out. */
function contradictsLuminosity(spectrum: Spectrum, star: Star): boolean {
  const solarLuminosities = getSolarLuminosities(star);
  if (solarLuminosities === undefined) return false;
  if (spectrum.kind === "special")
    return spectrum.specialClass === "whiteDwarf" && solarLuminosities > MAX_WHITE_DWARF_LUMINOSITY;
  const { temperatureClass, luminosityClass } = spectrum;
  if (luminosityClass === undefined) return false;
  if (luminosityClass === "mainSequence")
    return solarLuminosities > (MAX_MAIN_SEQUENCE_LUMINOSITY[temperatureClass] ?? Infinity);
  return solarLuminosities < MIN_EVOLVED_LUMINOSITY[luminosityClass];
}

function defineStar(star: Star): Definition {
  const { spectralType, colorIndexBV } = star;
  const spectrum = parseSpectralType(spectralType ?? "");
  const isPlausible = spectrum !== undefined && !contradictsLuminosity(spectrum, star);
  if (spectrum?.kind === "standard") {
    return defineStandardStar(spectrum.temperatureClass, isPlausible ? spectrum.luminosityClass : undefined);
  }
  if (spectrum?.kind === "special" && isPlausible) return DEFINITION_BY_SPECIAL_CLASS[spectrum.specialClass];
  if (colorIndexBV === null) return { noun: "star", predicate: "has no colour recorded in the catalogue" };
  // Interstellar dust reddens starlight, so the colour index alone does not establish a temperature.
  return { noun: "star", predicate: `shines with ${selectPhrase(LIGHT_BY_COLOR_INDEX, colorIndexBV)}` };
}

/** Returns the opening sentence for `star`, from its spectral type or, failing that, its colour index. */
export function describeStarClass(star: Star, constellationName: string | undefined): string {
  const { noun, predicate } = defineStar(star);
  return `${formatSubject(noun, constellationName)} ${predicate}.`;
}
