import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

let lockCount = 0;

/** Returns the function that releases the lock. A refusal, as in battery saver mode, is ignored. */
export function keepScreenAwake(): () => void {
  // Each lock has its own tag, because a release can complete after the next lock has been taken.
  const tag = `screen-lock-${lockCount++}`;
  const activation = activateKeepAwakeAsync(tag).catch(() => {});
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => {});
}
