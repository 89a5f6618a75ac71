import type { AssetReader } from "@/core/assetReader";

import type { Brightness } from "./brightness";
import type { Calendar } from "./calendar";
import type { Documents } from "./documents";
import type { Haptics } from "./haptics";
import type { KeyValueStorage } from "./keyValueStorage";
import type { LinkSource } from "./links";
import type { LinkSharing } from "./linkSharing";
import type { LocationSource } from "./location";
import type { MotionSource } from "./motion";
import type { Speech } from "./speech";
import type { TourServices } from "./tours";

/** Everything outside the app. An entry point hands these to `App`. */
export interface Services {
  assets: AssetReader;
  brightness: Brightness;
  calendar: Calendar;
  documents: Documents;
  haptics: Haptics;
  links: LinkSource;
  linkSharing: LinkSharing;
  location: LocationSource;
  motion: MotionSource;
  speech: Speech;
  storage: KeyValueStorage;
  tours: TourServices;
  createUuid(): string;
  /** Hides the native splash screen, which the entry point has kept from hiding itself. */
  hideSplashScreen(): void;
  /** Stops the screen from locking until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Opens the app's page in the system settings. Rejects where there is none. */
  openAppSettings(): Promise<void>;
  uses24HourClock: boolean;
}
