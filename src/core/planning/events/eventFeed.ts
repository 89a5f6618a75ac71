import type { Site } from "@/core/astro/types";
import type { Catalog } from "@/core/catalog/types";
import { isInSupportedRange } from "@/core/time/supportedRange";
import { getWallClock, resolveWallClock } from "@/core/time/wallClock";

import { EVENT_STAR_IDS } from "./eventObjects";
import { searchEvents } from "./searchEvents";
import type { EventKind, EventObject, SkyEvent } from "./types";

export interface EventQuery {
  site: Site;
  timeZone: string;
  startUtcMs: number;
  stars: readonly EventObject[];
  /** Undefined matches every kind. */
  kinds?: readonly EventKind[];
  isVisibleOnly: boolean;
}

/** The events of a query that have been found so far. */
export interface EventFeed {
  query: EventQuery;
  /** In order of time. */
  events: readonly SkyEvent[];
  /** Everything before this has been searched. */
  endUtcMs: number;
}

/** A page ends at whichever it reaches first, so that a query with few matches cannot search for long unasked. */
const PAGE_EVENT_COUNT = 10;
const MAX_PAGE_MONTH_COUNT = 60;

export async function loadEventStars(catalog: Catalog): Promise<EventObject[]> {
  const stars = await Promise.all(EVENT_STAR_IDS.map((id) => catalog.loadObject(id)));
  return stars.filter((star) => star !== undefined);
}

export function createEventFeed(query: EventQuery): EventFeed {
  return { query, events: [], endUtcMs: query.startUtcMs };
}

export function isFeedComplete({ query, endUtcMs }: EventFeed): boolean {
  return !isInSupportedRange(endUtcMs, query.timeZone);
}

function getNextMonthUtcMs(utcMs: number, timeZone: string): number {
  const { year, month } = getWallClock(utcMs, timeZone);
  return resolveWallClock({ year, month: month + 1, day: 1, hour: 0, minute: 0, second: 0 }, timeZone).utcMs;
}

/** A conjunction in the Sun's glare is omitted, because it is visible from no site. */
function isListed({ kind, visibility }: SkyEvent, { isVisibleOnly }: EventQuery): boolean {
  if (isVisibleOnly) return visibility.status === "visible";
  return kind !== "conjunction" || visibility.status !== "nearSun";
}

/** Returns `initialFeed` with one more page of whole months. Yields the feed so far. */
export function* extendEventFeed(initialFeed: EventFeed): Generator<EventFeed, EventFeed, void> {
  const { query } = initialFeed;
  const targetEventCount = initialFeed.events.length + PAGE_EVENT_COUNT;
  let feed = initialFeed;
  for (let monthCount = 0; monthCount < MAX_PAGE_MONTH_COUNT; monthCount++) {
    if (feed.events.length >= targetEventCount || isFeedComplete(feed)) break;
    const endUtcMs = getNextMonthUtcMs(feed.endUtcMs, query.timeZone);
    const search = searchEvents(query.site, { startUtcMs: feed.endUtcMs, endUtcMs }, query.stars, query.kinds);
    let step = search.next();
    while (!step.done) {
      yield feed;
      step = search.next();
    }
    const matches = step.value.filter((event) => isListed(event, query));
    feed = { query, events: matches.length > 0 ? [...feed.events, ...matches] : feed.events, endUtcMs };
  }
  return feed;
}
