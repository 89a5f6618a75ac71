/**
 * The reference frames of the app. All are right-handed.
 *
 * | Frame      | x                       | y              | z                                    |
 * |------------|-------------------------|----------------|--------------------------------------|
 * | `j2000`    | RA 0h, equinox J2000    | RA 6h          | north celestial pole                 |
 * | `ofDate`   | true equinox of date    | RA 6h of date  | true pole of date                    |
 * | `ecliptic` | equinox J2000           | longitude 90°  | north ecliptic pole                  |
 * | `horizon`  | east                    | true north     | zenith                               |
 * | `magnetic` | magnetic east           | magnetic north | zenith                               |
 * | `device`   | right edge of the phone | top edge       | out of the screen; it aims along −z  |
 * | `view`     | right of the drawing    | up             | toward the viewer; it looks along −z |
 * | `body`     | a body's prime meridian | 90° east       | the body's north pole                |
 *
 * Azimuth starts at north and increases through east. A "geometric" altitude excludes refraction; an "apparent" one,
 * and any plain `altDeg`, includes it.
 */
export type Frame = "j2000" | "ofDate" | "ecliptic" | "horizon" | "magnetic" | "device" | "view" | "body";
