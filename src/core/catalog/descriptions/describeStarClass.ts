import type { Star } from "../types";
import { parseSpectralType, type LuminosityClass, type SpecialClass, type TemperatureClass } from "./parseSpectralType";
import { formatSubject, selectPhrase, type PhraseTable } from "./sentences";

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

function defineStar({ spectralType, colorIndexBV }: Star): Definition {
  const spectrum = parseSpectralType(spectralType ?? "");
  if (spectrum?.kind === "special") return DEFINITION_BY_SPECIAL_CLASS[spectrum.specialClass];
  if (spectrum) return defineStandardStar(spectrum.temperatureClass, spectrum.luminosityClass);
  if (colorIndexBV === null) return { noun: "star", predicate: "has no colour recorded in the catalogue" };
  // Interstellar dust reddens starlight, so the colour index alone does not establish a temperature.
  return { noun: "star", predicate: `shines with ${selectPhrase(LIGHT_BY_COLOR_INDEX, colorIndexBV)}` };
}

/** Returns the opening sentence for `star`, from its spectral type or, failing that, its colour index. */
export function describeStarClass(star: Star, constellationName: string | undefined): string {
  const { noun, predicate } = defineStar(star);
  return `${formatSubject(noun, constellationName)} ${predicate}.`;
}
