import type { AltitudeSample } from "@/core/astro/track";
import type { Target, TimeInterval } from "@/core/astro/types";
import type { SolarSystemObject } from "@/core/catalog/types";

import type { MeteorShower } from "./meteorShowers";

/** A body or star that takes part in an event. `id` is its catalogue id. */
export interface EventObject {
  id: string;
  name: string;
  target: Target;
}

/**
 * - `visible`: it can be seen during `interval`.
 * - `daylight`: it is up only in daylight or in twilight too bright for it.
 * - `nearSun`: it is lost in the Sun's glare from every site.
 * - `belowHorizon`: it does not clear the horizon.
 * - `outsidePath`: the Moon's shadow misses the site.
 */
export type EventVisibility =
  { status: "visible"; interval: TimeInterval } | { status: "daylight" | "nearSun" | "belowHorizon" | "outsidePath" };

/** What "Show in sky" frames: the best moment to look or, if there is none, the moment of the event. */
export interface EventView {
  utcMs: number;
  target: Target;
  /** The catalogue id of `target`. Null for a meteor shower's radiant. */
  objectId: string | null;
  azDeg: number;
  altDeg: number;
  fovDeg: number;
}

interface EventBase {
  /** The same for every site and search interval, such as `opposition-mars-2027-02-19`. */
  id: string;
  /** The instant or the peak. */
  utcMs: number;
  visibility: EventVisibility;
  view: EventView;
}

/** The two contacts that bound one stage of an eclipse or occultation. Either can be below the horizon. */
export interface Contacts {
  start: AltitudeSample;
  end: AltitudeSample;
}

export interface MoonPhaseEvent extends EventBase {
  kind: "moonPhase";
  phase: "new" | "firstQuarter" | "full" | "lastQuarter";
}

type SolarEclipseType = "partial" | "annular" | "total";

export interface SolarEclipseCover {
  type: SolarEclipseType;
  /** The fraction of the Sun's diameter that is covered. */
  magnitude: number;
  /** The fraction of the Sun's area that is covered. */
  obscuration: number;
}

interface LocalSolarEclipse {
  peak: AltitudeSample;
  partialContacts: Contacts;
  /** Of totality or annularity. */
  centralContacts: Contacts | null;
  peakCover: SolarEclipseCover;
  /** The most that is seen. Less than `peakCover` if the peak is before sunrise or after sunset. */
  visibleCover: SolarEclipseCover;
}

export interface SolarEclipseEvent extends EventBase {
  kind: "solarEclipse";
  /** The type where on Earth the eclipse is greatest. A hybrid is total there and annular at the ends of its path. */
  globalType: SolarEclipseType | "hybrid";
  /** Null if no part is seen from the site; `utcMs` is then the time of greatest eclipse on Earth. */
  local: LocalSolarEclipse | null;
}

export type LunarEclipseType = "penumbral" | "partial" | "total";

export interface LunarEclipseEvent extends EventBase {
  kind: "lunarEclipse";
  type: LunarEclipseType;
  /** The deepest stage that is seen with the Moon up. */
  visibleType: LunarEclipseType | null;
  /** The fraction of the Moon's diameter in the umbra or, for a penumbral eclipse, in the penumbra. */
  magnitude: number;
  /** The fraction of the Moon's area in the umbra. */
  obscuration: number;
  peak: AltitudeSample;
  penumbralContacts: Contacts;
  partialContacts: Contacts | null;
  totalContacts: Contacts | null;
}

export interface OccultationEvent extends EventBase {
  kind: "occultation";
  object: EventObject;
  /** From the start of the disappearance to the end of the reappearance. */
  contacts: Contacts;
  moonIlluminatedFraction: number;
}

export interface OppositionEvent extends EventBase {
  kind: "opposition";
  object: SolarSystemObject;
  magnitude: number;
}

export interface ElongationEvent extends EventBase {
  kind: "elongation";
  object: SolarSystemObject;
  /** East of the Sun is the evening sky. */
  side: "east" | "west";
  elongationDeg: number;
}

export interface ConjunctionEvent extends EventBase {
  kind: "conjunction";
  objects: readonly [EventObject, EventObject];
  /** The least geocentric separation. */
  separationDeg: number;
  /** The separation seen from the site at `view.utcMs`. With the Moon it can be degrees larger. */
  viewSeparationDeg: number;
}

export interface MeteorShowerEvent extends EventBase {
  kind: "meteorShower";
  shower: MeteorShower;
  moonIlluminatedFraction: number;
  moonInterference: "none" | "moderate" | "strong";
}

/** Its visibility is that of the Sun on that day: `interval` runs from sunrise to sunset. */
export interface SeasonEvent extends EventBase {
  kind: "season";
  season: "marchEquinox" | "juneSolstice" | "septemberEquinox" | "decemberSolstice";
}

export type SkyEvent =
  | MoonPhaseEvent
  | SolarEclipseEvent
  | LunarEclipseEvent
  | OccultationEvent
  | OppositionEvent
  | ElongationEvent
  | ConjunctionEvent
  | MeteorShowerEvent
  | SeasonEvent;

export type EventKind = SkyEvent["kind"];
