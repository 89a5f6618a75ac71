interface SpeechListeners {
  onDone(): void;
  onError(): void;
}

export interface Speech {
  /** Reads `text` aloud. The returned function stops it, after which neither listener is called. */
  speakText(text: string, listeners: SpeechListeners): () => void;
}
