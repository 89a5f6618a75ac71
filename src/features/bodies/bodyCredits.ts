import type { BodyId } from "@/core/astro/types";
import type { Credit } from "@/core/catalog/credit";

const PLUTON_TERMS = { author: "Oleg Pluton", license: "CC BY 4.0" };

/** The source of each body's picture. */
export const BODY_CREDITS: Record<BodyId, Credit> = {
  sun: { subject: "Drawing of the Sun", author: "Alidade", license: "Part of the app" },
  moon: { subject: "Map of the Moon", author: "USGS Astrogeology, from Clementine data", license: "Public domain" },
  mercury: { subject: "Map of Mercury", ...PLUTON_TERMS },
  venus: { subject: "Map of Venus", ...PLUTON_TERMS },
  mars: { subject: "Map of Mars", author: "David Seal, NASA/JPL-Caltech", license: "Free to use, with credit" },
  jupiter: {
    subject: "Map of Jupiter",
    author: "James Hastings-Trew and Björn Jónsson, from Cassini data",
    license: "Free to use in renderings",
  },
  saturn: {
    subject: "Map of Saturn and its rings",
    author: "Björn Jónsson and Oleg Pluton",
    license: "CC BY 4.0; rings free to use, with credit",
  },
  uranus: { subject: "Map of Uranus", ...PLUTON_TERMS },
  neptune: { subject: "Map of Neptune", ...PLUTON_TERMS },
  pluto: { subject: "Map of Pluto", author: "Kexitt and Oleg Pluton", license: "CC BY 4.0" },
  io: { subject: "Map of Io", ...PLUTON_TERMS },
  europa: { subject: "Map of Europa", ...PLUTON_TERMS },
  ganymede: { subject: "Map of Ganymede", ...PLUTON_TERMS },
  callisto: { subject: "Map of Callisto", author: "John van Vliet and RVS", license: "CC BY-SA" },
};
