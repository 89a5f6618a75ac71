import { expect, getButton, LONDON_EVENING, openApp, openDevApp, test } from "../support/browser/fixtures";
import { seedRecords } from "../support/browser/storedRecords";
import { countNonRedPixels } from "../support/nightPixels";

/** Views of the sky that have strong colours outside night mode. */
const SKY_VIEWS = {
  "the daytime sky": "lat=51.5&lon=0&time=2027-06-21T12:00:00Z&select=Sun&fov=100",
  "a blue nebula": `${LONDON_EVENING}&select=M45&fov=4`,
  "the Moon's face": `${LONDON_EVENING}&select=Moon&fov=1.5`,
};

const SETTLE_DELAY_MS = 500;

async function expectOnlyRed(page) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  expect(await countNonRedPixels(await page.screenshot({ caret: "initial" }))).toBe(0);
}

test("Acceptance check 8: night mode makes Settings and a playing tour red on black", async ({ page }) => {
  await openDevApp(page, "/tours/orion");
  await getButton(page, "Play").click();
  await page.waitForFunction(() => document.querySelector("video").currentTime > 0);
  expect(await countNonRedPixels(await page.locator("video").screenshot())).toBeGreaterThan(0);

  await getButton(page, "Night mode").click();
  await expectOnlyRed(page);
  await getButton(page, "Settings").click();
  await expect(page.getByRole("switch", { name: "Night mode" })).toBeChecked();
  await expectOnlyRed(page);
});

test("the page is black before any script runs", async ({ page }) => {
  await page.route(/\.(js|bundle)\b/, (route) => route.fulfill({ contentType: "text/javascript", body: "" }));
  await openApp(page);
  await expectOnlyRed(page);
});

// accessibility.spec.ts checks the pixels of every route, sheet, dialog and panel.
test.describe("after a relaunch in night mode", () => {
  test.beforeEach(({ page }) => seedRecords(page, { displaySettings: { nightMode: true } }));

  test("the launch screen has only red", async ({ page }) => {
    await page.route(/launch.*\.bin/, () => {});
    await openApp(page);
    await expect(page.getByRole("progressbar", { name: "Loading the sky" })).toBeVisible();
    await expectOnlyRed(page);
  });

  for (const [viewName, query] of Object.entries(SKY_VIEWS)) {
    test(`${viewName} has only red`, async ({ page }) => {
      await openApp(page, `/sky?${query}`);
      await expect(page.getByTestId("selection")).toBeVisible();
      await expectOnlyRed(page);
    });
  }

  test("selected text has only red", async ({ page }) => {
    await openApp(page, "/settings");
    await getButton(page, "Save as preset").click();
    await page.getByRole("textbox", { name: "Name" }).fill("Deep");
    await page.keyboard.press("ControlOrMeta+A");
    await expectOnlyRed(page);
  });

  test("a focus ring has only red", async ({ page }) => {
    await openApp(page, "/settings");
    await getButton(page, "Back").press("Tab");
    await expect(getButton(page, "Locations")).toHaveCSS("outline-style", "solid");
    await expectOnlyRed(page);
  });
});
