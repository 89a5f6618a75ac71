/** A named feature of the Moon's near side. An `area` is a sea, bay or range, whose label is centred on it. */
export interface MoonFeatureRecord {
  name: string;
  kind: "crater" | "area";
  /** Selenographic, east positive. */
  lonDeg: number;
  latDeg: number;
  diameterKm: number;
  /** The Moon's radius on screen, in layout points, from which the feature is labelled. */
  minMoonRadius: number;
}
