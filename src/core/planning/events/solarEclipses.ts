import { getSolarObscuration } from "@/core/astro/eclipseGeometry";
import { createSky } from "@/core/astro/sky";
import { clampToInterval, isInInterval, padInterval } from "@/core/astro/timeInterval";
import { createTrack, getAltitudeSample } from "@/core/astro/track";
import type { Site, Sky, TimeInterval } from "@/core/astro/types";

import { findContacts, findPeakUtcMs, getContactInterval, MAX_PEAK_OFFSET_MS } from "./contacts";
import { createEventId, MOON, SUN } from "./eventObjects";
import { createEventView, DISK_FOV_DEG, getNearestViewUtcMs } from "./eventView";
import { findSyzygies, getTopocentricSeparationDeg } from "./geometry";
import { findGlobalSolarEclipse } from "./globalSolarEclipse";
import { getMoonLimbGapDeg } from "./occultations";
import type { SolarEclipseCover, SolarEclipseEvent } from "./types";
import { findHorizonVisibility } from "./visibility";

function getCenterSeparationDeg(sky: Sky): number {
  return getTopocentricSeparationDeg(SUN.target, MOON.target, sky);
}

/** Negative while one disk lies wholly inside the other. */
function getCentralGapDeg(sky: Sky): number {
  return getCenterSeparationDeg(sky) - Math.abs(sky.getBody("moon").diameterDeg - sky.getBody("sun").diameterDeg) / 2;
}

function getCover(sky: Sky): SolarEclipseCover {
  const sunDiameterDeg = sky.getBody("sun").diameterDeg;
  const centralType = sky.getBody("moon").diameterDeg > sunDiameterDeg ? "total" : "annular";
  return {
    type: getCentralGapDeg(sky) < 0 ? centralType : "partial",
    magnitude: -getMoonLimbGapDeg(SUN.target, sky) / sunDiameterDeg,
    obscuration: getSolarObscuration(sky),
  };
}

function findLocalCircumstances(site: Site, greatestUtcMs: number): Pick<SolarEclipseEvent, "local" | "visibility"> {
  const getSky = (utcMs: number) => createSky(site, utcMs);
  const peakUtcMs = findPeakUtcMs((utcMs) => getCenterSeparationDeg(getSky(utcMs)), greatestUtcMs);
  const track = createTrack(SUN.target, site);
  const partialContacts = findContacts((utcMs) => getMoonLimbGapDeg(SUN.target, getSky(utcMs)), peakUtcMs, track);
  if (!partialContacts) return { local: null, visibility: { status: "outsidePath" } };

  const visibility = findHorizonVisibility(track, peakUtcMs, getContactInterval(partialContacts));
  if (visibility.status !== "visible") return { local: null, visibility };

  return {
    visibility,
    local: {
      peak: getAltitudeSample(track, peakUtcMs),
      partialContacts,
      centralContacts: findContacts((utcMs) => getCentralGapDeg(getSky(utcMs)), peakUtcMs, track),
      peakCover: getCover(getSky(peakUtcMs)),
      visibleCover: getCover(getSky(clampToInterval(peakUtcMs, visibility.interval))),
    },
  };
}

export function findSolarEclipses(site: Site, interval: TimeInterval): SolarEclipseEvent[] {
  return findSyzygies(MOON.target, 0, padInterval(interval, MAX_PEAK_OFFSET_MS))
    .flatMap((newMoonUtcMs) => findGlobalSolarEclipse(newMoonUtcMs) ?? [])
    .map(({ greatestUtcMs, globalType }): SolarEclipseEvent => {
      const { local, visibility } = findLocalCircumstances(site, greatestUtcMs);
      const utcMs = local?.peak.utcMs ?? greatestUtcMs;
      return {
        kind: "solarEclipse",
        id: createEventId("solarEclipse", globalType, greatestUtcMs),
        utcMs,
        globalType,
        local,
        visibility,
        view: createEventView(SUN, site, getNearestViewUtcMs(visibility, utcMs), DISK_FOV_DEG),
      };
    })
    .filter(({ utcMs }) => isInInterval(utcMs, interval));
}
