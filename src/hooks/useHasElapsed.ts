import { useEffect, useState } from "react";

/** Whether `delayMs` has passed since the caller mounted. */
export function useHasElapsed(delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(delayMs === 0);

  useEffect(() => {
    if (hasElapsed) return;
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [hasElapsed, delayMs]);

  return hasElapsed;
}
