import type { AppealByInstrument } from "./types";

interface Showpiece extends AppealByInstrument {
  /** Why to look, in words that hold for each of its instruments. */
  note: string;
  /** The naked-eye limiting magnitude that it needs: without an instrument, and with one. */
  eyeMag?: number;
  aidedMag?: number;
}

/**
 * Editorial ratings of the objects that observers show first. Catalogue magnitudes do not predict these: M31 has a low
 * mean surface brightness but a bright core, and most nebulae are listed with the magnitude of the stars inside them.
 */
export const SHOWPIECES: Record<string, Showpiece | undefined> = {
  "point-1745400s290028": { eye: 92, eyeMag: 4.9, note: "The Milky Way at its brightest, split by dark dust" },
  "con-ori": { eye: 82, eyeMag: 2.5, note: "Three belt stars between red Betelgeuse and blue Rigel" },
  "con-sco": { eye: 78, eyeMag: 3.2, note: "A long curling tail below red Antares" },
  "con-cru": { eye: 78, eyeMag: 3, note: "The Southern Cross, which points towards the pole" },
  "con-cas": { eye: 60, eyeMag: 3.4, note: "A bold W of five stars" },
  "con-leo": { eye: 62, eyeMag: 3.5, note: "A backwards question mark makes the lion’s mane" },
  "con-cyg": { eye: 62, eyeMag: 3.3, note: "A great cross lying along the Milky Way" },
  "con-gem": { eye: 54, eyeMag: 3.5, note: "The twins Castor and Pollux, side by side" },
  "con-cen": { eye: 52, eyeMag: 3, note: "Its two brightest stars point to the Southern Cross" },
  "con-crb": { eye: 42, eyeMag: 4.7, note: "A neat half circle of stars" },
  "con-del": { eye: 42, eyeMag: 4.6, note: "A tiny dolphin that looks like its name" },
  "ast-big-dipper": { eye: 70, eyeMag: 3.3, note: "Its two end stars point to the Pole Star" },
  "ast-summer-triangle": { eye: 68, eyeMag: 2, note: "Vega, Deneb and Altair, bright in any sky" },
  "ast-teapot": { eye: 60, eyeMag: 3.4, note: "Its spout points to the centre of our galaxy" },
  "ast-great-square-of-pegasus": { eye: 50, eyeMag: 3.1, note: "Four stars that lead on to Andromeda" },

  m45: { eye: 84, binoculars: 98, telescope: 60, eyeMag: 3.6, aidedMag: 2, note: "The Seven Sisters, young and blue" },
  hyades: { eye: 58, binoculars: 76, eyeMag: 3.9, aidedMag: 2, note: "A V of stars beside orange Aldebaran" },
  m44: { eye: 54, binoculars: 86, telescope: 55, eyeMag: 5, note: "A swarm of stars, known since antiquity" },
  ngc869: { eye: 56, binoculars: 90, telescope: 90, eyeMag: 5.1, note: "Two rich clusters side by side" },
  mel20: { eye: 42, binoculars: 78, eyeMag: 4.8, note: "A scatter of bright stars around Mirfak" },
  mel111: { eye: 48, binoculars: 66, eyeMag: 5.3, note: "A wide, delicate spray of nearby stars" },
  m7: { eye: 58, binoculars: 88, telescope: 60, eyeMag: 4.7, note: "Bright stars by the Scorpion’s sting" },
  m6: { binoculars: 74, telescope: 72, note: "Its stars trace a pair of open wings" },
  ic2602: { eye: 54, binoculars: 86, eyeMag: 4.6, note: "A bright, loose group of blue-white stars" },
  ngc3532: { eye: 46, binoculars: 88, telescope: 84, eyeMag: 4.9, note: "One of the richest clusters in the sky" },
  ngc2516: { binoculars: 74, telescope: 66, note: "A bright cluster with a few orange giants" },
  ngc4755: { binoculars: 68, telescope: 88, note: "One orange star among blue-white ones" },
  ngc6231: { binoculars: 70, telescope: 72, note: "A tight knot of very hot young stars" },
  m11: { binoculars: 60, telescope: 84, note: "So dense that it could pass for a globular" },
  m35: { binoculars: 70, telescope: 76, note: "A rich cluster nearly as wide as the Moon" },
  m37: { binoculars: 60, telescope: 78, note: "The richest of Auriga’s three clusters" },
  m41: { binoculars: 68, telescope: 62, note: "Easy to find, four degrees south of Sirius" },
  ngc457: { telescope: 70, note: "Two bright eyes and outstretched wings" },
  cr399: { binoculars: 72, note: "Ten stars in the shape of a coat hanger" },
  m24: { eye: 50, binoculars: 82, eyeMag: 5.5, aidedMag: 4.3, note: "A window deep into the Milky Way" },

  ngc5139: { eye: 56, binoculars: 92, telescope: 98, eyeMag: 4.7, note: "The greatest globular cluster of all" },
  ngc104: { eye: 48, binoculars: 86, telescope: 96, eyeMag: 5, note: "A huge ball of stars with a blazing core" },
  m13: { binoculars: 70, telescope: 92, note: "The classic globular cluster of the north" },
  m22: { binoculars: 70, telescope: 86, note: "One of the nearest, largest globular clusters" },
  m5: { binoculars: 62, telescope: 85, note: "An ancient ball of stars that rivals M13" },
  m3: { binoculars: 58, telescope: 82, note: "Half a million stars in one ball" },
  m15: { binoculars: 58, telescope: 78, note: "A globular cluster with a very dense core" },
  m4: { binoculars: 60, telescope: 72, aidedMag: 4.2, note: "A loose globular cluster beside Antares" },
  ngc6752: { binoculars: 62, telescope: 82, note: "One of the brightest globular clusters" },

  m42: { eye: 56, binoculars: 94, telescope: 100, eyeMag: 4.6, aidedMag: 2.5, note: "A glowing nursery of new stars" },
  ngc3372: { eye: 66, binoculars: 94, telescope: 96, eyeMag: 5, aidedMag: 3.5, note: "A vast cloud of glowing gas" },
  m8: {
    eye: 44,
    binoculars: 80,
    telescope: 86,
    eyeMag: 5.7,
    aidedMag: 4.3,
    note: "Glowing gas around a young cluster",
  },
  m17: { binoculars: 60, telescope: 84, aidedMag: 4.4, note: "A bright bar of gas, shaped like a swan" },
  ngc2070: { binoculars: 68, telescope: 92, aidedMag: 4.2, note: "A giant nebula in another galaxy" },
  ngc7000: { binoculars: 64, aidedMag: 5.9, note: "A huge faint glow that needs a sky this dark" },
  ngc6992: { telescope: 74, aidedMag: 5.9, note: "Wisps of an exploded star; a filter helps" },
  coalsack: { eye: 62, binoculars: 50, eyeMag: 5.6, aidedMag: 5.4, note: "A dark cloud against the Milky Way" },
  m57: { telescope: 86, aidedMag: 3.4, note: "A tiny smoke ring left by a dying star" },
  m27: { binoculars: 58, telescope: 88, aidedMag: 3.9, note: "The bright cast-off shell of a dying star" },
  ngc7293: { binoculars: 48, telescope: 58, aidedMag: 5.6, note: "A large, faint ring: use low power" },
  ngc3242: { telescope: 68, note: "A pale blue disc about the size of Jupiter" },
  ngc2392: { telescope: 64, note: "A star in a round glow: use high power" },

  m31: {
    eye: 76,
    binoculars: 94,
    telescope: 84,
    eyeMag: 5,
    aidedMag: 3.8,
    note: "Light that left 2.5 million years ago",
  },
  lmc: { eye: 86, binoculars: 90, eyeMag: 4.9, aidedMag: 4.5, note: "The Milky Way’s largest companion galaxy" },
  smc: { eye: 72, binoculars: 74, eyeMag: 5.2, aidedMag: 4.7, note: "A dwarf galaxy, like a stray piece of Milky Way" },
  m33: { binoculars: 64, telescope: 58, aidedMag: 5.4, note: "A wide, faint spiral that needs a dark sky" },
  m81: { binoculars: 56, telescope: 82, note: "A bright spiral, in one field with M82" },
  m82: { telescope: 78, note: "A thin streak crossed by dark dust" },
  m51: { telescope: 84, aidedMag: 5.1, note: "Two galaxies passing through each other" },
  m104: { telescope: 76, note: "An edge-on galaxy with a dark lane of dust" },
  m66: { telescope: 68, note: "The brightest of three galaxies in one field" },
  ngc253: { binoculars: 62, telescope: 84, note: "A long, mottled spiral seen nearly edge-on" },
  ngc5128: { binoculars: 52, telescope: 78, note: "A round glow split by a band of dust" },

  hip95947: { telescope: 80, note: "A gold star beside a blue one" }, // Albireo
  hip9640: { telescope: 74, note: "A close pair, orange and blue" }, // Almach
  hip65378: { eye: 44, binoculars: 56, telescope: 72, eyeMag: 4.3, note: "Look for fainter Alcor beside it" }, // Mizar
  hip71683: { eye: 58, telescope: 80, note: "The nearest star system to the Sun" }, // Rigil Kentaurus
  hip60718: { telescope: 70, note: "A brilliant blue-white pair" }, // Acrux
  hip36850: { telescope: 68, note: "Two bright white stars, almost touching" }, // Castor
  hip50583: { telescope: 68, note: "A close pair of golden giants" }, // Algieba
  hip30867: { telescope: 66, note: "Three white stars in a tight group" }, // Beta Monocerotis
  hip63125: { telescope: 62, note: "An easy pair for the smallest telescope" }, // Cor Caroli
  hip32349: { eye: 68, note: "The brightest star of the night sky" }, // Sirius
  hip27989: { eye: 52, note: "A red supergiant, plainly orange to the eye" }, // Betelgeuse
  hip80763: { eye: 50, note: "The red heart of the Scorpion" }, // Antares
};
