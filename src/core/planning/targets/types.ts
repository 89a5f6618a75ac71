import type { SkyObject } from "@/core/catalog/types";

/** Binoculars are taken to be 10×50, and a telescope to have an aperture of about 150 mm. */
export const INSTRUMENTS = ["eye", "binoculars", "telescope"] as const;
export type Instrument = (typeof INSTRUMENTS)[number];

/** How rewarding an object is in each instrument, from 1 to 100. An instrument that does not suit it is omitted. */
export type AppealByInstrument = Partial<Record<Instrument, number>>;

/** The sky that an object needs in one instrument. Both limits are naked-eye limiting magnitudes at its position. */
export interface TargetProfile {
  object: SkyObject;
  appeal: number;
  /** Under a brighter sky the object is not worth trying. */
  minLimitMag: number;
  /** A darker sky does not improve the view. */
  idealLimitMag: number;
}

/** The best moment of a night at which to observe an object. */
export interface BestView {
  utcMs: number;
  azDeg: number;
  altDeg: number;
}
