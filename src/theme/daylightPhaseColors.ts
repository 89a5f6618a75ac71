import type { DaylightPhase } from "@/core/astro/twilight";

import type { ColorName } from "./palettes";

export const DAYLIGHT_PHASE_COLORS: Record<DaylightPhase, ColorName> = {
  day: "daylight",
  civil: "civilTwilight",
  nautical: "nauticalTwilight",
  astronomical: "astronomicalTwilight",
  night: "darkness",
};
