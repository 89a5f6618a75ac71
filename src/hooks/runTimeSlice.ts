/** Most of one frame. A slice overruns it by at most one step of the generator. */
const SLICE_BUDGET_MS = 12;

/** Advances `generator` until it returns or the budget of one slice is spent, and returns its last result. */
export function runTimeSlice<Progress, Result>(
  generator: Generator<Progress, Result, void>,
): IteratorResult<Progress, Result> {
  const deadlineMs = performance.now() + SLICE_BUDGET_MS;
  let step = generator.next();
  while (!step.done && performance.now() < deadlineMs) step = generator.next();
  return step;
}
