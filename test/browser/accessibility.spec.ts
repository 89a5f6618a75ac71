import AxeBuilder from "@axe-core/playwright";

import { ROUTE_PATHS } from "@/navigation/routes";

import { CONTROL_ROLES, CONTROL_SELECTOR } from "../support/browser/controls";
import {
  expect,
  getButton,
  LONDON_EVENING,
  openApp,
  openDevApp,
  test,
  waitForLaunch,
  waitForStableBearing,
} from "../support/browser/fixtures";
import { openOverlay, OVERLAY_RECORDS, OVERLAYS_BY_ROUTE } from "../support/browser/overlays";
import { seedRecords } from "../support/browser/storedRecords";
import { moveFingers } from "../support/browser/touch";
import { countNonRedPixels } from "../support/nightPixels";

/** A value for each parameter in `ROUTE_PATHS`. The Pleiades are the bluest picture. */
const PATH_PARAMETERS = { name: "M45", tourId: "orion" };
const MIN_TARGET_SIZE = 44;

// It also puts each sheet in its final position at once, so the checks need no delay.
test.use({ reducedMotion: "reduce" });

async function findAxeViolations(page) {
  // Legacy mode saves opening a second page for each analysis. It differs only for cross-origin frames.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ["violations"] });
  return (await axe.analyze()).violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Runs in the page. axe checks that a control with a role has a name. */
function findControlViolations({ selector, roles, minSize }) {
  return [...document.querySelectorAll(selector)].flatMap((control) => {
    const isScrollArea = /auto|scroll/.test(getComputedStyle(control).overflow);
    const hasRole = roles.includes(control.role) || control.matches("input, textarea") || isScrollArea;
    const { offsetWidth: width, offsetHeight: height } = control;
    const name = control.ariaLabel ?? control.textContent;
    if (!hasRole) return [`"${name}" has no control role`];
    return Math.min(width, height) < minSize ? [`"${name}" measures ${width}×${height}`] : [];
  });
}

/** A modal sheet covers the button, so the event is dispatched on it. */
function toggleNightMode(page) {
  return page.locator("[role=navigation] [aria-label='Night mode']").dispatchEvent("click");
}

/** Starts and ends in night mode. Reaching a view costs more than checking it, so one visit serves every check. */
async function auditView(page, viewName) {
  await expect(page.getByRole("progressbar").and(page.locator(":not([aria-valuenow])"))).toHaveCount(0);
  await page.waitForFunction(() => [...document.images].every((image) => image.complete || image.loading === "lazy"));
  expect
    .soft(await countNonRedPixels(await page.screenshot({ caret: "initial" })), `Non-red pixels in ${viewName}`)
    .toBe(0);

  await toggleNightMode(page);
  const rules = { selector: CONTROL_SELECTOR, roles: CONTROL_ROLES, minSize: MIN_TARGET_SIZE };
  expect.soft(await page.evaluate(findControlViolations, rules), `Controls in ${viewName}`).toEqual([]);
  expect.soft(await findAxeViolations(page), `axe violations in ${viewName}`).toEqual([]);
  await toggleNightMode(page);
}

for (const [routeName, pathPattern] of Object.entries(ROUTE_PATHS)) {
  test(`${routeName} and its overlays are accessible, and only red in night mode`, async ({ page }) => {
    const path = pathPattern.replace(/:(\w+)/g, (_match, name) => PATH_PARAMETERS[name]);
    const phoneViewport = page.viewportSize();
    await seedRecords(page, OVERLAY_RECORDS);
    // Tall, so that one screenshot holds what a phone would scroll to.
    if (routeName !== "Sky") await page.setViewportSize({ ...phoneViewport, height: 2800 });
    await openDevApp(page, `/${path}?${LONDON_EVENING}`);
    await waitForLaunch(page);
    await auditView(page, routeName);

    await page.setViewportSize(phoneViewport);
    for (const overlay of OVERLAYS_BY_ROUTE[routeName] ?? []) {
      await openOverlay(page, overlay);
      await auditView(page, `${overlay.role} ${overlay.name}`);
    }
  });
}

test.describe("under Reduce Motion", () => {
  /** Returns a handle to the set of values that the CSS `property` of `selector` has had on any frame. */
  function recordStyleValues(page, selector, property) {
    return page.evaluateHandle(
      ([selector, property]) => {
        const values = new Set();
        (function sampleFrame() {
          const element = document.querySelector(selector);
          if (element) values.add(getComputedStyle(element)[property]);
          requestAnimationFrame(sampleFrame);
        })();
        return values;
      },
      [selector, property],
    );
  }

  test.beforeEach(async ({ page }) => {
    await openApp(page, `/sky?${LONDON_EVENING}&az=180&alt=0&fov=60`);
    await waitForStableBearing(page);
  });

  test("a sheet does not slide in", async ({ page }) => {
    const opacities = await recordStyleValues(page, "[role=dialog] > :last-child", "opacity");
    await getButton(page, "Layers").click();
    await page.waitForFunction((values) => values.has("1"), opacities);
    expect(await opacities.evaluate((values) => [...values].filter((value) => value > 0 && value < 1))).toEqual([]);
  });

  test("the sky does not coast after a flick", async ({ page }) => {
    await moveFingers(
      page,
      [
        [
          { x: 195, y: 422 },
          { x: 15, y: 422 },
        ],
      ],
      { isFling: true },
    );
    // The finger itself turned the view by 13°.
    expect(Math.abs((await waitForStableBearing(page)).azDeg - 193)).toBeLessThan(2);
  });

  test("a double tap zooms without a flight", async ({ page }) => {
    const bearings = await page.getByTestId("bearing").evaluateHandle((tag) => {
      const texts = new Set();
      const observer = new MutationObserver(() => texts.add(tag.textContent));
      observer.observe(tag, { subtree: true, childList: true, characterData: true });
      return texts;
    });
    await page.getByTestId("sky").dblclick();
    await page.waitForFunction((texts) => texts.size > 0, bearings);
    await waitForStableBearing(page);
    expect(await bearings.evaluate((texts) => [...texts])).toHaveLength(1);
  });
});
