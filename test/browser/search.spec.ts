import { expect, getButton, LONDON_EVENING, openApp, readBearing, test } from "../support/browser/fixtures";

const getSearchField = (page) => page.getByRole("textbox", { name: "Search the sky" });
const getResults = (page) => page.getByTestId("search-result");

test("Acceptance check 6: m42 finds the Orion Nebula, centres it and shows its image", async ({ page }) => {
  await openApp(page, `/sky?${LONDON_EVENING}&az=0&alt=20`);
  await getButton(page, "Search").click();
  await getSearchField(page).fill("m42");
  await expect(getResults(page)).toHaveText([/Orion Nebula/]);

  await getResults(page).click();
  // By the spherical transform, for the hour angle −14.2° and the declination −5.4°.
  const expectedBearing = { azDeg: expect.closeTo(163.3, 0), altDeg: expect.closeTo(31.9, 0) };
  await expect.poll(() => readBearing(page)).toMatchObject(expectedBearing);

  await page.getByTestId("selection").click();
  await expect(page.getByTestId("object-name")).toHaveText("Orion Nebula");
  const image = page.getByTestId("object-image").locator("img");
  await expect(image).toHaveAttribute("src", /m42/);
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
});

test("the list is never empty between keystrokes", async ({ page }) => {
  await openApp(page, `/search?${LONDON_EVENING}`);
  await expect(page.getByRole("heading", { name: "Best up now" })).toBeVisible();
  const rowCounts = await page.evaluateHandle(() => {
    const counts = [];
    const recordCount = () => counts.push(document.querySelectorAll("[data-testid=search-result]").length);
    new MutationObserver(recordCount).observe(document.body, { childList: true, subtree: true });
    return counts;
  });
  await getSearchField(page).pressSequentially("canopus", { delay: 60 });
  await expect(getResults(page).first()).toContainText(/Canopus.*below horizon/);
  expect(Math.min(...(await rowCounts.jsonValue()))).toBe(1);
});

test("a chip narrows the results to its type", async ({ page }) => {
  await openApp(page, `/search?${LONDON_EVENING}&q=saturn`);
  await getButton(page, "Deep sky").click();
  await expect(getResults(page).first()).toContainText("Saturn Nebula");
});

test("scrolling the Messier list reaches M110", async ({ page }) => {
  await openApp(page, `/search?${LONDON_EVENING}`);
  await getButton(page, "Messier").click();
  await expect(getResults(page).first()).toContainText("Crab Nebula");
  await expect(async () => {
    await getResults(page)
      .last()
      .evaluate((row) => row.scrollIntoView());
    expect(await getResults(page).last().textContent()).toContain("M110");
  }).toPass({ intervals: [150] });
});

test("a misspelt name matches nothing and offers the right spelling", async ({ page }) => {
  await openApp(page, `/search?${LONDON_EVENING}&q=betelguese`);
  await expect(page.getByText("No objects match")).toBeVisible();
  await getButton(page, "Betelgeuse").click();
  await expect(getResults(page).first()).toContainText("Betelgeuse");
});

test("a favourite is listed after a relaunch", async ({ page }) => {
  await openApp(page, `/object/Vega?${LONDON_EVENING}`);
  await getButton(page, "Add favourite").click();
  await expect(getButton(page, "Remove favourite")).toBeVisible();
  await openApp(page, `/search?${LONDON_EVENING}`);
  await page.getByRole("tab", { name: "Favourites" }).click();
  await expect(getResults(page)).toHaveText([/Vega/]);
});
