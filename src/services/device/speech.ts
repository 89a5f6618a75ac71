import { speak, stop } from "expo-speech";

import type { Speech } from "../speech";

export const speech: Speech = {
  speakText(text, { onDone, onError }) {
    // A browser reports a stopped utterance as an error.
    let isStopped = false;
    speak(text, {
      // Android does not recognise a tag with a region, and would use the language of the device.
      language: "en",
      onDone() {
        if (!isStopped) onDone();
      },
      onError() {
        if (!isStopped) onError();
      },
    });
    return () => {
      isStopped = true;
      // A speech engine that failed to start has nothing to stop.
      stop().catch(() => {});
    };
  },
};
