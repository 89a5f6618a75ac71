import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from "expo-brightness";
import { Platform } from "react-native";

import type { Brightness } from "../brightness";

/** A level of 0 turns some Android screens off. */
const ANDROID_MIN_LEVEL = 0.01;

/** Android overrides the brightness of the app's window only. */
const windowBrightness = {
  async dimScreen(): Promise<void> {
    // With automatic brightness the read depends on a system setting that some phones lack.
    const level = await getBrightnessAsync().catch(() => 1);
    if (level > ANDROID_MIN_LEVEL) await setBrightnessAsync(ANDROID_MIN_LEVEL);
  },
  // Writing the previous level back would leave automatic brightness off.
  restoreScreen: (): Promise<void> => restoreSystemBrightnessAsync(),
};

/** The level to restore, or null while the screen is not dimmed. */
let savedLevel: number | null = null;

/** iOS dims the whole device, and leaves it dim after the app closes. Browsers reject every call. */
const deviceBrightness = {
  async dimScreen(): Promise<void> {
    savedLevel ??= await getBrightnessAsync();
    await setBrightnessAsync(0);
  },
  async restoreScreen(): Promise<void> {
    if (savedLevel === null) return;
    await setBrightnessAsync(savedLevel);
    savedLevel = null;
  },
};

const platformBrightness = Platform.OS === "android" ? windowBrightness : deviceBrightness;

let lastOperation = Promise.resolve();

function enqueueOperation(runOperation: () => Promise<void>): Promise<void> {
  lastOperation = lastOperation.then(runOperation).catch(() => {
    // Night mode is still red on black at any brightness.
  });
  return lastOperation;
}

export const brightness: Brightness = {
  dimScreen: () => enqueueOperation(platformBrightness.dimScreen),
  restoreScreen: () => enqueueOperation(platformBrightness.restoreScreen),
};
