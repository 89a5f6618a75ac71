import { expect, getButton, LONDON_EVENING, openApp, readBearing, test } from "../support/browser/fixtures";

test("a link can name an object with a Greek letter and a space", async ({ page }) => {
  await openApp(page, `/object/${encodeURIComponent("α CMa")}?${LONDON_EVENING}`);
  await expect(page.getByTestId("object-name")).toHaveText("Sirius");
});

test("an unknown object's link leads to Search", async ({ page }) => {
  await openApp(page, `/object/Betelguese?${LONDON_EVENING}`);
  await expect(page.getByText("Object not found")).toBeVisible();
  await getButton(page, "Search for it").click();
  await expect(getButton(page, "Betelgeuse")).toBeVisible();
});

test("the azimuth changes as live time runs", async ({ page }) => {
  await openApp(page, "/object/M42?lat=51.5&lon=0");
  const azimuth = page.getByTestId("fact-azimuth");
  await expect(azimuth).not.toHaveText(await azimuth.textContent());
});

test("the app's Back and the browser's each return to the previous object", async ({ page }) => {
  await openApp(page, `/object/M42?${LONDON_EVENING}`);
  const name = page.getByTestId("object-name");
  await page.getByRole("button", { name: /^Orion Constellation/ }).click();
  await page.getByRole("button", { name: /^Rigel/ }).click();
  await expect(name).toHaveText("Rigel");
  await getButton(page, "Back").click();
  await expect(page).toHaveURL(/con-ori/);
  await expect(name).toHaveText("Orion");
  await page.goBack();
  await expect(name).toHaveText("Orion Nebula");
});

test("the picture opens to full screen with its credit", async ({ page }) => {
  await openApp(page, `/object/M42?${LONDON_EVENING}`);
  await page.getByTestId("object-image").click();
  const viewer = page.getByRole("dialog", { name: "Orion Nebula" });
  await expect(viewer).toContainText("Photograph:");
  expect(await viewer.boundingBox()).toMatchObject(page.viewportSize());
  await getButton(viewer, "Close").click();
  await expect(viewer).toBeHidden();
});

test("without Web Share, Share copies a link that has no coordinates", async ({ page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.addInitScript(() => delete Navigator.prototype.share);
  await openApp(page, `/object/M42?${LONDON_EVENING}`);
  await getButton(page, "Share").click();
  await expect(page.getByText("Link copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(`${process.env.PRODUCTION_URL}/object/m42`);
});

test("the label card zooms in on Saturn in one tap", async ({ page }) => {
  await openApp(page, `/sky?${LONDON_EVENING}&select=Saturn`);
  await getButton(page, "Zoom in on Saturn").click();
  await expect.poll(async () => (await readBearing(page)).fovDeg).toBe(0.24);
});

test("Escape closes one thing at a time: the sheet, the page, then the label card", async ({ page }) => {
  await openApp(page, `/sky?${LONDON_EVENING}&select=Saturn`);
  await page.getByTestId("selection").click();
  await getButton(page, "What the words mean").click();
  await expect(page.getByRole("dialog")).toBeVisible();

  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByTestId("object-name")).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(page.getByTestId("selection")).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(page.getByTestId("selection")).toBeHidden();
});
