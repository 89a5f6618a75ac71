import { expect, getButton, LONDON_EVENING, openApp, test } from "../support/browser/fixtures";

test("Tonight shows the night under way at 02:00", async ({ page }) => {
  await openApp(page, "/tonight?lat=51.5074&lon=-0.1278&time=2027-01-16T02:00:00Z");
  await expect(page.getByText("Fri 15 Jan 2027")).toBeVisible();
  await expect(page.getByRole("img", { name: /Sunset at 16:20.*Jupiter: rises/ })).toBeVisible();
});

test("touching the middle of the chart shows the sky around midnight", async ({ page }) => {
  await openApp(page, `/tonight?${LONDON_EVENING}`);
  await page.getByTestId("night-chart").tap();
  await expect(page.getByTestId("clock")).toContainText(/16 Jan 2027.*00:10/);
});

test("a night is picked from the month and stepped from there", async ({ page }) => {
  await openApp(page, `/tonight?${LONDON_EVENING}`);
  await page.getByRole("button", { name: /choose a night/ }).click();
  await getButton(page, "Next month").click();
  await page.getByRole("button", { name: /Sat 6 Feb 2027. New Moon/ }).click();
  await expect(page.getByTestId("verdict")).toContainText("A moonless night");
  await getButton(page, "Next night").click();
  await expect(page.getByRole("heading", { name: "Sunday night" })).toBeVisible();
});

test("a target opens the sky at its best time", async ({ page }) => {
  await openApp(page, `/tonight?${LONDON_EVENING}`);
  await page.getByRole("radio", { name: "Binoculars" }).click();
  const showButton = page.getByRole("button", { name: /^Show Orion Nebula in sky/ });
  const [bestTime] = (await showButton.textContent()).match(/\d\d:\d\d/);
  await showButton.click();
  await expect(page.getByTestId("selection")).toContainText("Orion Nebula");
  await expect(page.getByTestId("clock")).toContainText(bestTime);
});

test("a sideways drag on the chart shows the sky at the moment where it ends", async ({ page }) => {
  await openApp(page, `/tonight?${LONDON_EVENING}`);
  const { x, y, width } = await page.getByText("03:00", { exact: true }).boundingBox();
  await page.mouse.move(60, y);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y, { steps: 6 });
  await page.mouse.up();
  await expect(page.getByTestId("clock")).toContainText("03:00");
});

test("during the night, a target that is setting is best now and opens the live sky", async ({ page }) => {
  await page.clock.setSystemTime("2027-01-15T23:05:00Z");
  await openApp(page, "/tonight?lat=51.5074&lon=-0.1278");
  await page.getByRole("button", { name: /^Show Moon in sky. Best now/ }).click();
  await expect(page.getByTestId("clock")).toContainText("Live");
});

test.describe("a target opened from the next night", () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.setSystemTime("2027-01-15T12:00:00Z");
    await openApp(page, "/tonight?lat=51.5074&lon=-0.1278");
    await getButton(page, "Next night").click();
    await page.getByRole("button", { name: /^Moon Its/ }).click();
    await expect(page.getByTestId("fact-altitude")).toBeVisible();
  });

  test("is described on that night", async ({ page }) => {
    await expect(page.getByText(/London · Sat 16 Jan 2027/)).toBeVisible();
  });

  test("leaves a way back to tonight and the live sky", async ({ page }) => {
    for (const name of ["Back", "Return to tonight", "Time"]) await getButton(page, name).click();
    await expect(page.getByTestId("clock")).toContainText(/15 Jan 2027.*Live/);
  });
});
