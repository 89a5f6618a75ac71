import { EventEmitter } from "node:events";

import { useState } from "react";

export { View as VideoView } from "react-native";

function createFakePlayer(source) {
  const events = new EventEmitter();
  return {
    source,
    status: "readyToPlay",
    playing: false,
    currentTime: 0,
    duration: 0,
    emit: (eventName, payload) => events.emit(eventName, payload),
    addListener(eventName, listener) {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
    play() {
      this.playing = true;
      events.emit("playingChange", { isPlaying: true });
    },
    pause() {
      this.playing = false;
      events.emit("playingChange", { isPlaying: false });
    },
  };
}

export function useVideoPlayer(source, setUpPlayer) {
  const [player] = useState(() => {
    const newPlayer = createFakePlayer(source);
    setUpPlayer(newPlayer);
    return newPlayer;
  });
  return player;
}
