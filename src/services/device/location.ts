import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
  type LocationPermissionResponse,
} from "expo-location";

import { SITE_RULES } from "@/core/locations/siteRules";
import { clampNumber } from "@/core/math/scalar";

import type { LocationFix, LocationPermission, LocationSource } from "../location";

const MAX_BROWSER_FIX_AGE_MS = 60_000;

/** Reads `status` because a browser reports `granted: false` when it has the permission but no position. */
function convertPermission({ status, canAskAgain }: LocationPermissionResponse): LocationPermission {
  return status === "denied" && !canAskAgain ? "blocked" : status;
}

function convertPosition({ coords, timestamp }: LocationObject): LocationFix {
  // iOS marks an unknown altitude with a negative accuracy.
  const altitudeM = (coords.altitudeAccuracy ?? 0) < 0 ? 0 : (coords.altitude ?? 0);
  return {
    latDeg: coords.latitude,
    lonDeg: coords.longitude,
    elevationM: clampNumber(Math.round(altitudeM), SITE_RULES.elevation.min, SITE_RULES.elevation.max),
    utcMs: timestamp,
  };
}

export const location: LocationSource = {
  isEnabled: () => hasServicesEnabledAsync(),
  getPermission: async () => convertPermission(await getForegroundPermissionsAsync()),
  requestPermission: async () => convertPermission(await requestForegroundPermissionsAsync()),
  async getLastKnownFix() {
    const position = await getLastKnownPositionAsync();
    return position ? convertPosition(position) : null;
  },
  async getCurrentFix() {
    const options = {
      accuracy: Accuracy.Balanced,
      // Android's dialog about network location ignores night mode.
      mayShowUserSettingsDialog: false,
      // Passed to the browser's Geolocation API, for which expo-location's default is Infinity. Phones ignore it.
      maximumAge: MAX_BROWSER_FIX_AGE_MS,
    };
    return convertPosition(await getCurrentPositionAsync(options));
  },
};
