import { useEffect, useEffectEvent, useState } from "react";

import { tourPreferencesRecord } from "@/core/records/tours";
import { getStopDurationMs } from "@/core/walks/stopView";
import type { WalkStop } from "@/core/walks/types";
import { useIsScreenActive } from "@/hooks/useIsScreenActive";
import { useNotices } from "@/state/NoticeProvider";
import { useRecordField, useRecordPatch } from "@/state/records/useRecord";
import { useServices } from "@/state/services";

const PAUSE_AFTER_SPEECH_MS = 2000;
/** Autoplay moves on after this multiple of the stop's duration, even if the speech engine has reported nothing. */
const SPEECH_TIMEOUT_FACTOR = 3;

/** Reads `stop` aloud when `readAloud` is on. While `isAutoplaying`, calls `onFinish` once it has been heard or read. */
export function useNarration(stop: WalkStop, isAutoplaying: boolean, onFinish: () => void): void {
  const { speech, keepScreenAwake } = useServices();
  const { showNotice } = useNotices();
  const isActive = useIsScreenActive();
  const isSpeechOn = useRecordField(tourPreferencesRecord, "readAloud") && isActive;
  const patchPreferences = useRecordPatch(tourPreferencesRecord);
  const [isSpeechDone, setIsSpeechDone] = useState(false);
  const handleFinish = useEffectEvent(onFinish);
  const isTimerOn = isAutoplaying && isActive;

  useEffect(() => {
    if (!isSpeechOn) return;
    const stopSpeaking = speech.speakText(`${stop.title}. ${stop.text}`, {
      onDone: () => setIsSpeechDone(true),
      onError() {
        patchPreferences({ readAloud: false });
        showNotice("This device could not read aloud. Check that it has an English voice.");
      },
    });
    return () => {
      stopSpeaking();
      setIsSpeechDone(false);
    };
  }, [isSpeechOn, stop, speech, patchPreferences, showNotice]);

  useEffect(() => {
    if (!isTimerOn) return;
    const durationMs = getStopDurationMs(stop) * (isSpeechOn ? SPEECH_TIMEOUT_FACTOR : 1);
    const timer = setTimeout(() => handleFinish(), isSpeechDone ? PAUSE_AFTER_SPEECH_MS : durationMs);
    return () => clearTimeout(timer);
  }, [isTimerOn, isSpeechOn, isSpeechDone, stop]);

  useEffect(() => (isTimerOn ? keepScreenAwake() : undefined), [isTimerOn, keepScreenAwake]);
}
