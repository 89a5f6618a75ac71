import { createTemporaryChanges } from "@/state/temporaryChanges";

function createView() {
  const view = { azDeg: 10 };
  const changes = createTemporaryChanges(
    () => ({ ...view }),
    (snapshot) => Object.assign(view, snapshot),
  );
  return { view, ...changes };
}

test("ending a period early restores the state from before it", () => {
  const { view, beginTemporaryChanges, endTemporaryChanges } = createView();
  beginTemporaryChanges();
  view.azDeg = 20;
  endTemporaryChanges();
  expect(view.azDeg).toBe(10);
});

test("a change made after an early end survives the owner's cleanup", () => {
  const { view, beginTemporaryChanges, endTemporaryChanges } = createView();
  const endPeriod = beginTemporaryChanges();
  endTemporaryChanges();
  view.azDeg = 30;
  endPeriod();
  expect(view.azDeg).toBe(30);
});

test("a period that replaces another restores the state from before both", () => {
  const { view, beginTemporaryChanges } = createView();
  beginTemporaryChanges();
  view.azDeg = 20;
  const endSecondPeriod = beginTemporaryChanges();
  view.azDeg = 30;
  endSecondPeriod();
  expect(view.azDeg).toBe(10);
});
