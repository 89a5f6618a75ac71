import { expect, getButton, LONDON_EVENING, openApp, openDevApp, test } from "../support/browser/fixtures";
import { moveFingers } from "../support/browser/touch";

function getSwitch(page, name) {
  return page.getByRole("switch", { name, exact: true });
}

function getMagnitudeSlider(page) {
  return page.getByRole("slider", { name: "Limiting magnitude" });
}

function readStoredSettings(page) {
  return page.evaluate(() => JSON.parse(localStorage["alidade.displaySettings"]).data);
}

async function submitPresetName(page, name) {
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await getButton(page, "Save").click();
}

async function savePreset(page, name) {
  await getButton(page, "Save as preset").click();
  await submitPresetName(page, name);
}

function pressPreset(page, name) {
  return page.getByTestId("preset").getByText(name, { exact: true }).click();
}

test("Acceptance check 9: a preset restores its settings and disappears when deleted", async ({ page }) => {
  await openApp(page, "/settings");
  await getMagnitudeSlider(page).press("End");
  await getSwitch(page, "Equatorial grid").click();
  await savePreset(page, "Deep");
  const expectedSettings = await readStoredSettings(page);

  await getMagnitudeSlider(page).press("Home");
  await getSwitch(page, "Equatorial grid").click();
  await page.getByRole("radio", { name: "Low" }).click();
  await pressPreset(page, "Deep");
  await expect(getMagnitudeSlider(page)).toHaveAttribute("aria-valuenow", "12");
  await expect(getSwitch(page, "Equatorial grid")).toBeChecked();
  expect(await readStoredSettings(page)).toEqual(expectedSettings);

  await getButton(page, "Delete Deep").click();
  await getButton(page, "Delete").click();
  await expect(page.getByTestId("preset")).toHaveCount(0);
});

test("an empty, over-long or repeated preset name gets a message", async ({ page }) => {
  await openApp(page, "/settings");
  await savePreset(page, "Deep");
  await savePreset(page, " ");
  await expect(page.getByRole("alert")).toContainText("Name is required");
  await submitPresetName(page, "x".repeat(31));
  await expect(page.getByRole("alert")).toContainText("Name must be 30 characters or fewer");
  await submitPresetName(page, " deep ");
  await expect(page.getByRole("alert")).toContainText("The name “Deep” is already in use");
  await expect(page.getByTestId("preset")).toHaveCount(1);
});

test("a preset turns night mode off only when the user agrees", async ({ page }) => {
  await openApp(page, "/settings");
  await savePreset(page, "Deep");
  await getSwitch(page, "Night mode").click();
  await pressPreset(page, "Deep");
  await getButton(page, "Apply and keep night mode").click();
  await expect(getSwitch(page, "Night mode")).toBeChecked();
  await pressPreset(page, "Deep");
  await getButton(page, "Apply and leave night mode").click();
  await expect(getSwitch(page, "Night mode")).not.toBeChecked();
});

test("a reset stores the defaults and keeps the presets", async ({ page }) => {
  await openApp(page, "/settings");
  await getSwitch(page, "Constellation lines").click();
  await savePreset(page, "Plain");
  await getButton(page, "Reset to defaults").click();
  await getButton(page, "Reset").click();
  await page.reload();
  await expect(getSwitch(page, "Constellation lines")).toBeChecked();
  await expect(page.getByTestId("preset")).toContainText("Plain");
});

test("the layers sheet changes the sky behind it", async ({ page }) => {
  await openApp(page, `/sky?${LONDON_EVENING}&az=170&alt=20&fov=100`);
  await getButton(page, "Layers").click();
  await expect(getSwitch(page, "Alt/az grid")).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId("sky")).toContainText("Betelgeuse");
  await getSwitch(page, "Labels").click();
  await expect(page.getByTestId("sky").locator("text", { hasText: "Betelgeuse" })).toHaveCount(0);
});

test("a slider responds at the edge of its 44-point target", async ({ page }) => {
  await openApp(page, "/settings");
  const slider = page.getByRole("slider", { name: "Artwork opacity" });
  const { width } = await slider.boundingBox();
  await slider.tap({ position: { x: width / 2, y: 43 } });
  await expect(slider).toHaveAttribute("aria-valuetext", "50%");
});

test("Space operates a switch and a radio", async ({ page }) => {
  await openApp(page, "/settings");
  for (const control of [getSwitch(page, "Asterisms"), page.getByRole("radio", { name: "Modern" })]) {
    await control.press("Space");
    await expect(control).toBeChecked();
  }
});

test("a modal sheet holds keyboard focus until it closes", async ({ page }) => {
  await openApp(page, "/settings");
  await getButton(page, "Reset to defaults").press("Enter");
  await expect(page.getByRole("dialog")).toBeFocused();
  for (const name of ["Close", "Reset", "Cancel", "Close"]) {
    await page.keyboard.press("Tab");
    await expect(getButton(page, name)).toBeFocused();
  }
  await page.keyboard.press("Escape");
  await expect(getButton(page, "Reset to defaults")).toBeFocused();
});

test("a modal sheet hides the page from screen readers", async ({ page }) => {
  await openApp(page, "/settings");
  await getButton(page, "Save as preset").click();
  await expect(page.getByRole("switch")).toHaveCount(0);
});

test("a first-run hint that has been followed does not return", async ({ page }) => {
  await openDevApp(page);
  const hint = page.getByTestId("first-run-hint");
  await expect(hint).toContainText("Drag to look around");
  await moveFingers(page, [
    [
      { x: 120, y: 400 },
      { x: 260, y: 400 },
    ],
  ]);
  await expect(hint).toContainText("Tap any star");
  await page.reload();
  await expect(hint).toContainText("Tap any star");
});

test("the first-run hints can be dismissed one by one", async ({ page }) => {
  await openDevApp(page);
  const hint = page.getByTestId("first-run-hint");
  for (const text of ["Drag", "Tap any star", "Point-to-sky", "Night mode"]) {
    await expect(hint).toContainText(text);
    await getButton(hint, "Got it").click();
  }
  await expect(hint).toHaveCount(0);
});

test("no first-run hint shows beside the label card", async ({ page }) => {
  await openDevApp(page, "/sky?select=Sirius");
  await expect(page.getByTestId("place")).toHaveText("London");
  await expect(page.getByTestId("selection")).toBeVisible();
  await expect(page.getByTestId("first-run-hint")).toHaveCount(0);
});
