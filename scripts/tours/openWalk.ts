import type { Browser, Page } from "@playwright/test";

import { getEquatorialCoordinates } from "@/core/astro/observation";
import type { Viewport } from "@/core/scene/camera";
import { MS_PER_DAY, MS_PER_MINUTE } from "@/core/time/units";
import type { LoadedWalk } from "@/core/walks/loadWalk";

import { createFrameCapture, type FrameCapture } from "./captureFrames";

export interface RenderContext {
  browser: Browser;
  /** The origin that serves the production web build. */
  appUrl: string;
}

/** The date on which right ascension 0 h crosses the meridian at midnight. */
const SEPTEMBER_EQUINOX_UTC_MS = Date.UTC(2026, 8, 22);
/** An evening with the Moon just past first quarter. */
const SOLAR_SYSTEM_QUERY = "lat=30&lon=0&time=2027-01-16T22:00:00Z";

/** Hides the bars and panels. The sky then gives their room to its labels. */
const SKY_ONLY_STYLE =
  ':has(> [data-testid="sky"]) ~ *, [role="navigation"], [role="status"] { display: none !important; }';

/** Returns the link parameters of a place and night that suit `walk`. */
function getSkyQuery(walk: LoadedWalk): string {
  const { target } = walk.stops[walk.coverStopIndex].object;
  if (target.kind === "body") return SOLAR_SYSTEM_QUERY;
  const { raHours, decDeg } = getEquatorialCoordinates(target.direction);
  const time = new Date(SEPTEMBER_EQUINOX_UTC_MS + Math.round((raHours / 24) * 365) * MS_PER_DAY).toISOString();
  return `lat=${getViewingLatDeg(decDeg).toFixed(1)}&lon=0&time=${time}`;
}

/** Returns a latitude from which `decDeg` culminates well short of the zenith, where a flight would spin the view. */
function getViewingLatDeg(decDeg: number): number {
  if (Math.abs(decDeg) > 50) return Math.sign(decDeg) * 30;
  return decDeg > -20 ? decDeg + 35 : decDeg + 50;
}

/** Starts `walk` in a new page, as a user would. The page shows only the sky, and its clock is paused. */
export async function openWalk(
  { browser, appUrl }: RenderContext,
  walk: LoadedWalk,
  viewport: Viewport,
): Promise<FrameCapture & { page: Page }> {
  const page = await browser.newPage({ viewport, deviceScaleFactor: 2 });
  page.setDefaultTimeout(120_000);
  const capture = createFrameCapture(page);
  await page.clock.install();
  await page.goto(`${appUrl}/tours?${getSkyQuery(walk)}`);
  await page.getByRole("button", { name: "Show all" }).dispatchEvent("click");
  await page.addStyleTag({ content: SKY_ONLY_STYLE });
  await page.getByTestId("walk").getByRole("button", { name: walk.title }).dispatchEvent("click");
  await page.getByTestId("walk-panel").waitFor({ state: "attached" });
  await page.clock.pauseAt(Date.now() + MS_PER_MINUTE);
  return { page, ...capture };
}

export async function goToNextStop(page: Page): Promise<void> {
  await page.getByLabel("Next stop").dispatchEvent("click");
}
