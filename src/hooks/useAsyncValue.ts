import { useCallback, useEffect, useMemo, useState } from "react";

type Outcome<T> = { status: "loading" | "failed"; value?: undefined } | { status: "loaded"; value: T };

export type AsyncValue<T> = Outcome<T> & { retry(): void };

/** Calls `loadValue`, which must be memoised, and again whenever it changes. A superseded result is discarded. */
export function useAsyncValue<T>(loadValue: () => Promise<T>): AsyncValue<T> {
  const [attempt, setAttempt] = useState(0);
  const request = useMemo(() => ({ loadValue, attempt }), [loadValue, attempt]);
  const [settled, setSettled] = useState<{ request: object; outcome: Outcome<T> }>();

  useEffect(() => {
    let isCurrent = true;
    request.loadValue().then(
      (value) => isCurrent && setSettled({ request, outcome: { status: "loaded", value } }),
      () => isCurrent && setSettled({ request, outcome: { status: "failed" } }),
    );
    return () => {
      isCurrent = false;
    };
  }, [request]);

  const retry = useCallback(() => setAttempt((count) => count + 1), []);
  return { ...(settled?.request === request ? settled.outcome : { status: "loading" }), retry };
}
