import { runTimeSlice } from "./runTimeSlice";

/** Runs `generator` to its end, in slices between which the interface can respond. */
export async function runInTimeSlices<Result>(generator: Generator<unknown, Result, void>): Promise<Result> {
  let step = runTimeSlice(generator);
  while (!step.done) {
    await new Promise<void>((resolve) => setTimeout(resolve));
    step = runTimeSlice(generator);
  }
  return step.value;
}
