import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

const DEBOUNCE_MS = 900;

/** Has VoiceOver or TalkBack read `message` once it stops changing, so that a sweep across the sky is not read out. */
export function useDebouncedAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message === null) return;
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(message), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [message]);
}
