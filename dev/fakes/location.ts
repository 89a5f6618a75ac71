import type { LocationFix, LocationPermission, LocationSource } from "@/services/location";

const LONDON = { latDeg: 51.5074, lonDeg: -0.1278, elevationM: 25 };
const FIX_DELAY_MS = 4000;

/** `scenario` is "delayed", "denied", "disabled" or "timeout". By default the fix is London, at once. */
export function createFakeLocationSource(scenario?: string): LocationSource {
  let permission: LocationPermission = "undetermined";
  const createFix = (): LocationFix => ({ ...LONDON, utcMs: Date.now() });

  return {
    isEnabled: async () => scenario !== "disabled",
    getPermission: async () => permission,
    async requestPermission() {
      permission = scenario === "denied" ? "denied" : "granted";
      return permission;
    },
    getLastKnownFix: async () => null,
    getCurrentFix() {
      if (scenario === "timeout") return new Promise(() => {});
      if (scenario === "delayed") return new Promise((resolve) => setTimeout(() => resolve(createFix()), FIX_DELAY_MS));
      return Promise.resolve(createFix());
    },
  };
}
