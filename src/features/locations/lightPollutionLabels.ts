import type { LightPollution } from "@/core/astro/skyBrightness";

export const LIGHT_POLLUTION_LABELS: Record<LightPollution, string> = {
  city: "City",
  suburb: "Suburb",
  rural: "Rural",
  darkSite: "Dark site",
};
