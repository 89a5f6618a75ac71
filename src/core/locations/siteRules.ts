import type { NumberRule } from "@/core/input/parseDecimal";

const M_PER_FOOT = 0.3048;

export const MAX_LOCATION_NAME_LENGTH = 40;

export const SITE_RULES = {
  latitude: { label: "Latitude", min: -90, max: 90 },
  longitude: { label: "Longitude", min: -180, max: 180 },
  elevation: {
    label: "Elevation",
    min: -500,
    max: 9000,
    isInteger: true,
    units: {
      m: 1,
      metre: 1,
      metres: 1,
      meter: 1,
      meters: 1,
      ft: M_PER_FOOT,
      foot: M_PER_FOOT,
      feet: M_PER_FOOT,
      "'": M_PER_FOOT,
    },
  },
} satisfies Record<string, NumberRule>;
