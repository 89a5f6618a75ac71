import { VideoView } from "expo-video";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { NightFilter } from "@/components/NightFilter";
import { Spinner } from "@/components/Spinner";
import { Thumbnail } from "@/components/Thumbnail";
import { Touchable } from "@/components/Touchable";
import { RADII } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import type { Playback } from "./usePlayback";
import { VideoFrame } from "./VideoFrame";
import { VideoMessage } from "./VideoMessage";

interface VideoSurfaceProps {
  playback: Playback;
  thumbUrl: string;
  onRetry(): void;
}

/** The picture of `playback`, with its poster, loading and failure states. */
export function VideoSurface({ playback, thumbUrl, onRetry }: VideoSurfaceProps): ReactElement {
  const styles = useStyles();
  const { isPlaying, isLoading, positionSec } = playback;
  const isAtStart = !isPlaying && positionSec === 0;
  return (
    <VideoFrame>
      <NightFilter style={StyleSheet.absoluteFill}>
        {/* Android can blend the night filter with a texture view, but not with its default surface view. */}
        <VideoView
          player={playback.player}
          surfaceType="textureView"
          contentFit="contain"
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          playsInline
          style={styles.video}
        />
      </NightFilter>
      {isAtStart && <Thumbnail source={thumbUrl} style={StyleSheet.absoluteFill} />}
      {playback.hasFailed ? (
        <VideoMessage icon="alert-circle-outline" message="This tour could not be played">
          <Button label="Retry" icon="refresh-outline" onPress={onRetry} />
        </VideoMessage>
      ) : (
        // Repeats the Play button for touch, so it is hidden from screen readers and the keyboard.
        <Touchable aria-hidden tabIndex={-1} onPress={playback.togglePlaying} style={styles.tapArea}>
          {(isLoading || isAtStart) && (
            <View style={styles.badge}>
              {isLoading ? <Spinner isLabelHidden label="Loading the video" /> : <Icon name="play" size={28} />}
            </View>
          )}
        </Touchable>
      )}
    </VideoFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  video: { width: "100%", height: "100%" },
  tapArea: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "center" },
  badge: {
    width: 60,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.glassThin,
  },
}));
