import { useEffect, useMemo, useState } from "react";

import { runTimeSlice } from "./runTimeSlice";
import { useIsScreenActive } from "./useIsScreenActive";

interface TimeSlicedTask<Progress, Result> {
  /** The latest value that the task yielded. Undefined before its first slice and once it has returned. */
  progress?: Progress;
  result?: Result;
  /** `result` or, until there is one, that of the last task that finished. */
  latestResult?: Result;
}

/**
 * Runs the generator from `createTask`, which must be memoised, in slices between which the interface can respond. It
 * restarts when `createTask` changes and pauses while the screen is inactive. An error goes to the error boundary.
 */
export function useTimeSlicedTask<Progress, Result>(
  createTask: () => Generator<Progress, Result, void> | undefined,
): TimeSlicedTask<Progress, Result> {
  const isActive = useIsScreenActive();
  const generator = useMemo(() => createTask(), [createTask]);
  const [state, setState] = useState<TimeSlicedTask<Progress, Result> & { generator?: object; isDone?: boolean }>({});
  const [failure, setFailure] = useState<{ error: unknown }>();
  const isCurrent = state.generator === generator;
  const isDone = isCurrent && state.isDone === true;

  useEffect(() => {
    if (!generator || !isActive || isDone) return;
    const runNextSlice = (): void => {
      try {
        const step = runTimeSlice(generator);
        if (step.done) return setState({ generator, isDone: true, result: step.value, latestResult: step.value });
        setState((previous) => {
          const isUnchanged = previous.generator === generator && previous.progress === step.value;
          return isUnchanged ? previous : { generator, progress: step.value, latestResult: previous.latestResult };
        });
        timer = setTimeout(runNextSlice);
      } catch (error) {
        setFailure({ error });
      }
    };
    let timer = setTimeout(runNextSlice);
    return () => clearTimeout(timer);
  }, [generator, isActive, isDone]);

  if (failure) throw failure.error;
  return isCurrent ? state : { latestResult: state.latestResult };
}
