/**
 * Values that replace the source packages' own. The magnitude, size and distance of every Messier and Caldwell object
 * were compared with [1], and the Messier magnitudes and distances also with [2]. Differences of more than 0.35
 * magnitudes, or a third in size or distance, were reviewed. The source value stays where [2] supports it, where the
 * tables measure a diffuse edge differently, and for most distances of planetary nebulae, which in [1] date from 1992.
 *
 * [1] Messier.csv and Caldwell.csv 2.01 in SSCore (T. DeBenedictis, github.com/timmyd7777/SSCore), which tabulate
 *     W. Steinicke's Revised NGC and IC with the cluster catalogues of W. Dias and W. Harris.
 * [2] The table in Wikipedia's "Messier object", October 2021.
 * [3] "Omega Centauri" in Universalium (2010), universalium.en-academic.com/243600.
 * [4] The object's own article in Wikipedia.
 * [5] sefstars.txt in Debian's swe-basic-data 4.0-20221111-2, which tabulates SIMBAD.
 * [6] The Washington Double Star Catalog's 2009 measurement, as quoted at wp.me/pVYaT-1P.
 */
import type { Companion, DeepSkyObject, Star } from "@/core/catalog/types";

type DeepSkyCorrection = Partial<
  Pick<
    DeepSkyObject,
    | "magnitude"
    | "majorAxisArcmin"
    | "minorAxisArcmin"
    | "positionAngleDeg"
    | "distanceLy"
    | "kind"
    | "typeLabel"
    | "caldwellNumber"
    | "maxFovDeg"
  >
>;

type CompanionCorrection = Omit<Companion, "id" | "name">;

interface StarCorrection {
  magnitude?: number;
  spectralType?: string;
  /** μα·cos δ and μδ in milliarcseconds a year. */
  motionMas?: [number, number];
  motionSourceHip?: number;
  variability?: Star["variability"];
  isAtHipparcosEpoch?: boolean;
}

export const DEEP_SKY_CORRECTIONS: Record<string, DeepSkyCorrection | undefined> = {
  m13: { distanceLy: 22200 },
  // OpenNGC has 120′ and [1] the cluster alone. This is the size that observing guides give the nebula.
  m16: { majorAxisArcmin: 35, minorAxisArcmin: 28 },
  m17: { majorAxisArcmin: 20, minorAxisArcmin: 15 },
  m20: { magnitude: 6.3 },
  m24: { typeLabel: "Star cloud" },
  m27: { distanceLy: 1300 },
  m29: { distanceLy: 5000 },
  m40: { majorAxisArcmin: 0.8, minorAxisArcmin: null, distanceLy: null },
  m43: { magnitude: 9, distanceLy: 1340 },
  m45: { magnitude: 1.6 },
  m48: { distanceLy: 2500 },
  m52: { distanceLy: 4600 },
  m63: { distanceLy: 27e6 },
  m64: { distanceLy: 17e6 },
  m65: { distanceLy: 41e6 },
  m73: { typeLabel: "Group of stars", distanceLy: null }, // Unrelated stars, like M40.
  m76: { majorAxisArcmin: 3.1, minorAxisArcmin: 2.3 },
  m78: { majorAxisArcmin: 8, minorAxisArcmin: 6 },
  m87: { distanceLy: 53.5e6 },
  m89: { majorAxisArcmin: 5.1, minorAxisArcmin: 4.7 },
  m94: { majorAxisArcmin: 11.2, minorAxisArcmin: 9.1 },
  m98: { distanceLy: 44e6 },
  m108: { majorAxisArcmin: 8.6, minorAxisArcmin: 2.4 },

  // In Caldwell order.
  ngc188: { distanceLy: 5600 },
  ngc40: { magnitude: 12.3 },
  ngc4236: { magnitude: 9.6, distanceLy: 14e6 },
  ic342: { magnitude: 8.4 },
  ngc2403: { magnitude: 8.5 },
  ngc559: { distanceLy: 7900 },
  ngc663: { distanceLy: 7900 },
  ngc6946: { magnitude: 8.8 },
  ngc457: { distanceLy: 7900 },
  ngc869: { magnitude: 5.3 },
  ngc884: { magnitude: 6.1 },
  ngc147: { majorAxisArcmin: 13.2, minorAxisArcmin: 7.8 },
  ic5146: { distanceLy: 2800 },
  ngc7000: { majorAxisArcmin: 120, minorAxisArcmin: 100 },
  ngc4449: { majorAxisArcmin: 6.2, minorAxisArcmin: 4.4 },
  ngc7662: { majorAxisArcmin: 0.6, minorAxisArcmin: null },
  ngc1275: { magnitude: 11.9 },
  ngc2419: { magnitude: 10.3 },
  ngc4244: { magnitude: 10.4, distanceLy: 15e6 },
  ngc5005: { magnitude: 9.8 },
  ngc6992: { distanceLy: 2400 },
  ngc6960: { majorAxisArcmin: 70, minorAxisArcmin: 6, distanceLy: 2400 },
  ngc4559: { distanceLy: 28e6 },
  ngc4565: { magnitude: 9.6, distanceLy: 42e6 },
  ngc2392: { magnitude: 9.1, majorAxisArcmin: 0.9, minorAxisArcmin: null },
  ngc3626: { magnitude: 11 },
  ngc7006: { majorAxisArcmin: 3.6, minorAxisArcmin: null },
  ngc7814: { magnitude: 10.6, distanceLy: 56e6 },
  ngc5248: { magnitude: 10.3, majorAxisArcmin: 6.2, minorAxisArcmin: 4.5 },
  ngc2775: { magnitude: 10.1 },
  ngc2238: { caldwellNumber: null },
  ngc2237: { caldwellNumber: 49, magnitude: 9, distanceLy: 5200 },
  ngc2244: { kind: "openCluster", distanceLy: 5400 },
  ic1613: { distanceLy: 2.4e6 },
  ngc4697: { magnitude: 9.2, distanceLy: 38e6 },
  ngc3115: { magnitude: 8.9 },
  ngc6822: { magnitude: 8.7, distanceLy: 1.6e6 },
  ngc2360: { distanceLy: 3700 },
  ngc3242: { magnitude: 7.7, majorAxisArcmin: 1.1, minorAxisArcmin: null },
  ngc4038: { magnitude: 10.3, distanceLy: 68e6 },
  ngc4039: { magnitude: 10.3, distanceLy: 68e6 },
  ngc7293: { distanceLy: 620 },
  ngc253: { magnitude: 7.2 },
  ngc5694: { magnitude: 10.2 },
  ngc6302: { majorAxisArcmin: 1.5, minorAxisArcmin: null, distanceLy: 3400 },
  ngc3132: { magnitude: 9.2, majorAxisArcmin: 1.5, minorAxisArcmin: null, distanceLy: 2100 },
  ngc5128: { distanceLy: 12e6 },
  ngc6231: { distanceLy: 5600 }, // [4]
  ngc6541: { magnitude: 6.3 },
  ngc3201: { magnitude: 6.9 },
  ngc5139: { magnitude: 3.7 }, // [3]
  ngc6352: { magnitude: 7.8 },
  ngc4945: { magnitude: 8.4, distanceLy: 13e6 },
  ngc5286: { magnitude: 7.4 },
  ngc1261: { majorAxisArcmin: 6.8, minorAxisArcmin: null },
  ngc3532: { distanceLy: 1320 }, // [4]
  ngc6752: { magnitude: 5.3 },
  ngc4755: { distanceLy: 6400 },
  ic2944: { majorAxisArcmin: 40, minorAxisArcmin: 20 },
  ngc2070: { majorAxisArcmin: 30, minorAxisArcmin: 20 },
  ngc104: { majorAxisArcmin: 50, minorAxisArcmin: null },
  ngc6101: { magnitude: 9.2 },
  ngc4372: { magnitude: 7.2 },

  // Other named objects, and galaxies that the sources make far too bright, from MCNGCIC.csv in [1].
  ngc281: { distanceLy: null },
  ngc404: { magnitude: 10.3 },
  ngc1535: { majorAxisArcmin: 0.85, minorAxisArcmin: null },
  ngc1555: { distanceLy: null },
  ngc1600: { magnitude: 10.9 },
  ngc1977: { majorAxisArcmin: 20, minorAxisArcmin: null, distanceLy: 1600 },
  ngc2169: { distanceLy: 3400 },
  ngc2264: { kind: "openCluster", majorAxisArcmin: 40, minorAxisArcmin: null, distanceLy: 2200 },
  ngc2640: { magnitude: 11.1 },
  ngc2714: { magnitude: 12.9 },
  ngc3293: { distanceLy: 7600 },
  ngc3402: { magnitude: 11.9 },
  ngc3621: { magnitude: 9.7 },
  ngc4656: { majorAxisArcmin: 15.3, minorAxisArcmin: 2.4 },
  ngc4825: { magnitude: 11.7 },
  ngc5907: { distanceLy: 53e6 },
  ngc6210: { magnitude: 8.8 },
  ngc6334: { kind: "nebula", majorAxisArcmin: 35, minorAxisArcmin: 20, distanceLy: 3300 },
  ngc6357: { majorAxisArcmin: 25, minorAxisArcmin: null },
  ngc7320: { distanceLy: 51e6 },
  ngc7789: { distanceLy: 5900 },
  ic127: { magnitude: 13.7 },
  ic359: { distanceLy: null },
  ic1396: { majorAxisArcmin: 170, minorAxisArcmin: 140, distanceLy: null },
  ic1805: { distanceLy: 7600 },
  ic1848: { distanceLy: 7200 },
  ic3329: { majorAxisArcmin: 0.3, minorAxisArcmin: null, positionAngleDeg: null },
  ic4665: { distanceLy: 1100 },
  ic4756: { distanceLy: 1600 },
  lmc: { positionAngleDeg: 170 },
  smc: { magnitude: 2.3, distanceLy: 196e3 },
  mel111: { distanceLy: 280 }, // [4]

  // Bright galaxies and globular clusters that the sources put a magnitude or more from MCNGCIC.csv in [1].
  ngc488: { magnitude: 10.3 },
  ngc720: { magnitude: 10.2 },
  ngc2336: { magnitude: 10.4 },
  ngc2655: { magnitude: 10.1 },
  ngc2787: { magnitude: 10.7 },
  ngc3169: { magnitude: 10.2 },
  ngc3227: { magnitude: 10.3 },
  ngc3607: { magnitude: 9.9 },
  ngc3665: { magnitude: 10.8 },
  ngc3962: { magnitude: 10.7 },
  ngc4143: { magnitude: 10.9 },
  ngc4203: { magnitude: 10.9 },
  ngc4261: { magnitude: 10.4 },
  ngc4365: { magnitude: 9.6 },
  ngc4593: { magnitude: 10.9 },
  ngc4636: { magnitude: 9.5 },
  ngc4698: { magnitude: 10.6 },
  ngc4725: { magnitude: 9.4 },
  ngc5363: { magnitude: 10.1 },
  ngc5364: { magnitude: 10.5 },
  ngc5371: { magnitude: 10.6 },
  ngc5746: { magnitude: 10.3 },
  ngc5846: { magnitude: 10 },
  ngc5921: { magnitude: 10.8 },
  ngc6235: { magnitude: 8.9 },
  ngc6284: { magnitude: 8.9 },
  ngc6355: { magnitude: 8.6 },
  ngc6384: { magnitude: 10.4 },
  ngc6540: { magnitude: 9.3 },
  ngc6544: { magnitude: 7.5 },
  ngc6558: { magnitude: 8.6 },
  ngc6624: { magnitude: 7.6 },
  ngc6723: { magnitude: 6.8 },
  ngc7217: { magnitude: 10.1 },
  ic10: { magnitude: 10.4 },
  ic356: { magnitude: 10.6 },
  // The position is the empty centre of the arc, so a symbol of its size would enclose most of Orion.
  "sh2-276": { maxFovDeg: 0 },
};

export const STAR_CORRECTIONS: Record<number, StarCorrection | undefined> = {
  // θ¹ Ori A: XHIP has the light of the whole Trapezium. This is Stellarium's value for the component.
  26220: { magnitude: 6.55 },
  // ξ UMa: XHIP has neither a proper motion nor a J2000 position.
  55203: { motionMas: [-453.7, -591.4], isAtHipparcosEpoch: true },
  // La Superba: the GCVS lists a period of 3,000 days. This is the cycle that observers see, from [4].
  62223: { variability: { brightestMag: 4.86, faintestMag: 7.32, periodDays: 160 } },
  // α Cen B: the listed motions include orbital motion, which would part the pair by 95″ in 200 years.
  71681: { motionSourceHip: 71683 },
  // Izar: Stellarium has the spectrum of the companion. This is from Brightest.csv in [1].
  72105: { spectralType: "K0II-III" },
  // Enif: the source has 0.7 to 3.5, but its usual range in [4], 2.37 to 2.45, is too small to notice.
  107315: { variability: null },
};

/**
 * In milliarcseconds. Stellarium keeps the 1997 Hipparcos parallax for a star with several components. These are the
 * 2007 values from [5], for such stars that are named or brighter than magnitude 4 and differ by more than 3%.
 */
export const PARALLAX_CORRECTIONS_MAS: Record<number, number | undefined> = {
  5348: 10.92, // Wurren
  7097: 9.33, // Alpherg
  8832: 19.88, // Mesarthim
  9487: 21.66, // Alrescha
  9640: 8.3, // Almach, from hip2.dat of the 2007 reduction
  16083: 15.6, // ξ Tau
  21281: 19.34, // α Dor
  25930: 4.71, // Mintaka
  26207: 2.97, // Meissa
  26727: 4.43, // Alnitak
  29655: 8.48, // Propus
  35264: 4.04, // π Pup
  41037: 5.39, // Avior
  43109: 25.23, // Ashlesha
  44471: 9.1, // Alkaphrah
  48002: 2.27, // υ Car
  55425: 9.12, // π Cen
  62322: 9.55, // β Mus
  65378: 39.36, // Mizar, from [4]
  65936: 3.6, // d Cen
  68702: 8.32, // Hadar
  70755: 27.58, // Elgafar
  72105: 16.1, // Izar
  73334: 8.51, // κ Cen
  76276: 14.3, // δ Ser
  76297: 7.75, // γ Lup
  78401: 6.64, // Dschubba
  78820: 8.07, // Acrab
  79374: 6.88, // Jabbah
  80112: 4.68, // Alniyat
  80883: 18.84, // Marfik
  84012: 36.91, // Sabik
  84345: 9.07, // Rasalgethi
  86228: 10.86, // Sargas
  95947: 7.51, // Albireo
  97165: 19.77, // Fawaris
  97365: 5.49, // δ Sge
  101769: 32.33, // Rotanev
  101958: 12.85, // Sualocin
  103413: 8.71, // ν Cyg
  108917: 33.79, // Kurhah
};

/**
 * Replaces a star's companions, for famous pairs that the sources lack or that have moved far in their orbits since
 * 1991. From Brightest.csv in [1], except the magnitude of Rigel B, which is far too faint there.
 */
export const COMPANION_CORRECTIONS: Record<number, CompanionCorrection[] | undefined> = {
  11767: [{ magnitude: 9.1, separationArcsec: 18.2, positionAngleDeg: 232, epochYear: 2009 }], // Polaris, from [6]
  24436: [{ magnitude: 6.8, separationArcsec: 9.5, positionAngleDeg: 204, epochYear: 1990 }], // Rigel
  25930: [{ magnitude: 6.77, separationArcsec: 52.5, positionAngleDeg: 0, epochYear: 1973 }], // Mintaka
  36850: [{ magnitude: 2.88, separationArcsec: 5.4, positionAngleDeg: 52, epochYear: 2020 }], // Castor
  39953: [{ magnitude: 4.27, separationArcsec: 41.3, positionAngleDeg: 220, epochYear: 1980 }], // Regor
  61941: [{ magnitude: 3.5, separationArcsec: 2.9, positionAngleDeg: 357, epochYear: 2020 }], // Porrima
  72659: [{ magnitude: 6.8, separationArcsec: 5.3, positionAngleDeg: 297, epochYear: 2020 }], // ξ Boo
  80763: [{ magnitude: 5.5, separationArcsec: 2.6, positionAngleDeg: 277, epochYear: 2020 }], // Antares
  88601: [{ magnitude: 5.9, separationArcsec: 6.6, positionAngleDeg: 122, epochYear: 2020 }], // 70 Oph
  110960: [{ magnitude: 4.2, separationArcsec: 2.3, positionAngleDeg: 158, epochYear: 2020 }], // ζ Aqr
  86228: [], // Sargas: [1] does not confirm the Hipparcos companion.
};

export const CONSTELLATION_CORRECTIONS: Record<
  string,
  { name?: string; genitive?: string; aliases?: string[] } | undefined
> = {
  And: { aliases: ["Chained Princess"] },
  Aqr: { aliases: ["Water Bearer"] },
  Cae: { aliases: ["Chisel"] },
  Cap: { aliases: ["Sea Goat", "Capricorn"] },
  Cas: { aliases: ["Seated Queen"] },
  Cep: { aliases: ["King"] },
  Cha: { aliases: ["Chameleon"] },
  Cir: { aliases: ["Compasses"] },
  CrA: { name: "Corona Australis", genitive: "Coronae Australis" },
  Cru: { genitive: "Crucis", aliases: ["Southern Cross"] },
  Equ: { aliases: ["Little Horse"] },
  Eri: { aliases: ["River"] },
  Her: { aliases: [] },
  Hya: { aliases: ["Water Snake", "Sea Serpent"] },
  Hyi: { aliases: ["Lesser Water Snake"] },
  Lib: { aliases: ["Scales", "Balance"] },
  Lyn: { aliases: [] },
  Men: { aliases: ["Table Mountain"] },
  Oph: { aliases: ["Serpent Bearer"] },
  Peg: { aliases: ["Winged Horse"] },
  Per: { aliases: ["Hero"] },
  Phe: { aliases: [] },
  Pic: { aliases: ["Painter’s Easel"] },
  Com: { aliases: ["Berenice’s Hair"] },
  Scl: { aliases: [] },
  Sco: { aliases: ["Scorpion", "Scorpio"] },
  Ser: { name: "Serpens", aliases: ["Serpent", "Serpens Caput", "Serpens Cauda"] },
  UMa: { aliases: ["Great Bear", "Big Bear"] },
  UMi: { aliases: ["Little Bear"] },
};
