import sharp from "sharp";

import {
  expect,
  getButton,
  LONDON_EVENING,
  openApp,
  openDevApp,
  readBearing,
  test,
  waitForStableBearing,
} from "../support/browser/fixtures";

const LONDON_NOON = "lat=51.5074&lon=-0.1278&time=2027-01-15T12:00:00Z";
const ORION_TITLE = "Orion, the Hunter";

const getOrionRow = (page) => page.getByTestId("tour").filter({ hasText: ORION_TITLE });
const readVideoTimeSec = (page) => page.locator("video").evaluate((video) => video.currentTime);

async function playVideo(page) {
  await getButton(page, "Play").click();
  await expect.poll(() => readVideoTimeSec(page)).toBeGreaterThan(0.2);
}

async function downloadOrionTour(page) {
  await openDevApp(page, "/tours");
  await getButton(page, `Download: ${ORION_TITLE}`).click();
  await expect(getOrionRow(page)).toContainText("Downloaded");
}

async function startWalk(page, title) {
  await getButton(page, "Tours").click();
  await page.getByRole("button", { name: "Show all" }).click();
  await page.getByTestId("walk").filter({ hasText: title }).click();
}

test("Acceptance check 11: offline with no cache, Tours says so and Sky View still works", async ({ page }) => {
  await openDevApp(page, `/tours?tours=offline&${LONDON_EVENING}`);
  await expect(page.getByText("Tours unavailable offline")).toBeVisible();
  await getButton(page, "Back").click();
  const { azDeg } = await waitForStableBearing(page);
  await page.keyboard.press("ArrowRight");
  await expect.poll(async () => (await readBearing(page)).azDeg).toBeGreaterThan(azDeg);
});

test("offline, cached tours are listed with Needs connection and a downloaded one plays", async ({ page }) => {
  await downloadOrionTour(page);
  await openDevApp(page, "/tours?tours=offline");
  await expect(page.getByText("Needs connection")).toHaveCount(2);
  await getOrionRow(page).click();
  await playVideo(page);
});

test("a download stays listed after the manifest drops it, until it is removed", async ({ page }) => {
  await downloadOrionTour(page);
  await openDevApp(page, "/tours?tours=empty");
  await expect(page.getByTestId("tour")).toHaveText([/Orion Nebula\s+\d:\d\d/]);
  await getButton(page, `Remove download: ${ORION_TITLE}`).click();
  await getButton(page, "Remove").click();
  await expect(page.getByText("No video tours yet")).toBeVisible();
});

test("a download shows its progress and can be cancelled", async ({ page }) => {
  await openDevApp(page, "/tours");
  await expect(page.getByTestId("tour")).toHaveCount(3);
  await openDevApp(page, "/tours?tours=slow");
  await getButton(page, `Download: ${ORION_TITLE}`).click();
  await expect(getOrionRow(page)).toContainText(/MB of [\d.]+ MB/);
  await getButton(page, `Cancel download: ${ORION_TITLE}`).click();
  await expect(getButton(page, `Download: ${ORION_TITLE}`)).toBeVisible();
});

test("seeking moves the video and its captions", async ({ page }) => {
  await openDevApp(page, "/tours/orion");
  await playVideo(page);
  await page.getByRole("slider", { name: "Seek" }).click();
  await expect.poll(() => readVideoTimeSec(page)).toBeGreaterThan(25);
  await expect(page.getByTestId("captions")).toContainText("Rigel");
});

test("Play tour opens the player, and Show in sky pauses it and selects the object", async ({ page }) => {
  await openDevApp(page, `/object/M42?${LONDON_EVENING}`);
  await getButton(page, "Play tour").click();
  await playVideo(page);
  await getButton(page, "Show in sky").click();
  await expect(page.getByTestId("selection")).toContainText("Orion Nebula");
  await expect(page.locator("video")).toHaveJSProperty("paused", true);
});

test("a playing video is red in night mode", async ({ page }) => {
  await openDevApp(page, "/tours/orion");
  await getButton(page, "Night mode").click();
  await playVideo(page);
  const [red, green, blue] = (await sharp(await page.locator("video").screenshot()).stats()).channels;
  expect(red.mean).toBeGreaterThan(5);
  expect([green.max, blue.max]).toEqual([0, 0]);
});

test("a walk started at noon flies through tonight's sky", async ({ page }) => {
  await openApp(page, `/sky?${LONDON_NOON}`);
  await startWalk(page, "Finding north");
  await expect(page.getByTestId("walk-panel")).toContainText("As seen tonight at");
  await getButton(page, "Next stop").click();
  await getButton(page, "Next stop").click();
  // Polaris is within 1° of the pole, whose altitude is the latitude.
  await expect.poll(async () => Math.abs((await readBearing(page)).altDeg - 51.5)).toBeLessThan(1);
});

test("leaving a walk restores the time and view", async ({ page }) => {
  await openApp(page, `/sky?${LONDON_NOON}&az=250&alt=20&fov=90`);
  await startWalk(page, ORION_TITLE);
  await expect(page.getByTestId("clock")).not.toContainText("12:00");
  await getButton(page, "Leave walk").click();
  await expect(page.getByTestId("clock")).toContainText("12:00");
  await expect.poll(() => readBearing(page)).toEqual({ azDeg: 250, altDeg: 20, fovDeg: 90 });
});

test("a relaunch during a walk has the time and view from before it", async ({ page }) => {
  await openApp(page, `/sky?${LONDON_NOON}`);
  const initialBearing = await readBearing(page);
  await startWalk(page, ORION_TITLE);
  await expect(page.getByTestId("clock")).not.toContainText("12:00");
  await waitForStableBearing(page);
  await openApp(page, "/sky?lat=51.5&lon=0");
  await expect(page.getByTestId("clock")).toContainText("Live");
  expect(await readBearing(page)).toEqual(initialBearing);
});

test("the browser's Back button leaves a walk", async ({ page }) => {
  await openApp(page, `/sky?${LONDON_EVENING}`);
  await startWalk(page, "Finding south");
  await expect(page.getByTestId("walk-panel")).toContainText("Never rises from here");
  await page.goBack();
  await expect(page.getByTestId("walk-panel")).toHaveCount(0);
});
