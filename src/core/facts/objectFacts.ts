import { getJ2000Coordinates, getOfDateCoordinates } from "@/core/astro/observation";
import type { Sky, Target } from "@/core/astro/types";
import type { Companion, Constellation, DeepSkyObject, SkyObject, Star } from "@/core/catalog/types";
import { formatAngularSize, formatRightAscension, formatSignedAngle } from "@/core/format/formatAngle";
import { formatLightYears, formatNumber, formatSignificant } from "@/core/format/formatNumber";

import { listBodyFacts } from "./bodyFacts";
import type { Fact } from "./fact";
import { formatMagnitudeTag, getObjectMagnitude } from "./objectSummary";

/** Returns no fact when `value` is unknown. */
function listIfKnown<T>(id: string, label: string, value: T | null, formatValue: (value: T) => string): Fact[] {
  return value === null ? [] : [{ id, label, value: formatValue(value) }];
}

function formatPeriod(periodDays: number): string {
  return periodDays < 2 ? `${formatSignificant(24 * periodDays, 3)} hours` : `${formatSignificant(periodDays, 3)} days`;
}

function formatMagnitudeRange({ brightestMag, faintestMag }: NonNullable<Star["variability"]>): string {
  return `${formatNumber(brightestMag, 2)} to ${formatNumber(faintestMag, 2)}`;
}

function listStarFacts({ variability, spectralType, colorIndexBV }: Star): Fact[] {
  return [
    ...listIfKnown("range", "Magnitude range", variability, formatMagnitudeRange),
    ...listIfKnown("period", "Period", variability?.periodDays ?? null, formatPeriod),
    ...listIfKnown("spectrum", "Spectral type", spectralType, String),
    ...listIfKnown("color-index", "Colour index (B−V)", colorIndexBV, (index) => formatNumber(index, 2)),
  ];
}

function listDeepSkyFacts({ majorAxisArcmin, minorAxisArcmin }: DeepSkyObject): Fact[] {
  if (!majorAxisArcmin) return [];
  const axes = [majorAxisArcmin, minorAxisArcmin || majorAxisArcmin].map((arcmin) => formatAngularSize(arcmin / 60));
  return [{ id: "size", label: "Apparent size", value: [...new Set(axes)].join(" × ") }];
}

function listTypeSpecificFacts(object: SkyObject, sky: Sky): Fact[] {
  switch (object.type) {
    case "sun":
    case "moon":
    case "planet":
      return listBodyFacts(object.target.bodyId, sky);
    case "star":
      return listStarFacts(object);
    case "deepSky":
      return listDeepSkyFacts(object);
    case "constellation":
      return [
        { id: "abbreviation", label: "Abbreviation", value: object.abbreviation },
        { id: "genitive", label: "In star names", value: object.genitive },
      ];
    case "asterism":
    case "point":
      return [];
  }
}

/** Returns what is known of `object`. `constellation` is the one that contains it. */
export function listObjectFacts(object: SkyObject, sky: Sky, constellation: Constellation | undefined): Fact[] {
  const magnitudeDigits = object.type === "star" ? 2 : 1;
  const formatMagnitude = (magnitude: number) => formatNumber(magnitude, magnitudeDigits);
  return [
    { id: "type", label: "Type", value: object.typeLabel },
    ...listIfKnown("constellation", "Constellation", constellation ?? null, ({ name }) => name),
    ...listIfKnown("magnitude", "Magnitude", getObjectMagnitude(object, sky), formatMagnitude),
    ...listTypeSpecificFacts(object, sky),
    ...listIfKnown("distance", "Distance", object.distanceLy, formatLightYears),
  ];
}

export function listCoordinateFacts(target: Target, sky: Sky): Fact[] {
  const j2000 = getJ2000Coordinates(target, sky);
  const ofDate = getOfDateCoordinates(target, sky);
  return [
    { id: "ra", label: "RA (J2000)", value: formatRightAscension(j2000.raHours) },
    { id: "dec", label: "Dec (J2000)", value: formatSignedAngle(j2000.decDeg) },
    { id: "ra-of-date", label: "RA (of date)", value: formatRightAscension(ofDate.raHours) },
    { id: "dec-of-date", label: "Dec (of date)", value: formatSignedAngle(ofDate.decDeg) },
  ];
}

/** Returns "14.4″ away at position angle 152° in 2016 · mag 3.9". */
export function formatCompanionSummary(companion: Companion): string {
  const { separationArcsec, positionAngleDeg, epochYear, magnitude } = companion;
  const separation = formatAngularSize(separationArcsec / 3600);
  const offset = `${separation} away at position angle ${Math.round(positionAngleDeg) % 360}°`;
  return `${offset} in ${Math.floor(epochYear)} · ${formatMagnitudeTag(magnitude)}`;
}
