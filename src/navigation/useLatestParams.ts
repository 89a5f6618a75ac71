import { useState } from "react";

/**
 * Returns the last parameters that a screen was opened with. A jump back through a browser's history restores a state
 * from before the screen's first visit, which leaves it mounted with none.
 */
export function useLatestParams<Params extends object>({ params }: { params: Params }): Params {
  const [latestParams, setLatestParams] = useState(params);
  if (params && params !== latestParams) setLatestParams(params);
  return params ?? latestParams;
}
