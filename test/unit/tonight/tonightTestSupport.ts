import { computeNight } from "@/core/planning/night/night";
import { MS_PER_DAY } from "@/core/time/units";

import { SITES } from "../../support/astronomy";

const createLocation = (site, timeZone) => ({ site, timeZone, uses24HourClock: true });

/** Each also serves as a `TimeFormat`. */
export const LONDON = createLocation(SITES.london, "Europe/London");
export const SYDNEY = createLocation(SITES.sydney, "Australia/Sydney");
export const TROMSO = createLocation(SITES.tromso, "Europe/Oslo");

export const parseEpochDay = (date) => Date.parse(date) / MS_PER_DAY;

export const createNight = ({ site, timeZone }, date) => computeNight(site, timeZone, parseEpochDay(date));
