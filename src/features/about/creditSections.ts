import artworkCredits from "@assets/credits/artwork.json";
import bodyCredits from "@assets/credits/bodies.json";
import catalogCredits from "@assets/credits/catalog.json";
import ephemerisCredits from "@assets/credits/ephemeris.json";
import milkyWayCredits from "@assets/credits/milky_way.json";
import photographCredits from "@assets/credits/photographs.json";
import townCredits from "@assets/credits/towns.json";

import type { Credit } from "@/core/catalog/credit";

export interface CreditSection {
  title: string;
  credits: readonly Credit[];
  /** Heads each row with its author, for credits whose subject is a long list. */
  isAuthorFirst?: boolean;
}

const FONT_CREDITS: Credit[] = [
  { subject: "Cinzel", author: "The Cinzel Project Authors", license: "SIL Open Font License 1.1" },
  { subject: "Playfair Display", author: "The Playfair Display Project Authors", license: "SIL Open Font License 1.1" },
  { subject: "Ionicons", author: "Ionic", license: "MIT" },
];

const LIBRARY_CREDITS: Credit[] = [
  { subject: "Astronomy Engine", author: "Don Cross", license: "MIT" },
  { subject: "React and React Native", author: "Meta Platforms and contributors", license: "MIT" },
  { subject: "Expo", author: "650 Industries", license: "MIT" },
  { subject: "Gesture Handler and Reanimated", author: "Software Mansion", license: "MIT" },
  { subject: "React Native SVG", author: "Horcrux and contributors", license: "MIT" },
  { subject: "React Navigation", author: "React Navigation contributors", license: "MIT" },
  { subject: "Valibot", author: "Fabian Hiller", license: "MIT" },
  { subject: "Papa Parse", author: "Matthew Holt", license: "MIT" },
];

/** Data that comes inside a library, and so has no step in the data build. */
const LIBRARY_DATA_CREDITS: Credit[] = [
  { subject: "Time zone rules", author: "IANA, from Moment Timezone", license: "MIT" },
  { subject: "Time zone map", author: "Timezone Boundary Builder by Evan Siroky, from tz-lookup", license: "CC0 1.0" },
  { subject: "Magnetic north", author: "The World Magnetic Model, from magvar", license: "MIT" },
];

export const CREDIT_SECTIONS: readonly CreditSection[] = [
  { title: "Stars and deep sky", credits: catalogCredits },
  { title: "Orbits and events", credits: ephemerisCredits },
  { title: "Moon and planets", credits: bodyCredits },
  { title: "Artwork and Milky Way", credits: [...artworkCredits, ...milkyWayCredits] },
  { title: "Deep-sky photographs", credits: photographCredits, isAuthorFirst: true },
  { title: "Places and time", credits: [...townCredits, ...LIBRARY_DATA_CREDITS] },
  { title: "Type and icons", credits: FONT_CREDITS },
  { title: "Software", credits: LIBRARY_CREDITS },
];
