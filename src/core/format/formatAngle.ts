import { formatNumber, formatSignificant } from "./formatNumber";

const ARCSEC_PER_DEG = 3600;
const DECISECONDS_PER_HOUR = 36_000;

function padField(value: number): string {
  return String(value).padStart(2, "0");
}

function formatUnsignedArcsec(arcsec: number): string {
  return `${Math.floor(arcsec / ARCSEC_PER_DEG)}° ${padField(Math.floor(arcsec / 60) % 60)}′ ${padField(arcsec % 60)}″`;
}

/** Formats an altitude or a declination to the arcsecond: "+41° 16′ 09″", "−5° 23′ 28″". */
export function formatSignedAngle(angleDeg: number): string {
  const arcsec = Math.round(Math.abs(angleDeg) * ARCSEC_PER_DEG);
  return (angleDeg < 0 && arcsec > 0 ? "−" : "+") + formatUnsignedArcsec(arcsec);
}

/** Formats `azDeg`, which must be in [0, 360], to the arcsecond: "163° 04′ 52″". */
export function formatAzimuth(azDeg: number): string {
  return formatUnsignedArcsec(Math.round(azDeg * ARCSEC_PER_DEG) % (360 * ARCSEC_PER_DEG));
}

/** Formats `raHours`, which must be in [0, 24], to a tenth of a second: "5h 35m 17.3s". */
export function formatRightAscension(raHours: number): string {
  const deciseconds = Math.round(raHours * DECISECONDS_PER_HOUR) % (24 * DECISECONDS_PER_HOUR);
  const seconds = Math.floor(deciseconds / 10);
  const minutes = Math.floor(seconds / 60);
  return `${Math.floor(minutes / 60)}h ${padField(minutes % 60)}m ${padField(seconds % 60)}.${deciseconds % 10}s`;
}

/** Formats a size or separation in the unit that suits it: "18.4″", "31.2′", "3.2°". */
export function formatAngularSize(sizeDeg: number): string {
  const arcsec = sizeDeg * ARCSEC_PER_DEG;
  if (arcsec < 60) return `${formatSignificant(arcsec, arcsec < 10 ? 2 : 3)}″`;
  const arcmin = arcsec / 60;
  if (arcmin < 120) return `${formatSignificant(arcmin, arcmin < 10 ? 2 : 3)}′`;
  return `${formatNumber(sizeDeg, 1)}°`;
}
