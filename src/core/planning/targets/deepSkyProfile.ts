import type { DeepSkyKind, DeepSkyObject } from "@/core/catalog/types";
import { clampNumber } from "@/core/math/scalar";

import { SHOWPIECES } from "./showpieces";
import type { Instrument, TargetProfile } from "./types";

type OpticalInstrument = Exclude<Instrument, "eye">;

/** `gainMag` is how far beyond the naked-eye limit for stars the instrument shows an extended object clearly. */
const OPTICS = {
  binoculars: { gainMag: 2.3, minSizeArcmin: 9, maxSizeArcmin: 400 },
  telescope: { gainMag: 4.3, minSizeArcmin: 0.3, maxSizeArcmin: 60 },
};

/** Whatever its total magnitude, an object of each kind lacks contrast under a brighter sky than this. */
const MIN_LIMIT_MAG_BY_KIND: Record<DeepSkyKind, number> = {
  openCluster: 3,
  starGroup: 3,
  planetaryNebula: 3.2,
  globularCluster: 3.5,
  galaxy: 4.7,
  nebula: 5,
  supernovaRemnant: 5.1,
  galaxyGroup: 5.5,
  darkNebula: 6,
};

/** Maps a mean surface brightness, in magnitudes per square arcminute, to the limit that it needs: 6.0 for M101. */
const SURFACE_BRIGHTNESS_OFFSET_MAG = 8.5;

/** A small planetary nebula is almost a point, so it gains nearly as much from a telescope as a star does. */
const COMPACT_NEBULA = { maxSizeArcmin: 2, extraGainMag: 1.5 };

/** The view keeps improving until the sky is this much darker than the object needs. */
const IMPROVEMENT_RANGE_MAG = 1.8;

function estimateMinLimitMag(object: DeepSkyObject, instrument: OpticalInstrument): number {
  const { kind, magnitude, majorAxisArcmin, minorAxisArcmin } = object;
  const ratedLimitMag = SHOWPIECES[object.id]?.aidedMag;
  if (magnitude === null || majorAxisArcmin === null) return ratedLimitMag ?? Infinity;

  const isCompact = kind === "planetaryNebula" && majorAxisArcmin <= COMPACT_NEBULA.maxSizeArcmin;
  const brightnessLimitMag = magnitude - OPTICS[instrument].gainMag - (isCompact ? COMPACT_NEBULA.extraGainMag : 0);
  const areaSquareArcmin = (Math.PI / 4) * majorAxisArcmin * (minorAxisArcmin ?? majorAxisArcmin);
  const surfaceLimitMag = magnitude + 2.5 * Math.log10(areaSquareArcmin) - SURFACE_BRIGHTNESS_OFFSET_MAG;
  const contrastLimitMag = Math.max(MIN_LIMIT_MAG_BY_KIND[kind], kind === "galaxy" ? surfaceLimitMag : 0);
  return Math.max(brightnessLimitMag, ratedLimitMag ?? contrastLimitMag);
}

/** Rates an object that is not a showpiece, below all but the least of those. */
function estimateAppeal(object: DeepSkyObject, instrument: Instrument): number | undefined {
  const { kind, magnitude, majorAxisArcmin, messierNumber } = object;
  if (instrument === "eye" || magnitude === null || majorAxisArcmin === null || kind === "starGroup") return undefined;
  const isPhotographic = (kind === "nebula" || kind === "supernovaRemnant") && messierNumber === null;
  const { gainMag, minSizeArcmin, maxSizeArcmin } = OPTICS[instrument];
  if (isPhotographic || majorAxisArcmin < minSizeArcmin || majorAxisArcmin > maxSizeArcmin) return undefined;
  return clampNumber(56 - 4 * (magnitude - gainMag), 10, 50) + (messierNumber === null ? 0 : 6);
}

export function getDeepSkyProfile(object: DeepSkyObject, instrument: Instrument): TargetProfile | null {
  const showpiece = SHOWPIECES[object.id];
  const appeal = showpiece ? showpiece[instrument] : estimateAppeal(object, instrument);
  const minLimitMag = instrument === "eye" ? showpiece?.eyeMag : estimateMinLimitMag(object, instrument);
  if (appeal === undefined || minLimitMag === undefined) return null;
  return { object, appeal, minLimitMag, idealLimitMag: minLimitMag + IMPROVEMENT_RANGE_MAG };
}
