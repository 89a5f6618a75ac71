import { createSky } from "@/core/astro/sky";
import { isInInterval, padInterval } from "@/core/astro/timeInterval";
import { createTrack } from "@/core/astro/track";
import type { Site, Sky, Target, TimeInterval } from "@/core/astro/types";
import { MS_PER_MINUTE } from "@/core/time/units";

import { findContacts, findPeakUtcMs, getContactInterval, MAX_PEAK_OFFSET_MS } from "./contacts";
import { createEventId, MOON } from "./eventObjects";
import { createEventView, DISK_FOV_DEG } from "./eventView";
import { findApproaches, getTopocentricSeparationDeg } from "./geometry";
import type { EventObject, EventVisibility, OccultationEvent } from "./types";
import { findNightVisibility } from "./visibility";

/** The Moon's greatest parallax plus its greatest radius. */
const MAX_GEOCENTRIC_SEPARATION_DEG = 1.35;

/** A view is this far outside a contact, so that the object shows beside the limb. */
const CONTACT_MARGIN_MS = 3 * MS_PER_MINUTE;

/** Returns the angle between the limbs of the Moon and the target; negative while they overlap. */
export function getMoonLimbGapDeg(target: Target, sky: Sky): number {
  const targetDiameterDeg = target.kind === "body" ? sky.getBody(target.bodyId).diameterDeg : 0;
  const radiusSumDeg = (sky.getBody("moon").diameterDeg + targetDiameterDeg) / 2;
  return getTopocentricSeparationDeg(MOON.target, target, sky) - radiusSumDeg;
}

/** Returns a moment just before the disappearance or, if only the reappearance can be seen, just after that. */
function getViewUtcMs(visibility: EventVisibility, window: TimeInterval): number {
  const isOnlyEndVisible = visibility.status === "visible" && visibility.interval.startUtcMs > window.startUtcMs;
  return isOnlyEndVisible ? visibility.interval.endUtcMs : window.startUtcMs;
}

function findOccultation(object: EventObject, site: Site, approachUtcMs: number): OccultationEvent | null {
  const getGapDeg = (utcMs: number) => getMoonLimbGapDeg(object.target, createSky(site, utcMs));
  const peakUtcMs = findPeakUtcMs(getGapDeg, approachUtcMs);
  const track = createTrack(object.target, site);
  const contacts = findContacts(getGapDeg, peakUtcMs, track);
  if (!contacts) return null;

  const window = padInterval(getContactInterval(contacts), CONTACT_MARGIN_MS);
  const visibility = findNightVisibility(track, peakUtcMs, { windows: [window] });
  // The Moon covers the same star every month for years, so those that happen under the horizon would crowd the list.
  const isUnderHorizon = visibility.status === "belowHorizon" && contacts.start.altDeg < 0 && contacts.end.altDeg < 0;
  if (isUnderHorizon && object.target.kind === "fixed") return null;

  return {
    kind: "occultation",
    id: createEventId("occultation", object.id, approachUtcMs),
    utcMs: peakUtcMs,
    object,
    contacts,
    moonIlluminatedFraction: createSky(site, peakUtcMs).getBody("moon").illuminatedFraction,
    visibility,
    view: createEventView(object, site, getViewUtcMs(visibility, window), DISK_FOV_DEG),
  };
}

/** Returns the occultations of `object` by the Moon that happen at the site. A planet's can be below the horizon. */
export function findOccultations(object: EventObject, site: Site, interval: TimeInterval): OccultationEvent[] {
  return findApproaches(MOON.target, object.target, padInterval(interval, MAX_PEAK_OFFSET_MS))
    .filter(({ separationDeg }) => separationDeg < MAX_GEOCENTRIC_SEPARATION_DEG)
    .flatMap(({ utcMs }) => findOccultation(object, site, utcMs) ?? [])
    .filter(({ utcMs }) => isInInterval(utcMs, interval));
}
