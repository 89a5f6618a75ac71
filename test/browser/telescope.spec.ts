import { expect, getButton, openApp, readBearing, test, waitForStableBearing } from "../support/browser/fixtures";

const MOONLESS_EVENING = "lat=51.5074&lon=-0.1278&time=2027-01-05T20:00:00Z";

async function pressButtons(scope, ...names) {
  for (const name of names) await getButton(scope, name).click();
}

async function addDobsonian(page) {
  await openApp(page, `/equipment?${MOONLESS_EVENING}`);
  await pressButtons(page, "Add telescope", "Dobsonian 200", "Save");
  await pressButtons(page, "Add eyepiece", "25 mm", "Save");
}

async function showSearchResult(page, query) {
  await pressButtons(page, "Search");
  await page.getByLabel("Search the sky").fill(query);
  await page
    .getByRole("button", { name: new RegExp(`^${query}`) })
    .first()
    .click();
}

function getPanel(page, name) {
  return page.getByRole("region", { name });
}

test("equipment added from the suggestions gives its field after a relaunch", async ({ page }) => {
  await addDobsonian(page);
  await page.reload();
  await expect(page.getByTestId("field-summary")).toHaveText("48× · 1.08°");
});

test("an impossible eyepiece is refused with its limits", async ({ page }) => {
  await openApp(page, `/equipment?${MOONLESS_EVENING}`);
  await pressButtons(page, "Add eyepiece");
  await page.getByLabel("Focal length").fill("0");
  await pressButtons(page, "Save");
  await expect(page.getByText("Focal length must be between 1 and 70")).toBeVisible();
  await expect(page.getByTestId("equipment")).toHaveCount(0);
});

test("leaving the eyepiece view restores the view", async ({ page }) => {
  await addDobsonian(page);
  await openApp(page, `/sky?${MOONLESS_EVENING}&az=120&alt=30&fov=60&select=M42`);
  await pressButtons(page, "Telescope tools", "Eyepiece view");
  await expect.poll(async () => (await readBearing(page)).fovDeg).toBeLessThan(3);
  await page.keyboard.press("Escape");
  await expect.poll(() => readBearing(page)).toEqual({ azDeg: 120, altDeg: 30, fovDeg: 60 });
});

test("one tap in the eyepiece view logs the object with the equipment in use", async ({ page }) => {
  await addDobsonian(page);
  await showSearchResult(page, "Polaris");
  await pressButtons(page, "Telescope tools", "Eyepiece view", "Log Polaris", "Edit log entry");
  await expect(page.getByRole("textbox", { name: "Equipment" })).toHaveValue(/Dobsonian 200.*48×/);
});

test("showing a search result ends the eyepiece view and centres the result", async ({ page }) => {
  await addDobsonian(page);
  await pressButtons(page, "Eyepiece view");
  await showSearchResult(page, "Polaris");
  await expect(page.getByTestId("selection")).toContainText("Polaris");
  // Polaris is within 1° of the pole, whose altitude is the latitude.
  expect(Math.abs((await waitForStableBearing(page)).altDeg - 51.5)).toBeLessThan(1);
});

test("in an inverted view the sky follows the finger, so dragging down lowers the aim", async ({ page }) => {
  await addDobsonian(page);
  await pressButtons(page, "Eyepiece view");
  await expect.poll(async () => (await readBearing(page)).fovDeg).toBeLessThan(3);
  const before = await waitForStableBearing(page);
  await page.mouse.move(195, 300);
  await page.mouse.down();
  await page.mouse.move(195, 500, { steps: 8 });
  await page.mouse.up();
  expect((await waitForStableBearing(page)).altDeg).toBeLessThan(before.altDeg - 0.3);
});

test("a star hop leads from Mirach to M31", async ({ page }) => {
  await openApp(page, `/object/M31?${MOONLESS_EVENING}`);
  await pressButtons(page, "Star hop to it");
  const panel = getPanel(page, "Star hop");
  for (const expected of ["Find Mirach", "to Mu Andromedae", "to Nu Andromedae"]) {
    await expect(panel).toContainText(expected);
    await pressButtons(panel, "Next step");
  }
  await pressButtons(panel, "Finish");
  await expect(page.getByTestId("selection")).toContainText("Andromeda Galaxy");
});

test("showing a search result ends a star hop", async ({ page }) => {
  await openApp(page, `/object/M31?${MOONLESS_EVENING}`);
  await pressButtons(page, "Star hop to it");
  await expect(getPanel(page, "Star hop")).toContainText("Find Mirach");
  await showSearchResult(page, "Polaris");
  await expect(page.getByTestId("selection")).toContainText("Polaris");
  await expect(getPanel(page, "Star hop")).toBeHidden();
});

test("a hop to a target below the horizon can be planned for when it is up", async ({ page }) => {
  await openApp(page, `/object/M5?${MOONLESS_EVENING}`);
  await pressButtons(page, "Star hop to it");
  const panel = getPanel(page, "Star hop");
  await expect(panel).toContainText("Below horizon · rises");
  await panel.getByRole("button", { name: /^Plan for/ }).click();
  await expect(panel).toContainText("step 1 of");
});

test("a tap and a search give the two ends of a measurement", async ({ page }) => {
  await openApp(page, `/sky?${MOONLESS_EVENING}&select=Castor&fov=20`);
  await pressButtons(page.getByTestId("selection"), "Close");
  await pressButtons(page, "Telescope tools", "Measure");
  await waitForStableBearing(page);
  await page.getByTestId("sky").click();
  await expect(getButton(page, "From: Castor")).toBeVisible();
  await pressButtons(page, "To: search");
  await page.getByLabel("Search the sky").fill("Pollux");
  await page.getByRole("button", { name: /^Pollux/ }).click();
  // The published separation is 4° 30′.
  await expect(getPanel(page, "Measure")).toContainText("4.50°");
});
