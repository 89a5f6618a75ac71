import { expect, getButton, LONDON_EVENING, openApp, test } from "../support/browser/fixtures";

const MAX_HISTORY_LENGTH = 50;

const getDialog = (page, name) => page.getByRole("dialog", { name });
const getHeading = (page, name) => page.getByRole("heading", { level: 1, name });
const getNameField = (page) => page.getByRole("textbox", { name: "Name", exact: true });

/** The browser's history changes asynchronously. Index 0 is the entry that opened the app. */
function waitForHistoryIndex(page, index) {
  return expect.poll(() => page.evaluate(() => navigation.currentEntry.index)).toBe(index);
}

async function goBackFrom(page, historyIndex) {
  await waitForHistoryIndex(page, historyIndex);
  await page.goBack();
}

async function typeInLocationForm(page) {
  await openApp(page, `/sky?${LONDON_EVENING}`);
  await page.getByTestId("place").click();
  await getButton(page, "Add place").click();
  await getNameField(page).fill("Half typed");
}

test("Back closes stacked sheets one at a time", async ({ page }) => {
  await openApp(page, `/sky?${LONDON_EVENING}`);
  await getButton(page, "Time").click();
  await getButton(page, /^Set date and time/).click();

  await goBackFrom(page, 1);
  await expect(getDialog(page, "Date and time")).toBeHidden();
  await expect(getDialog(page, "Time Control")).toBeVisible();

  await goBackFrom(page, 1);
  await expect(getDialog(page, "Time Control")).toBeHidden();
  await expect(page.getByTestId("sky")).toBeVisible();
});

test("Back asks before it discards typed text", async ({ page }) => {
  await typeInLocationForm(page);
  await goBackFrom(page, 2);
  await expect(getDialog(page, "Discard your changes?")).toBeVisible();

  await goBackFrom(page, 2);
  await expect(getNameField(page)).toHaveValue("Half typed");
});

test("discarding after Back stays on the page when the browser's history is full", async ({ page }) => {
  for (let index = 0; index < MAX_HISTORY_LENGTH; index++) await openApp(page, `/metadata.json?${index}`);
  await openApp(page, `/locations?${LONDON_EVENING}`);
  await getButton(page, "Add place").click();
  await getNameField(page).fill("Half typed");
  await page.goBack();
  await waitForHistoryIndex(page, MAX_HISTORY_LENGTH - 1);

  await getButton(page, "Discard").click();
  await waitForHistoryIndex(page, MAX_HISTORY_LENGTH - 2);
  await expect(getHeading(page, "Locations")).toBeVisible();
});

test("sheets closed by their own buttons leave no history entry", async ({ page }) => {
  await typeInLocationForm(page);
  await getButton(page, "Close").click();
  await getButton(page, "Discard").click();
  await goBackFrom(page, 1);
  await expect(page.getByTestId("sky")).toBeVisible();
});

test("Back skips a sheet that closed as it opened another screen", async ({ page }) => {
  await typeInLocationForm(page);
  await page.getByRole("textbox", { name: "Latitude" }).fill("48.1, 11.6");
  await getButton(page, "Save").click();

  await goBackFrom(page, 3);
  await expect(getHeading(page, "Locations")).toBeVisible();
  await waitForHistoryIndex(page, 1);
});

test("Back returns to a sheet that stayed open under another screen", async ({ page }) => {
  await openApp(page, `/time?${LONDON_EVENING}`);
  await waitForHistoryIndex(page, 1);
  await page.getByTestId("place").click();

  await goBackFrom(page, 2);
  await expect(getDialog(page, "Time Control")).toBeVisible();
  await page.goForward();
  await expect(getHeading(page, "Locations")).toBeVisible();
});

test("the browser asks before it closes a tab with typed text", async ({ page }) => {
  await typeInLocationForm(page);
  const [dialog] = await Promise.all([page.waitForEvent("dialog"), page.close({ runBeforeUnload: true })]);
  expect(dialog.type()).toBe("beforeunload");
  await dialog.dismiss();
});

test("Forward returns to a page that was opened from a sheet", async ({ page }) => {
  await openApp(page, `/sky?${LONDON_EVENING}`);
  await getButton(page, "Telescope tools").click();
  await waitForHistoryIndex(page, 1);
  await getButton(page, /Equipment/).click();
  await goBackFrom(page, 2);
  await waitForHistoryIndex(page, 0);

  await page.goForward();
  await expect(getHeading(page, "Equipment")).toBeVisible();
});

test("Object Detail opens again after a jump back past its first visit", async ({ page }) => {
  await openApp(page, `/sky?${LONDON_EVENING}&select=Jupiter`);
  await getButton(page, "Search").click();
  await getButton(page, /^Details of/)
    .first()
    .click();
  await waitForHistoryIndex(page, 2);
  await page.evaluate(() => history.go(-2));

  await page.getByTestId("selection").getByText("Jupiter").click();
  await expect(page.getByTestId("object-name")).toHaveText("Jupiter");
});
