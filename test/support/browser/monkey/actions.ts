import { CONTROL_SELECTOR } from "../controls";
import { expect, getButton, openDevApp, waitForLaunch } from "../fixtures";
import { moveFingers } from "../touch";

/** Closes the topmost sheet or, if there is none, leaves the page for the sky. */
async function stepTowardSky(page) {
  const options = { timeout: 2000 };
  if (await getButton(page, "Discard").isVisible()) await getButton(page, "Discard").click(options);
  else if ((await page.getByRole("dialog").count()) > 0) await page.keyboard.press("Escape");
  else if (await page.getByTestId("sky").isHidden()) await getButton(page, "Time").click(options);
}

/** Runs in the page. It picks the least used candidate, so that the action bar does not interrupt every flow. */
function chooseControl({ selector, candidateIndices }) {
  const controls = document.querySelectorAll(selector);
  // What a sheet covered stays inert for a frame after it closes.
  if (controls.length === 0) return null;
  const getName = (control) => control.ariaLabel ?? control.textContent;
  const getTapCount = (control) => Number(sessionStorage.getItem(getName(control)));
  const [control] = candidateIndices
    .map((index) => controls[index % controls.length])
    .sort((a, b) => getTapCount(a) - getTapCount(b));
  sessionStorage.setItem(getName(control), getTapCount(control) + 1);
  control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = control.getBoundingClientRect();
  return { name: getName(control), x: x + width / 2, y: y + height / 2 };
}

/** Runs in the page. Returns false if it has no text field. */
function selectFieldText({ selector, index }) {
  const fields = document.querySelectorAll(`${selector}:read-write`);
  const field = fields[index % fields.length];
  field?.focus();
  field?.select();
  return field !== undefined;
}

/** Runs in the page. Outside the sky a pinch zooms the whole page, after which taps would miss their controls. */
function disableBrowserZoom() {
  addEventListener("DOMContentLoaded", () => {
    const viewport = document.querySelector("meta[name=viewport]");
    if (viewport) viewport.content += ", maximum-scale=1";
  });
}

/** Returns a function for each kind of step in steps.ts. */
export async function createActions(page) {
  await page.addInitScript(disableBrowserZoom);
  return {
    /** Returns the control's name. */
    async tapControl({ candidateIndices }) {
      const choice = await page.waitForFunction(chooseControl, { selector: CONTROL_SELECTOR, candidateIndices });
      const { name, x, y } = await choice.jsonValue();
      await page.touchscreen.tap(x, y);
      return name;
    },

    async typeText({ index, text }) {
      if (!(await page.evaluate(selectFieldText, { selector: CONTROL_SELECTOR, index }))) return;
      await (text === "" ? page.keyboard.press("Backspace") : page.keyboard.insertText(text));
    },

    async tapScreen({ point, tapCount }) {
      for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) await page.touchscreen.tap(point.x, point.y);
    },

    async moveFingers({ paths, isFling }) {
      await moveFingers(page, paths, { isFling });
      // A sideways swipe on a page is Chromium's Back gesture, which can load the previous document.
      await waitForLaunch(page);
    },

    pressKey: ({ key }) => page.keyboard.press(key),

    async goBack() {
      if (await page.evaluate(() => navigation.canGoBack)) await page.goBack();
      await waitForLaunch(page);
    },

    returnToSky: () =>
      expect(async () => {
        await stepTowardSky(page);
        expect(await page.getByRole("dialog").count()).toBe(0);
        expect(await page.getByTestId("bearing").isVisible()).toBe(true);
      }, "The sky can be reached").toPass({ intervals: [50], timeout: 20_000 }),

    async openLink({ link }) {
      await openDevApp(page, link);
      await waitForLaunch(page);
    },

    async relaunchApp() {
      await page.reload();
      await waitForLaunch(page);
    },
  };
}
