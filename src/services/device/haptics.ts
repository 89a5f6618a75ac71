import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

import type { HapticEffect, Haptics } from "../haptics";

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const haptics: Haptics = {
  playEffect(effect) {
    // A device without a vibration motor rejects; the action itself is unaffected.
    EFFECT_PLAYERS[effect]().catch(() => {});
  },
};
