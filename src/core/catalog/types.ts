import type { BodyTarget, FixedTarget } from "@/core/astro/types";
import type { Cone, Vector } from "@/core/math/vector";
import type { SearchOptions, SearchResult } from "@/core/search/types";

/** The properties that every kind of object has. */
interface SkyObjectBase {
  /**
   * Stable across releases, because links and stored records hold it: `jupiter`, `hip32349`, `m42`, `ngc253`, `ic434`,
   * `con-ori`, `ast-summer-triangle`. An object with a Messier number uses it.
   */
  id: string;
  name: string;
  aliases: readonly string[];
  /** The kind of object in the user's words, such as "Double star" or "Spiral galaxy". */
  typeLabel: string;
  /** Visual magnitude. Null when unknown, and for solar-system bodies, whose magnitude depends on the time. */
  magnitude: number | null;
  distanceLy: number | null;
}

/** A star seen close beside another. The two need not be physically bound. */
export interface Companion {
  id: string;
  name: string;
  magnitude: number;
  separationArcsec: number;
  /** Of the companion as seen from the star that lists it, from J2000 north through east. */
  positionAngleDeg: number;
  /** The year for which the separation and position angle hold. */
  epochYear: number;
}

export interface Star extends SkyObjectBase {
  type: "star";
  target: FixedTarget;
  colorIndexBV: number | null;
  spectralType: string | null;
  variability: { brightestMag: number; faintestMag: number; periodDays: number | null } | null;
  /** Brightest first. */
  companions: readonly Companion[];
}

export type DeepSkyKind =
  | "galaxy"
  | "galaxyGroup"
  | "openCluster"
  | "globularCluster"
  | "nebula"
  | "darkNebula"
  | "planetaryNebula"
  | "supernovaRemnant"
  | "starGroup";

export interface DeepSkyObject extends SkyObjectBase {
  type: "deepSky";
  target: FixedTarget;
  kind: DeepSkyKind;
  /** The primary catalogue designation, such as "M42" or "NGC 253". Equals `name` when there is no common name. */
  designation: string;
  messierNumber: number | null;
  caldwellNumber: number | null;
  majorAxisArcmin: number | null;
  minorAxisArcmin: number | null;
  /** Of the major axis, from J2000 north through east. */
  positionAngleDeg: number | null;
  /** The widest field of view at which the sky shows this object's symbol. 0 for an entry that is never drawn. */
  maxFovDeg: number;
}

export interface SolarSystemObject extends SkyObjectBase {
  type: "sun" | "moon" | "planet";
  target: BodyTarget;
}

/** A stick figure. */
export interface Figure {
  vertices: readonly FixedTarget[];
  /** Pairs of indexes into `vertices`. */
  segments: readonly (readonly [number, number])[];
  /** Encloses every vertex and label. */
  bounds: Cone<"j2000">;
  labels: readonly { text: string; direction: Vector<"j2000"> }[];
}

export interface Constellation extends SkyObjectBase {
  type: "constellation";
  target: FixedTarget;
  /** The IAU abbreviation, such as "Ori". */
  abbreviation: string;
  genitive: string;
  /** 1 for the most prominent, to 3. */
  rank: number;
  figure: Figure;
}

export interface Asterism extends SkyObjectBase {
  type: "asterism";
  target: FixedTarget;
  /** 1 for the most prominent, to 3. */
  rank: number;
  figure: Figure;
}

export interface Boundary {
  bounds: Cone<"j2000">;
  points: readonly Vector<"j2000">[];
}

/** A position typed as right ascension and declination. */
export interface SkyPoint extends SkyObjectBase {
  type: "point";
  target: FixedTarget;
}

export type SkyObject = Star | DeepSkyObject | SolarSystemObject | Constellation | Asterism | SkyPoint;

/** The stars of one brightness tier in one region, brightest first, in parallel arrays. */
export interface StarTile {
  /** Encloses every star of the tile at any time in 1800–2200. */
  bounds: Cone<"j2000">;
  /** x, y, z of each star's astrometric unit vector, with proper motion applied for the queried epoch. */
  directions: Float32Array;
  magnitudes: Float32Array;
  /** B−V; NaN when unknown. */
  colorIndexes: Float32Array;
  getObjectId(starIndex: number): string;
  getProperName(starIndex: number): string | undefined;
  /** The Bayer letter or Flamsteed number alone, such as "α" or "61". */
  getShortDesignation(starIndex: number): string | undefined;
}

export interface StarQuery {
  region: Cone<"j2000">;
  /** Tiles of the main catalogue that hold nothing this bright are omitted and not read. */
  limitingMag: number;
  /**
   * The same limit for the Tycho-2 tiers and the companions of double stars. −Infinity omits them, and gives each primary
   * the combined magnitude of its pair.
   */
  deepLimitingMag: number;
  yearsSinceJ2000: number;
}

/**
 * The bundled catalogue. A `get` method is cheap enough to call on every frame: it returns what is in memory, starts
 * reading what is missing and notifies subscribers when that arrives. A `load` method resolves with the complete result.
 */
export interface Catalog {
  constellations: readonly Constellation[];
  getAsterisms(): readonly Asterism[];
  /** IAU constellation boundaries as polylines, each shared border once. */
  getBoundaries(): readonly Boundary[];
  getStarTiles(query: StarQuery): { main: readonly StarTile[]; deep: readonly StarTile[] };
  /** The objects that overlap `region` and whose `maxFovDeg` is at least `fovDeg`. */
  getDeepSkyObjects(region: Cone<"j2000">, fovDeg: number): readonly DeepSkyObject[];
  /** Resolves an object id or any exact name that Search knows. */
  loadObject(idOrName: string): Promise<SkyObject | undefined>;
  loadStarTiles(query: StarQuery): Promise<{ main: readonly StarTile[]; deep: readonly StarTile[] }>;
  /** The Messier, Caldwell and commonly named deep-sky objects. */
  loadNotableDeepSkyObjects(): Promise<readonly DeepSkyObject[]>;
  /** The named stars to magnitude 3 and the showpiece double stars, each brightest first. */
  loadNotableStars(): Promise<{ brightStars: readonly Star[]; doubleStars: readonly Star[] }>;
  /** A constellation's brightest stars and best deep-sky objects, at most six of each. */
  loadConstellationHighlights(
    constellation: Constellation,
  ): Promise<{ stars: readonly Star[]; deepSkyObjects: readonly DeepSkyObject[] }>;
  /** Finds objects by name, catalogue number or typed J2000 coordinates. */
  search(query: string, options?: SearchOptions): Promise<SearchResult>;
  /** Lets the `get` methods repeat the reads that have failed. */
  resetFailedReads(): void;
  /** Whether a read started by a `get` method is still in progress. */
  isLoading(): boolean;
  /** `listener` runs after each read started by a `get` method, with the error if it failed. Returns an unsubscriber. */
  subscribe(listener: (error?: Error) => void): () => void;
}
