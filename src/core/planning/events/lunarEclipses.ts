import { BODY_CONSTANTS, getAngularRadiusDeg } from "@/core/astro/bodies";
import { getGeocentricShadowRadii, getLunarObscuration } from "@/core/astro/eclipseGeometry";
import { getGeocentricPosition } from "@/core/astro/geocentric";
import { createSky } from "@/core/astro/sky";
import { clampToInterval, isInInterval, padInterval } from "@/core/astro/timeInterval";
import { createTrack, getAltitudeSample } from "@/core/astro/track";
import type { Site, TimeInterval } from "@/core/astro/types";
import { getLength, getSeparationDeg } from "@/core/math/vector";

import { findContacts, findPeakUtcMs, getContactInterval, MAX_PEAK_OFFSET_MS } from "./contacts";
import { createEventId, MOON, SUN } from "./eventObjects";
import { createEventView, DISK_FOV_DEG, getNearestViewUtcMs } from "./eventView";
import { findSyzygies } from "./geometry";
import type { LunarEclipseEvent, LunarEclipseType } from "./types";
import { findHorizonVisibility } from "./visibility";

interface ShadowGeometry {
  /** From the Moon's centre to the axis of Earth's shadow. */
  separationDeg: number;
  moonRadiusDeg: number;
  /** Each is negative while the eclipse is at least at that stage. */
  gapsDeg: Record<LunarEclipseType, number>;
}

function getShadowGeometry(utcMs: number): ShadowGeometry {
  const moonAu = getGeocentricPosition(MOON.target, utcMs);
  const sunAu = getGeocentricPosition(SUN.target, utcMs);
  const separationDeg = 180 - getSeparationDeg(moonAu, sunAu);
  const moonRadiusDeg = getAngularRadiusDeg(BODY_CONSTANTS.moon.equatorialRadiusKm, getLength(moonAu));
  const { umbraRadiusDeg, penumbraRadiusDeg } = getGeocentricShadowRadii(getLength(moonAu), getLength(sunAu));
  return {
    separationDeg,
    moonRadiusDeg,
    gapsDeg: {
      penumbral: separationDeg - moonRadiusDeg - penumbraRadiusDeg,
      partial: separationDeg - moonRadiusDeg - umbraRadiusDeg,
      total: separationDeg + moonRadiusDeg - umbraRadiusDeg,
    },
  };
}

/** `utcMs` must lie within an eclipse. */
function getEclipseType(utcMs: number): LunarEclipseType {
  const { gapsDeg } = getShadowGeometry(utcMs);
  if (gapsDeg.total < 0) return "total";
  return gapsDeg.partial < 0 ? "partial" : "penumbral";
}

function findLunarEclipse(site: Site, fullMoonUtcMs: number): LunarEclipseEvent | null {
  const peakUtcMs = findPeakUtcMs((utcMs) => getShadowGeometry(utcMs).separationDeg, fullMoonUtcMs);
  const track = createTrack(MOON.target, site);
  const findStageContacts = (stage: LunarEclipseType) =>
    findContacts((utcMs) => getShadowGeometry(utcMs).gapsDeg[stage], peakUtcMs, track);
  const penumbralContacts = findStageContacts("penumbral");
  if (!penumbralContacts) return null;

  const type = getEclipseType(peakUtcMs);
  const { gapsDeg, moonRadiusDeg } = getShadowGeometry(peakUtcMs);
  const visibility = findHorizonVisibility(track, peakUtcMs, getContactInterval(penumbralContacts));
  return {
    kind: "lunarEclipse",
    id: createEventId("lunarEclipse", type, peakUtcMs),
    utcMs: peakUtcMs,
    type,
    visibleType:
      visibility.status === "visible" ? getEclipseType(clampToInterval(peakUtcMs, visibility.interval)) : null,
    magnitude: -(type === "penumbral" ? gapsDeg.penumbral : gapsDeg.partial) / (2 * moonRadiusDeg),
    obscuration: getLunarObscuration(createSky(site, peakUtcMs)),
    peak: getAltitudeSample(track, peakUtcMs),
    penumbralContacts,
    partialContacts: findStageContacts("partial"),
    totalContacts: findStageContacts("total"),
    visibility,
    view: createEventView(MOON, site, getNearestViewUtcMs(visibility, peakUtcMs), DISK_FOV_DEG),
  };
}

export function findLunarEclipses(site: Site, interval: TimeInterval): LunarEclipseEvent[] {
  return findSyzygies(MOON.target, 180, padInterval(interval, MAX_PEAK_OFFSET_MS))
    .flatMap((fullMoonUtcMs) => findLunarEclipse(site, fullMoonUtcMs) ?? [])
    .filter(({ utcMs }) => isInInterval(utcMs, interval));
}
