import type { AutoLocationStatus } from "@/state/location/autoLocator";

/** Why there is no current fix, for each status that is a failure. */
export const AUTO_LOCATION_PROBLEMS: Partial<Record<AutoLocationStatus, string>> = {
  denied: "Alidade does not have permission to use your location.",
  blocked: "Location is turned off for Alidade in your phone’s settings.",
  disabled: "Location is turned off on this device.",
  unavailable: "Your position could not be found.",
};
