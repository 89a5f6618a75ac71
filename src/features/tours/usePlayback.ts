import { useEvent, useEventListener } from "expo";
import { useVideoPlayer, type VideoPlayer } from "expo-video";
import { useEffect, useLayoutEffect, useRef, useState } from "react";

import { useIsScreenActive } from "@/hooks/useIsScreenActive";
import { useStoreValue, type Store } from "@/state/store";

export interface Playback {
  player: VideoPlayer;
  isPlaying: boolean;
  isLoading: boolean;
  hasEnded: boolean;
  hasFailed: boolean;
  positionSec: number;
  durationSec: number;
  togglePlaying(): void;
  seekTo(positionSec: number): void;
}

const TIME_UPDATE_INTERVAL_SEC = 0.25;
/** A stalled stream reports no error of its own. */
const LOADING_TIMEOUT_MS = 20_000;

function configurePlayer(player: VideoPlayer, properties: Partial<VideoPlayer>): void {
  Object.assign(player, properties);
}

/**
 * Plays `videoUrl` from the time in `positionStore`, which it keeps up to date, and pauses when the screen is left.
 * A browser waits for a tap before it starts.
 */
export function usePlayback(videoUrl: string, expectedDurationSec: number, positionStore: Store<number>): Playback {
  const isActive = useIsScreenActive();
  const player = useVideoPlayer(videoUrl, (newPlayer) => isActive && newPlayer.play());
  const { isPlaying } = useEvent(player, "playingChange", { isPlaying: player.playing });
  const { status } = useEvent(player, "statusChange", { status: player.status });
  const positionSec = useStoreValue(positionStore);
  const isResumePendingRef = useRef(positionSec > 0);
  const [durationSec, setDurationSec] = useState(expectedDurationSec);
  const [hasEnded, setHasEnded] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  function seekTo(targetSec: number): void {
    configurePlayer(player, { currentTime: targetSec });
    isResumePendingRef.current = false;
    positionStore.setValue(targetSec);
    setHasEnded(targetSec >= durationSec);
  }

  function togglePlaying(): void {
    if (isPlaying) return player.pause();
    if (hasEnded) seekTo(0);
    player.play();
  }

  useEventListener(player, "timeUpdate", ({ currentTime }) => {
    // A player that is still loading reports 0, which must not replace the position to resume at.
    if (currentTime > 0) positionStore.setValue(currentTime);
  });
  useEventListener(player, "playToEnd", () => setHasEnded(true));
  useEventListener(player, "statusChange", (event) => {
    setHasTimedOut(false);
    if (event.status === "readyToPlay" && isResumePendingRef.current) seekTo(positionSec);
    if (player.duration > 0 && Number.isFinite(player.duration)) setDurationSec(player.duration);
  });

  // A layout effect, because its cleanup must run before useVideoPlayer releases the player.
  useLayoutEffect(() => {
    if (!isActive) return;
    configurePlayer(player, { timeUpdateEventInterval: TIME_UPDATE_INTERVAL_SEC });
    return () => {
      player.pause();
      configurePlayer(player, { timeUpdateEventInterval: 0 });
    };
  }, [player, isActive]);

  useEffect(() => {
    if (status !== "loading") return;
    const timer = setTimeout(() => setHasTimedOut(true), LOADING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  const hasFailed = status === "error" || hasTimedOut;
  return {
    player,
    isPlaying,
    isLoading: status === "loading",
    hasEnded,
    hasFailed,
    positionSec,
    durationSec,
    togglePlaying,
    seekTo,
  };
}
