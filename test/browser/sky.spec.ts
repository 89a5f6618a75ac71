import { readdirSync } from "node:fs";

import {
  expect,
  getButton,
  LONDON_EVENING,
  openApp,
  readBearing,
  test,
  waitForStableBearing,
} from "../support/browser/fixtures";
import { moveFingers } from "../support/browser/touch";

const CENTER = { x: 195, y: 422 };

async function openSky(page, view) {
  await openApp(page, `/sky?${LONDON_EVENING}&${view}`);
  return waitForStableBearing(page);
}

test("a link opens the sky of its place and time, with Orion in the south", async ({ page }) => {
  await openSky(page, "az=170&alt=32&fov=100");
  await expect(page.getByTestId("clock")).toHaveText(/15 Jan 2027.*21:00 GMT.*Paused/);
  await expect(page.getByTestId("sky").getByText("Betelgeuse")).toBeVisible();
});

test("the sky stays under a dragging finger", async ({ page }) => {
  await openSky(page, "az=170&alt=32&fov=100");
  const label = page.getByTestId("sky").getByText("Rigel");
  const before = await label.boundingBox();
  await moveFingers(page, [[before, { x: before.x + 90, y: before.y - 120 }]]);
  await waitForStableBearing(page);
  const after = await label.boundingBox();
  expect(Math.hypot(after.x - before.x - 90, after.y - before.y + 120)).toBeLessThan(4);
});

test("the sky coasts after a flick", async ({ page }) => {
  await openSky(page, "az=180&alt=0&fov=60");
  await moveFingers(page, [[CENTER, { x: 15, y: CENTER.y }]], { isFling: true });
  // The finger itself turned the view by 13°.
  expect((await waitForStableBearing(page)).azDeg).toBeGreaterThan(197);
});

test("spreading two fingers zooms in", async ({ page }) => {
  await openSky(page, "az=170&alt=32&fov=100");
  await moveFingers(page, [
    [
      { x: 195, y: 390 },
      { x: 195, y: 220 },
    ],
    [
      { x: 195, y: 450 },
      { x: 195, y: 620 },
    ],
  ]);
  expect((await waitForStableBearing(page)).fovDeg).toBeLessThan(50);
});

test("a double tap zooms in", async ({ page }) => {
  await openSky(page, "az=170&alt=32&fov=100");
  await page.mouse.dblclick(CENTER.x, CENTER.y);
  await expect.poll(async () => (await readBearing(page)).fovDeg).toBeLessThan(45);
});

test("a tap selects the star under it", async ({ page }) => {
  // Sirius is at azimuth 149.3°, altitude 16.6°.
  await openSky(page, "az=149.3&alt=16.6&fov=60");
  await page.touchscreen.tap(CENTER.x, CENTER.y);
  await expect(page.getByTestId("selection")).toContainText("Sirius");
});

test("the wheel zooms in no further than 0.24°", async ({ page }) => {
  await openSky(page, "az=170&alt=32&fov=1");
  await page.mouse.move(CENTER.x, CENTER.y);
  await page.mouse.wheel(0, -3000);
  expect((await waitForStableBearing(page)).fovDeg).toBe(0.24);
});

test("the right arrow key turns the view toward the west when facing south", async ({ page }) => {
  await openSky(page, "az=180&alt=20&fov=60");
  await page.keyboard.press("ArrowRight");
  expect((await waitForStableBearing(page)).azDeg).toBeGreaterThan(182);
});

test("a centred object stays centred when the time changes", async ({ page }) => {
  await openApp(page, `/sky?${LONDON_EVENING}&select=Sirius`);
  await expect(page.getByTestId("selection")).toBeVisible();
  const before = await waitForStableBearing(page);
  await getButton(page, "Time").click();
  await getButton(page, "+1 hour").click();
  expect((await waitForStableBearing(page)).azDeg - before.azDeg).toBeCloseTo(15, 0);
});

test("labels as the browser sets them do not overlap", async ({ page }) => {
  await openSky(page, "az=170&alt=32&fov=40");
  const rects = await page
    .getByTestId("sky")
    .locator("[dir=auto]")
    .evaluateAll((labels) => labels.map((label) => label.getBoundingClientRect().toJSON()));
  const overlapping = rects.filter((a) =>
    rects.some((b) => a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom),
  );
  expect([rects.length > 15, overlapping]).toEqual([true, []]);
});

test("a bad link value gets a notice and the rest of the link works", async ({ page }) => {
  await openApp(page, `/sky?${LONDON_EVENING}&az=75&alt=20&fov=wide`);
  await expect(page.getByText("Ignored in the link: fov must be a number")).toBeVisible();
  expect(await waitForStableBearing(page)).toMatchObject({ azDeg: 75, altDeg: 20 });
});

test("a catalogue that fails to load offers a retry that recovers", async ({ page, pageErrors }) => {
  await page.route(/stars_bright/, (route) => route.abort(), { times: 1 });
  await openApp(page, `/sky?${LONDON_EVENING}`);
  await expect(page.getByText("The sky data could not be loaded")).toBeVisible();
  pageErrors.length = 0;
  await getButton(page, "Retry").click();
  await expect(page.getByTestId("bearing")).toBeVisible();
});

test("a tab that has been open for a while can search after losing its connection", async ({ page }) => {
  const dataFileCount = readdirSync("assets", { recursive: true }).filter((name) => name.endsWith(".bin")).length;
  const dataUrls = new Set();
  page.on("requestfinished", (request) => request.url().includes(".bin") && dataUrls.add(request.url()));
  await page.clock.install();
  await openSky(page, "az=170&alt=32&fov=100");
  await page.clock.fastForward("01:00");
  await expect.poll(() => dataUrls.size).toBe(dataFileCount);

  // Pictures are not prefetched, so only the data requests fail.
  await page.route(/\.bin/, (route) => route.abort());
  await getButton(page, "Search").click();
  await page.getByLabel("Search the sky").fill("ngc 7000");
  await expect(page.getByTestId("search-result").first()).toContainText("North America");
});

test("a screen whose script fails to load offers a retry that recovers", async ({ page, pageErrors }) => {
  await page.route(/deferredBundle/, (route) => route.abort(), { times: 1 });
  await openApp(page, `/settings?${LONDON_EVENING}`);
  await expect(page.getByText("Part of Alidade could not be loaded")).toBeVisible();
  pageErrors.length = 0;
  await getButton(page, "Retry").click();
  await expect(page.getByRole("heading", { name: "Display Settings" })).toBeVisible();
});
