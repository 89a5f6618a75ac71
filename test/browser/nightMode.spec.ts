import { ROUTE_PATHS } from "../../src/navigation/routes";
import { expect, getButton, LONDON_EVENING, openApp, openDevApp, test } from "../support/browser/fixtures";
import { countNonRedPixels } from "../support/nightPixels";

/** A value for each parameter in `ROUTE_PATHS`. The Pleiades are the bluest picture. */
const PATH_PARAMETERS = { name: "M45", tourId: "orion" };

/** Every sheet and dialog: its title, the path that it opens from, and the buttons that lead to it. */
const SHEETS = [
  { title: "Layers", path: "sky", buttons: ["Layers"] },
  { title: "Time Control", path: "sky", buttons: ["Time"] },
  { title: "Date and time", path: "time", buttons: [/^Set date and time/] },
  { title: "Save preset", path: "settings", buttons: ["Save as preset", "Save"] },
  { title: "Reset to defaults?", path: "settings", buttons: ["Reset to defaults"] },
  { title: "New place", path: "locations", buttons: ["Add place", "Save"] },
  { title: "Sky conditions", path: "locations", buttons: ["Sky conditions"] },
  { title: "Telescope tools", path: "sky", buttons: ["Telescope tools"] },
  { title: "New telescope", path: "equipment", buttons: ["Add telescope", "Save"] },
  { title: "Choose a night", path: "tonight", buttons: [/choose a night$/] },
  { title: "Time zone", path: "locations", buttons: ["Add place", /^Automatic/] },
];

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

async function waitForLaunch(page) {
  await page.getByLabel("Point-to-sky").waitFor();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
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

test.describe("after a relaunch in night mode", () => {
  // Tall, so that one screenshot holds what a phone would scroll to.
  test.use({ viewport: { width: 390, height: 2800 } });

  test.beforeEach(async ({ page }) => {
    await page.addInitScript(() => {
      localStorage["alidade.displaySettings"] = JSON.stringify({ schemaVersion: 1, data: { nightMode: true } });
    });
  });

  test("the launch screen has only red", async ({ page }) => {
    await page.route(/launch.*\.bin/, () => {});
    await openApp(page);
    await expect(page.getByRole("progressbar", { name: "Loading the sky" })).toBeVisible();
    await expectOnlyRed(page);
  });

  for (const [routeName, pathPattern] of Object.entries(ROUTE_PATHS)) {
    test(`the route ${routeName} has only red`, async ({ page }) => {
      const path = pathPattern.replace(/:(\w+)/g, (_match, name) => PATH_PARAMETERS[name]);
      await openDevApp(page, `/${path}?${LONDON_EVENING}`);
      await waitForLaunch(page);
      await expectOnlyRed(page);
    });
  }

  for (const { title, path, buttons } of SHEETS) {
    test(`the sheet "${title}" has only red`, async ({ page }) => {
      await openDevApp(page, `/${path}?${LONDON_EVENING}`);
      for (const name of buttons) await getButton(page, name).click();
      await expect(page.getByRole("dialog", { name: title })).toBeVisible();
      await expectOnlyRed(page);
    });
  }

  for (const [viewName, query] of Object.entries(SKY_VIEWS)) {
    test(`${viewName} has only red`, async ({ page }) => {
      await page.setViewportSize({ width: 390, height: 844 });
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
