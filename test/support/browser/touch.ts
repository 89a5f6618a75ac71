const STEP_COUNT = 16;

/**
 * Moves one finger along each `[from, to]` pair. With `isFling` the fingers lift while moving; otherwise they rest
 * first. Event timestamps are explicit, so that the velocity does not depend on the machine's load.
 */
export async function moveFingers(page, paths, { isFling = false } = {}) {
  const session = await page.context().newCDPSession(page);
  let timestamp = Date.now() / 1000;
  const dispatchTouch = (type, fraction, delaySeconds) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      timestamp: (timestamp += delaySeconds),
      touchPoints: (type === "touchEnd" ? [] : paths).map(([from, to], id) => ({
        id,
        x: from.x + (to.x - from.x) * fraction,
        y: from.y + (to.y - from.y) * fraction,
      })),
    });

  await dispatchTouch("touchStart", 0, 0);
  for (let step = 1; step < STEP_COUNT; step++) await dispatchTouch("touchMove", step / STEP_COUNT, 0.016);
  await dispatchTouch("touchMove", 1, isFling ? 0.016 : 0.4);
  await dispatchTouch("touchEnd", 1, 0.008);
  await session.detach();
}
