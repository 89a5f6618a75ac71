import { readFile } from "node:fs/promises";

import { expect, getButton, LONDON_EVENING, openApp, test } from "../support/browser/fixtures";

const LUXOR_ECLIPSE_EVE = "lat=25.6872&lon=32.6396&time=2027-08-01T12:00:00Z";

const getCard = (page, title) => page.getByTestId("event").filter({ hasText: title }).first();

test("a solar eclipse shows its local contacts and the eye-safety warning", async ({ page }) => {
  await openApp(page, `/events?${LUXOR_ECLIPSE_EVE}`);
  await expect(getCard(page, "Total solar eclipse")).toContainText(/Totality begins13:02:\d\d.*Never look at the Sun/);
});

test("Add to calendar downloads an iCalendar file", async ({ page }) => {
  await openApp(page, `/events?${LUXOR_ECLIPSE_EVE}`);
  const downloadPromise = page.waitForEvent("download");
  await getButton(getCard(page, "Total solar eclipse"), "Add to calendar").click();
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toMatch(/\.ics$/);
  expect(await readFile(await download.path(), "utf8")).toMatch(/DTSTART:20270802T0840.*SUMMARY:Total solar eclipse/s);
});

test("Show in sky frames a shower's radiant, and the list is unchanged on return", async ({ page }) => {
  await openApp(page, `/events?${LONDON_EVENING}`);
  await page.getByRole("radio", { name: "Meteors" }).click();
  await getButton(getCard(page, "Lyrids"), "Show in sky").click();
  await expect(page.getByTestId("clock")).toContainText("Apr 2027");
  await expect(page.getByTestId("sky").getByText("Lyrids meteor shower")).toBeVisible();
  await page.goBack();
  await expect(page.getByRole("button", { name: /from Fri 15 Jan 2027/ })).toBeVisible();
});

test("scrolling loads further months until the list ends in 2200", async ({ page }) => {
  await openApp(page, "/events?lat=51.5&lon=-0.13&time=2200-08-01T12:00:00Z");
  await page.getByTestId("event").first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText("No more events")).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
});
