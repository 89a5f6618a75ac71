/** `utterance` is what is being read aloud, with its listeners, or null. */
export function createFakeSpeech() {
  const speech = {
    utterance: null,
    speakText(text, listeners) {
      speech.utterance = { text, ...listeners };
      return () => (speech.utterance = null);
    },
  };
  return speech;
}
