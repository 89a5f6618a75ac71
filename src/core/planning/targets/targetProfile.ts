import type { BodyId, BodyState, Sky } from "@/core/astro/types";
import type { SkyObject, SolarSystemObject, Star } from "@/core/catalog/types";
import { getObjectMagnitude } from "@/core/facts/objectSummary";
import { getRampFraction, interpolateNumber } from "@/core/math/scalar";

import { getDeepSkyProfile } from "./deepSkyProfile";
import { SHOWPIECES } from "./showpieces";
import type { AppealByInstrument, Instrument, TargetProfile } from "./types";

const BODY_APPEAL: Partial<Record<BodyId, AppealByInstrument>> = {
  moon: { eye: 92, binoculars: 98, telescope: 100 },
  mercury: { eye: 74, binoculars: 62, telescope: 50 },
  venus: { eye: 100, binoculars: 56, telescope: 74 },
  mars: { eye: 90, binoculars: 48, telescope: 96 },
  jupiter: { eye: 92, binoculars: 86, telescope: 100 },
  saturn: { eye: 74, binoculars: 50, telescope: 100 },
  uranus: { binoculars: 42, telescope: 50 },
  neptune: { telescope: 40 },
};

/** How far beyond the naked-eye limit each instrument shows a point of light. */
const POINT_GAIN_MAG: Record<Instrument, number> = { eye: 0, binoculars: 3, telescope: 5 };

/** A point at the very limit is not found by somebody who does not know where it is. */
const DETECTION_MARGIN_MAG = 0.5;

/** About the end of civil twilight. Until then, an instrument can be aimed only at what the eye sees. */
const FIRST_STARS_LIMIT_MAG = 2;

/** The view keeps improving until the sky is this much darker than the object needs, and at least this dark. */
const IMPROVEMENT_RANGE_MAG = 2;
const MIN_IDEAL_LIMIT_MAG = 3;

const MAX_BRIGHT_STAR_MAG = 1.4;
const SPLITTABLE_SEPARATION_ARCSEC = { min: 3, minForBinoculars: 35, max: 70 };
const MAX_COMPANION_MAG = 7.5;

function createPointProfile(object: SkyObject, appeal: number, minLimitMag: number): TargetProfile {
  return {
    object,
    appeal,
    minLimitMag,
    idealLimitMag: Math.max(minLimitMag + IMPROVEMENT_RANGE_MAG, MIN_IDEAL_LIMIT_MAG),
  };
}

function getPointMinLimitMag(magnitude: number, instrument: Instrument): number {
  const aidedLimitMag = Math.max(FIRST_STARS_LIMIT_MAG, magnitude - POINT_GAIN_MAG[instrument]);
  return Math.min(magnitude, aidedLimitMag) + DETECTION_MARGIN_MAG;
}

/** A distant Mars is a featureless dot, and a full Moon has no shadows to show its relief. */
function getAspectFactor({ bodyId, diameterDeg, illuminatedFraction }: BodyState): number {
  if (bodyId === "mars") return interpolateNumber(0.45, 1, getRampFraction(diameterDeg * 3600, 4, 15));
  return bodyId === "moon" ? interpolateNumber(1, 0.85, getRampFraction(illuminatedFraction, 0.85, 1)) : 1;
}

function getBodyProfile(object: SolarSystemObject, instrument: Instrument, sky: Sky): TargetProfile | null {
  const appeal = BODY_APPEAL[object.target.bodyId]?.[instrument];
  if (appeal === undefined) return null;
  const body = sky.getBody(object.target.bodyId);
  return createPointProfile(object, appeal * getAspectFactor(body), getPointMinLimitMag(body.magnitude, instrument));
}

function estimateStarAppeal({ companions }: Star, magnitude: number, instrument: Instrument): number | undefined {
  const companion = companions.at(0);
  // A system is listed once, under its brightest star.
  if (companion && companion.magnitude < magnitude) return undefined;
  if (instrument === "eye") return magnitude <= MAX_BRIGHT_STAR_MAG ? 50 - 8 * magnitude : undefined;
  if (!companion || companion.magnitude > MAX_COMPANION_MAG) return undefined;
  const { min, minForBinoculars, max } = SPLITTABLE_SEPARATION_ARCSEC;
  const isResolved = companion.separationArcsec >= (instrument === "binoculars" ? minForBinoculars : min);
  return isResolved && companion.separationArcsec <= max ? 70 - 5 * companion.magnitude : undefined;
}

function getStarProfile(star: Star, instrument: Instrument): TargetProfile | null {
  if (star.magnitude === null) return null;
  const showpiece = SHOWPIECES[star.id];
  const appeal = showpiece ? showpiece[instrument] : estimateStarAppeal(star, star.magnitude, instrument);
  if (appeal === undefined) return null;
  const ratedLimitMag = instrument === "eye" ? showpiece?.eyeMag : undefined;
  return createPointProfile(star, appeal, ratedLimitMag ?? getPointMinLimitMag(star.magnitude, instrument));
}

/** Returns null if `object` is not worth recommending for `instrument`. `sky` gives the aspect of a body. */
export function getTargetProfile(object: SkyObject, instrument: Instrument, sky: Sky): TargetProfile | null {
  switch (object.type) {
    case "deepSky":
      return getDeepSkyProfile(object, instrument);
    case "star":
      return getStarProfile(object, instrument);
    case "moon":
    case "planet":
      return getBodyProfile(object, instrument, sky);
    default: {
      const showpiece = SHOWPIECES[object.id];
      const appeal = showpiece?.[instrument];
      return appeal && showpiece.eyeMag ? createPointProfile(object, appeal, showpiece.eyeMag) : null;
    }
  }
}

/** For an object that the user chose: it rules out only bright twilight, and prefers the darkest sky for a faint one. */
export function getChosenObjectProfile(object: SkyObject, sky: Sky): TargetProfile {
  if (object.type === "deepSky") return { object, appeal: 1, minLimitMag: FIRST_STARS_LIMIT_MAG, idealLimitMag: 7 };

  const minLimitMag = (getObjectMagnitude(object, sky) ?? Infinity) + DETECTION_MARGIN_MAG;
  return createPointProfile(object, 1, Math.min(minLimitMag, FIRST_STARS_LIMIT_MAG));
}
