import type { Credit } from "@/core/catalog/credit";
import type { DisplaySettings } from "@/core/records/displaySettings";

import type { PatchRecord } from "./patchPlane";

export type ArtworkStyle = DisplaySettings["artworkStyle"];

export const ARTWORK_CREDITS = {
  sufi: {
    subject: "Historical constellation artwork",
    author:
      "Al-Sufi’s Book of Fixed Stars (964), in Ulugh Beg’s copy (BnF Arabe 5036). Images by Kutaibaa Akraa, compiled by Khalid AlAjaji",
    license: "CC BY-ND 4.0",
  },
  meuris: { subject: "Modern constellation artwork", author: "Johan Meuris", license: "Free Art License" },
} satisfies Record<string, Credit>;

export type ArtworkOrigin = keyof typeof ARTWORK_CREDITS;

/** One figure of the generated artwork table. */
export interface ArtworkRecord {
  /** IAU abbreviations. A figure can span several constellations, as the ship Argo does. */
  constellations: readonly string[];
  origin: ArtworkOrigin;
  styles: readonly ArtworkStyle[];
  patches: readonly PatchRecord[];
}
