import { getDurationMs } from "@/core/astro/timeInterval";
import type { AltitudeSample } from "@/core/astro/track";
import { describeDirection } from "@/core/format/formatDirection";
import { formatNumber } from "@/core/format/formatNumber";
import {
  formatTimeOfDayWithSeconds,
  formatRoundedTimeOfDay,
  formatShortWeekday,
  formatTimeRange,
  roundToMinute,
  type TimeFormat,
} from "@/core/time/formatTime";
import { MS_PER_DAY } from "@/core/time/units";
import { getWallClock } from "@/core/time/wallClock";

import type { Contacts, SkyEvent } from "./types";

export interface ContactRow {
  label: string;
  time: string;
  altitude: string;
}

interface VisibilityText {
  verdict: string;
  detail: string;
}

/** Later than this, the forecast of Earth's rotation is too uncertain for a time to be given to the second. */
const LAST_YEAR_WITH_SECONDS = 2040;

/** The apparent altitude of the centre of the Sun or Moon as its upper limb sets. */
const SET_ALT_DEG = -0.27;

const INVISIBILITY_REASONS = {
  daylight: "It is up only while the sky is too bright.",
  nearSun: "It is lost in the Sun’s glare.",
  belowHorizon: "It is too low or below the horizon at the time.",
  outsidePath: "The Moon’s shadow misses this place.",
};

/** Says whether the event can be seen from the site, and when and where to look. */
export function describeEventVisibility(event: SkyEvent, format: TimeFormat): VisibilityText {
  const { kind, visibility, view } = event;
  if (kind === "season") {
    if (visibility.status !== "visible") return { verdict: "The Sun does not rise here", detail: "It is polar night." };
    return getDurationMs(visibility.interval) >= MS_PER_DAY
      ? { verdict: "The Sun does not set here", detail: "It is polar day." }
      : {
          verdict: `Sun up ${formatTimeRange(visibility.interval, format)}`,
          detail: `At midday it is ${describeDirection(view)}.`,
        };
  }
  if (visibility.status !== "visible") {
    // The Sun's glare hides the event from every site.
    const verdict = visibility.status === "nearSun" ? "Not visible" : "Not visible from here";
    return { verdict, detail: INVISIBILITY_REASONS[visibility.status] };
  }

  const { startUtcMs, endUtcMs } = visibility.interval;
  const getWeekday = (utcMs: number) => formatShortWeekday(roundToMinute(utcMs, format.timeZone), format.timeZone);
  const passesMidnight = getWeekday(startUtcMs) !== getWeekday(endUtcMs);
  const needsStartDay = passesMidnight || getWeekday(startUtcMs) !== getWeekday(event.utcMs);
  const formatTime = (utcMs: number, hasDay: boolean) =>
    (hasDay ? `${getWeekday(utcMs)} ` : "") + formatRoundedTimeOfDay(utcMs, format);
  return {
    verdict: `Visible ${formatTime(startUtcMs, needsStartDay)} to ${formatTime(endUtcMs, passesMidnight)}`,
    detail: `Best ${formatTime(view.utcMs, passesMidnight)}, ${describeDirection(view)}.`,
  };
}

function labelContacts(stage: string, contacts: Contacts | null): [string, AltitudeSample][] {
  if (!contacts) return [];
  return [
    [`${stage} begins`, contacts.start],
    [`${stage} ends`, contacts.end],
  ];
}

function listContacts(event: SkyEvent): [string, AltitudeSample][] {
  if (event.kind === "solarEclipse" && event.local) {
    const { partialContacts, centralContacts, peak, peakCover } = event.local;
    return [
      ...labelContacts("Partial", partialContacts),
      ...labelContacts(peakCover.type === "total" ? "Totality" : "Ring", centralContacts),
      ["Maximum", peak],
    ];
  }
  if (event.kind === "lunarEclipse" && event.visibility.status === "visible") {
    return [
      ...labelContacts("Penumbral", event.penumbralContacts),
      ...labelContacts("Partial", event.partialContacts),
      ...labelContacts("Totality", event.totalContacts),
      ["Maximum", event.peak],
    ];
  }
  if (event.kind === "occultation" && event.visibility.status !== "belowHorizon") {
    return [
      ["Disappears", event.contacts.start],
      ["Reappears", event.contacts.end],
    ];
  }
  return [];
}

/** Returns the local contacts of an eclipse or occultation, in order. Empty for any other event. */
export function listContactRows(event: SkyEvent, format: TimeFormat): ContactRow[] {
  // The edge of Earth's shadow is too soft to time to the second.
  const hasSeconds =
    event.kind !== "lunarEclipse" && getWallClock(event.utcMs, format.timeZone).year <= LAST_YEAR_WITH_SECONDS;
  const formatTime = hasSeconds ? formatTimeOfDayWithSeconds : formatRoundedTimeOfDay;
  return listContacts(event)
    .sort(([, a], [, b]) => a.utcMs - b.utcMs)
    .map(([label, { utcMs, altDeg }]) => ({
      label,
      time: formatTime(utcMs, format),
      altitude: altDeg < SET_ALT_DEG ? "not up" : `${formatNumber(altDeg)}° up`,
    }));
}
