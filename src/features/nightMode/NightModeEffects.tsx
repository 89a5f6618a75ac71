import { useEffect, type ReactElement } from "react";

import { useIsAppActive } from "@/hooks/useIsAppActive";
import { useServices } from "@/state/services";
import { useTheme } from "@/theme/theme";

import { SystemSurfaces } from "./SystemSurfaces";

/** The parts of night mode that the palette cannot reach: screen brightness and whatever the platform draws. */
export function NightModeEffects(): ReactElement {
  const { brightness } = useServices();
  const { isNight } = useTheme();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isNight || !isAppActive) return;
    void brightness.dimScreen();
    return () => void brightness.restoreScreen();
  }, [brightness, isNight, isAppActive]);

  return <SystemSurfaces />;
}
