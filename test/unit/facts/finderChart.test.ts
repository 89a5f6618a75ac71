import { projectFigure } from "@/core/facts/figureOutline";
import { loadFinderChart } from "@/core/facts/finderChart";
import { NORMAL_SCENE_PALETTE } from "@/theme/scenePalettes";

import { catalogPromise, loadScenario } from "./factsTestSupport";

const CHART_OPTIONS = {
  viewport: { width: 350, height: 280 },
  palette: NORMAL_SCENE_PALETTE,
  artworkStyle: "historical",
};

async function loadChart(...scenario) {
  const { object, sky, catalog } = await loadScenario(...scenario);
  const scene = await loadFinderChart(object, { ...CHART_OPTIONS, sky, catalog });
  return { object, catalog, scene, projection: scene.context.projection };
}

test.each(["Polaris", "Canopus", "NGC 5907"])("%s is at the centre of its chart", async (name) => {
  const { object, projection } = await loadChart(name);
  expect(projection.projectTarget(object.target)).toMatchObject({
    x: expect.closeTo(175, 0),
    y: expect.closeTo(140, 0),
  });
});

test("north is up and east is left, even from Sydney: Betelgeuse is above and left of Rigel", async () => {
  const { catalog, projection } = await loadChart("Orion", "sydney");
  const betelgeuse = projection.projectTarget((await catalog.loadObject("Betelgeuse")).target);
  const rigel = projection.projectTarget((await catalog.loadObject("Rigel")).target);
  expect(betelgeuse.x).toBeLessThan(rigel.x);
  expect(betelgeuse.y).toBeLessThan(rigel.y);
});

test("the chart of Aries reaches the feet of the drawn ram, near μ Ceti", async () => {
  const { catalog, projection } = await loadChart("Aries");
  const star = await catalog.loadObject("Mu Ceti");
  expect(projection.isOnScreen(projection.projectTarget(star.target))).toBe(true);
});

test.each(["Hydra", "Eridanus", "Serpens", "Octans", "Crux"])("the whole figure of %s fits its chart", async (name) => {
  const { object, projection } = await loadChart(name);
  const points = object.figure.vertices.map(projection.projectTarget);
  expect(points.filter((point) => !projection.isOnScreen(point))).toEqual([]);
});

test("a constellation's chart has only its own artwork", async () => {
  const { scene } = await loadChart("Orion");
  expect(scene.patches.map(({ imageId }) => imageId)).toEqual([expect.stringContaining("_ori_")]);
});

test("every constellation's emblem just fills its square", async () => {
  for (const { figure } of (await catalogPromise).constellations) {
    const offsets = projectFigure(figure, 80).flatMap(({ x, y }) => [Math.abs(x), Math.abs(y)]);
    expect(Math.max(...offsets)).toBeCloseTo(40);
  }
});
