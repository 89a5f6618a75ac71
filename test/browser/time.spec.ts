import { expect, getButton, LONDON_EVENING, openApp, test } from "../support/browser/fixtures";
import { moveFingers } from "../support/browser/touch";

const openTimeControl = (page, time) => openApp(page, `/time?lat=51.5074&lon=-0.1278&time=${time}`);
const openEditor = (page) => page.getByRole("button", { name: /^Set date and time/ }).click();

async function pickOptions(page, tabName, ...optionNames) {
  await page.getByRole("tab", { name: tabName }).click();
  for (const name of optionNames) await page.getByRole("radio", { name, exact: true }).click();
}

test("Acceptance check 7: +1 year from 31 December 2200 is refused and the time stays", async ({ page }) => {
  await openApp(page, `/sky?${LONDON_EVENING}`);
  await getButton(page, "Time").click();
  await openEditor(page);
  await pickOptions(page, "Year", "2200");
  await pickOptions(page, "Month", "Dec");
  await pickOptions(page, "Day", "31");
  await getButton(page, "Show this sky").click();
  await getButton(page, "+1 year").click();
  await expect(page.getByText("Date outside supported range")).toBeVisible();
  await expect(page.getByTestId("clock")).toHaveText("Wed 31 Dec 2200 · 21:00 GMT · Paused");
});

test("play stops at the end of the supported range", async ({ page }) => {
  await openTimeControl(page, "2200-12-31T23:30Z");
  await getButton(page, "3600×").click();
  await expect(page.getByText("Date outside supported range")).toBeVisible();
  await expect(page.getByTestId("clock")).toHaveText("Wed 31 Dec 2200 · 23:59 GMT · Paused");
});

test("dragging the rail two and a half hours to the left advances the time", async ({ page }) => {
  await openTimeControl(page, "2027-01-15T20:00Z");
  const rail = page.getByRole("slider", { name: "Time of day" });
  await rail.click({ trial: true });
  const y = (await rail.boundingBox()).y + 20;
  await moveFingers(page, [
    [
      { x: 300, y },
      { x: 150, y },
    ],
  ]);
  await expect(page.getByTestId("clock")).toContainText(/15 Jan 2027 · 22:[1-3]\d/);
});

test("the editor offers both occurrences of a repeated time", async ({ page }) => {
  await openTimeControl(page, "2027-10-31T01:30%2B01:00");
  await openEditor(page);
  await page.getByRole("radio", { name: "Second (GMT)" }).click();
  await getButton(page, "Show this sky").click();
  await expect(page.getByTestId("clock")).toContainText("31 Oct 2027 · 01:30 GMT");
});

test("the sheet leaves the centre of the sky visible", async ({ page }) => {
  await openTimeControl(page, "2027-01-15T21:00Z");
  await getButton(page, "Close").click({ trial: true });
  expect((await getButton(page, "Close").boundingBox()).y).toBeGreaterThan(0.6 * page.viewportSize().height);
});

test("every control fits a 320×568 screen without scrolling", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openTimeControl(page, "2027-01-15T21:00Z");
  for (const name of ["Close", "−1 minute", "+1 year", "Play", "Now"]) {
    await expect(getButton(page, name)).toBeInViewport({ ratio: 0.99 });
  }
});
