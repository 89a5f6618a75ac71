import { test as baseTest, expect } from "@playwright/test";

export { expect };

/** Link parameters for a dark winter evening in London, with Orion in the south. */
export const LONDON_EVENING = "lat=51.5074&lon=-0.1278&time=2027-01-15T21:00:00Z";

/** Fails any test during which the page throws or logs an error. A test that expects one removes it from the list. */
export const test = baseTest.extend({
  pageErrors: [
    async ({ page }, runTest) => {
      const errors = [];
      page.on("pageerror", (error) => errors.push(error.message));
      page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
      await runTest(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

/** Opens a link in the production build, which uses the browser's real services. */
export function openApp(page, link = "/") {
  return page.goto(process.env.PRODUCTION_URL + link);
}

/** Opens a link in the development build, whose location, motion and tours are fakes. */
export function openDevApp(page, link = "/") {
  return page.goto(process.env.DEV_URL + link);
}

/** Waits for the action bar, which every screen has. */
export function waitForLaunch(page) {
  return page.getByLabel("Point-to-sky", { exact: true }).waitFor();
}

export function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

export async function readBearing(page) {
  const text = await page.getByTestId("bearing").textContent();
  const [azDeg, altDeg, fovDeg] = text
    .replaceAll("−", "-")
    .match(/-?[\d.]+/g)
    .map(Number);
  return { azDeg, altDeg, fovDeg };
}

/** Waits until the view has stopped moving, and returns its bearing. */
export async function waitForStableBearing(page) {
  let previous;
  let current = await readBearing(page);
  do {
    await page.waitForTimeout(500);
    [previous, current] = [current, await readBearing(page)];
  } while (JSON.stringify(previous) !== JSON.stringify(current));
  return current;
}
