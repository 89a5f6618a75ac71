import { expect, getButton, openApp, openDevApp, readBearing, test } from "../support/browser/fixtures";

const getField = (page, name) => page.getByRole("textbox", { name, exact: true });
const getAutoLocationButton = (page) => page.getByRole("button", { name: /^Use my location/ });
const readStoredText = (page, recordName) => page.evaluate((key) => localStorage.getItem(key), `alidade.${recordName}`);

async function fillNewLocation(page, fields) {
  await getButton(page, "Add place").click();
  for (const [name, text] of Object.entries(fields)) await getField(page, name).fill(text);
}

test.describe("with location allowed in Seattle", () => {
  test.use({ permissions: ["geolocation"], geolocation: { latitude: 47.6062, longitude: -122.3321 } });

  test("Acceptance check 1: a fresh install shows the automatic location and live time", async ({ page }) => {
    await openApp(page);
    await expect(page.getByTestId("sky")).toBeVisible();
    await expect(page.getByTestId("place")).toHaveText("Seattle");
    await expect(page.getByTestId("clock")).toContainText(/P[SD]T · Live/);
  });

  test("deleting the active place switches to the automatic location", async ({ page }) => {
    await openApp(page, "/locations");
    await fillNewLocation(page, { Name: "Garden", Latitude: "48,14", Longitude: "11,58" });
    await getButton(page, "Save").click();
    await page.getByTestId("place").click();
    await getButton(page, "Delete Garden").click();
    await getButton(page, "Delete").click();
    await expect(page.getByTestId("saved-location")).toHaveCount(0);
    await expect(getAutoLocationButton(page)).toHaveAttribute("aria-pressed", "true");
    await getButton(page, "Back").click();
    await expect(page.getByTestId("place")).toHaveText("Seattle");
  });
});

test("Acceptance check 2: with location denied, “Choose location” leads to a saved place's sky", async ({ page }) => {
  await openDevApp(page, "/sky?location=denied&select=Polaris");
  await expect(page.getByTestId("selection")).toBeVisible();
  await getButton(page, "Choose location").click();
  await fillNewLocation(page, { Name: "Mauna Kea", Latitude: "19°49′14″N", Longitude: "W155.47", Elevation: "4,207" });
  await getButton(page, "Save").click();

  await expect(page.getByTestId("place")).toHaveText("Mauna Kea");
  await expect(page.getByTestId("clock")).toContainText("HST");
  await expect(getButton(page, "Choose location")).toBeHidden();
  // The altitude of Polaris is within a degree of the latitude.
  await expect.poll(async () => Math.abs((await readBearing(page)).altDeg - 19.82)).toBeLessThan(1);
});

test("Acceptance check 3: latitude 95 is refused and nothing is saved", async ({ page }) => {
  await openApp(page, "/locations");
  await fillNewLocation(page, { Name: "Nowhere", Latitude: "95", Longitude: "10" });
  await getButton(page, "Save").click();
  await expect(page.getByText("Latitude must be between −90 and 90")).toBeVisible();
  await expect(getField(page, "Latitude")).toHaveValue("95");
  await expect(getField(page, "Latitude")).toBeFocused();
  expect(await readStoredText(page, "locations")).toBeNull();
});

test("one tap on a southern town shows its sky, facing north", async ({ page }) => {
  await openDevApp(page, "/?location=denied");
  await getButton(page, "Choose location").click();
  await getField(page, "Search for a town or city").fill("cape town");
  await page.getByTestId("town").first().click();
  await expect(page.getByTestId("place")).toHaveText("Cape Town");
  await expect.poll(async () => (await readBearing(page)).azDeg).toBe(0);
});

test("a corrected time zone is used by the clock", async ({ page }) => {
  await openApp(page, "/locations");
  await fillNewLocation(page, { Latitude: "-14.2756, -170.702", Name: "Harbour" });
  await getButton(page.getByTestId("time-zone"), "Pacific/Pago Pago UTC−11").click();
  await getField(page, "Search time zones").fill("honol");
  await getButton(page, "Pacific/Honolulu UTC−10").click();
  await getButton(page, "Save").click();
  await expect(page.getByTestId("clock")).toContainText("HST");
});

test("typing in the middle of a field keeps the caret there", async ({ page }) => {
  await openApp(page, "/locations");
  await fillNewLocation(page, { Name: "garden" });
  await page.keyboard.press("Home");
  await page.keyboard.type("Back ");
  await expect(getField(page, "Name")).toHaveValue("Back garden");
});
