import { useEffect, useState } from "react";

import { MS_PER_MINUTE } from "@/core/time/units";
import { useIsScreenActive } from "@/hooks/useIsScreenActive";

/** Returns the device's time, whatever time the sky shows. It updates each minute while the screen is active. */
export function useDeviceTime(): number {
  const isActive = useIsScreenActive();
  const [utcMs, setUtcMs] = useState(Date.now);

  useEffect(() => {
    if (!isActive) return;
    const updateTime = (): void => setUtcMs(Date.now());
    updateTime();
    const timer = setInterval(updateTime, MS_PER_MINUTE);
    return () => clearInterval(timer);
  }, [isActive]);

  return utcMs;
}
