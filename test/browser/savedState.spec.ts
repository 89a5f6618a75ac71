import {
  expect,
  getButton,
  LONDON_EVENING,
  openApp,
  openDevApp,
  test,
  waitForStableBearing,
} from "../support/browser/fixtures";
import { moveFingers } from "../support/browser/touch";

const getGridSwitch = (page) => page.getByRole("switch", { name: "Alt/az grid" });

async function turnGridOn(page) {
  await getButton(page, "Layers").click();
  await getGridSwitch(page).click();
  await getButton(page, "Layers").click();
}

test("Acceptance check 10: the view, location and grid return after a relaunch", async ({ page }) => {
  await openDevApp(page, "/locations");
  await page.getByRole("button", { name: /^Add/ }).first().click();
  for (const [name, text] of Object.entries({ Name: "Atacama", Latitude: "-23.02", Longitude: "-67.75" })) {
    await page.getByRole("textbox", { name, exact: true }).fill(text);
  }
  await getButton(page, "Save").click();
  await expect(getButton(page, "Save")).toBeHidden();
  await openDevApp(page);
  await turnGridOn(page);
  await moveFingers(page, [
    [
      { x: 300, y: 400 },
      { x: 100, y: 450 },
    ],
  ]);
  await page.keyboard.press("+");
  const bearing = await waitForStableBearing(page);

  await openDevApp(page);

  expect(await waitForStableBearing(page)).toEqual(bearing);
  await expect(page.getByTestId("place")).toHaveText("Atacama");
  await getButton(page, "Layers").click();
  await expect(getGridSwitch(page)).toBeChecked();
});

test("Acceptance check 12: the alt/az grid has circles every 10° and lines every 15°, labelled N/E/S/W", async ({
  page,
}) => {
  await openApp(page, `/sky?${LONDON_EVENING}&az=0&alt=75&fov=120`);
  await turnGridOn(page);
  for (const text of ["30°", "40°", "50°", "15°", "345°", "N", "E", "S", "W"]) {
    await expect(page.getByTestId("sky").getByText(text, { exact: true }).first()).toBeVisible();
  }
});

test("corrupt settings reset with a notice and leave the other records alone", async ({ page }) => {
  await page.addInitScript(() => {
    localStorage["alidade.displaySettings"] = "{not json";
    localStorage["alidade.session"] = JSON.stringify({ schemaVersion: 1, data: { viewAzDeg: 42 } });
  });
  await openApp(page, `/sky?${LONDON_EVENING}`);
  await expect(page.getByText("Settings were reset")).toBeVisible();
  expect((await waitForStableBearing(page)).azDeg).toBe(42);
});

test("a change that cannot be stored is reported and still takes effect", async ({ page }) => {
  await openApp(page, `/sky?${LONDON_EVENING}`);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("Storage is full.", "QuotaExceededError");
    };
  });
  await getButton(page, "Night mode").click();
  await expect(page.getByText(/could not be saved/)).toBeVisible();
  await expect(getButton(page, "Night mode")).toHaveAttribute("aria-pressed", "true");
});
