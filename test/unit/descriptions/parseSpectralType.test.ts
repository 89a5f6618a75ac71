import fc from "fast-check";

import { isCompositeSpectrum, parseSpectralType } from "@/core/catalog/descriptions/parseSpectralType";

describe("parseSpectralType", () => {
  test.each([
    ["G2V", "G", "mainSequence"],
    ["K1.5IIIFe-0.5", "K", "giant"],
    ["K2+IIIb", "K", "giant"],
    ["G8/K0III", "G", "giant"],
    ["K0II/III", "K", "giant"],
    ["M5e-M9eIII", "M", "giant"],
    ["F5IV", "F", "subgiant"],
    ["M1-2Ia-Iab", "M", "supergiant"],
    ["B3Ia/ab", "B", "supergiant"],
    ["ON9.7Iab", "O", "supergiant"],
    ["G8III+A2V", "G", "giant"],
  ])("classifies %s as %s, %s", (spectralType, temperatureClass, luminosityClass) => {
    expect(parseSpectralType(spectralType)).toEqual({ kind: "standard", temperatureClass, luminosityClass });
  });

  test.each([
    ["K0", "K", "it is missing"],
    ["F5IV/V", "F", "it lies between two classes"],
    ["G5III:", "G", "a colon marks it as doubtful"],
    ["K1(III)", "K", "parentheses mark it as doubtful"],
    ["A3+G5III", "A", "it belongs to the second star"],
    ["kA2hA5mF3", "A", "the star has metallic lines"],
    ["sdF8", "F", "the star is a cool subdwarf"],
  ])("classifies %s as %s with no luminosity class, because %s", (spectralType, temperatureClass) => {
    expect(parseSpectralType(spectralType)).toEqual({ kind: "standard", temperatureClass, luminosityClass: undefined });
  });

  test.each([
    ["WC8+O7.5III-V", "wolfRayet"],
    ["WN6(h)-s", "wolfRayet"],
    ["[WC9]", "preWhiteDwarf"],
    ["PG1159", "preWhiteDwarf"],
    ["DA2.5", "whiteDwarf"],
    ["DZ7.5", "whiteDwarf"],
    ["sdB0.2VIIIpHe8", "hotSubdwarf"],
    ["C5,4", "carbon"],
    ["C-N5IIIa:", "carbon"],
    ["R8", "carbon"],
    ["N3", "carbon"],
    ["S6/3", "sType"],
  ])("classifies %s as %s", (spectralType, specialClass) => {
    expect(parseSpectralType(spectralType)).toEqual({ kind: "special", specialClass });
  });

  test.each(["", "em", "LBV", "CEMP-no", "(G)w"])("does not classify %j", (spectralType) => {
    expect(parseSpectralType(spectralType)).toBeUndefined();
  });

  test("a second component never changes the classification", () => {
    const spectralTypeArbitrary = fc.stringMatching(/^[OBAFGKM][0-9](\.5)?(Ia|Ib|II|III|IV|V)?[enp]?$/);
    fc.assert(
      fc.property(spectralTypeArbitrary, spectralTypeArbitrary, (first, second) => {
        expect(parseSpectralType(`${first}+${second}`)).toEqual(parseSpectralType(first));
      }),
    );
  });
});

describe("isCompositeSpectrum", () => {
  test.each(["G8III+A2V", "K0III+F/G", "F5IV-V+DQZ", "B2III+sdO", "WC8+O7.5III-V"])("accepts %s", (spectralType) => {
    expect(isCompositeSpectrum(spectralType)).toBe(true);
  });

  test.each(["G2V", "K2+III", "G2VFe+0.4", "B1Ia+", "K0III(+F)", "K0III+(F)", "sdB+F?"])(
    "rejects %s",
    (spectralType) => {
      expect(isCompositeSpectrum(spectralType)).toBe(false);
    },
  );
});
