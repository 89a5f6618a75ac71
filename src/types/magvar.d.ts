declare module "magvar" {
  interface MagneticField {
    /** Degrees, east positive. */
    declination: number;
    /** Degrees, down positive. */
    inclination: number;
    /** Total intensity in nanotesla. */
    f: number;
  }

  export function magneticField(latDeg: number, lonDeg: number, altitudeKm: number, date: Date): MagneticField;
}
