import type { Site } from "@/core/astro/types";

/** "blocked" is a denial that only the system settings can reverse. */
export type LocationPermission = "undetermined" | "granted" | "denied" | "blocked";

export interface LocationFix extends Site {
  utcMs: number;
}

/** The device's position. Any method may reject. */
export interface LocationSource {
  /** Whether location services are switched on for the whole device. */
  isEnabled(): Promise<boolean>;
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt where the platform still allows it, and resolves when it is answered. */
  requestPermission(): Promise<LocationPermission>;
  /** Returns the system's cached fix, which may be of any age. */
  getLastKnownFix(): Promise<LocationFix | null>;
  /** Requests a coarse fix. It has no timeout and may never settle. */
  getCurrentFix(): Promise<LocationFix>;
}
