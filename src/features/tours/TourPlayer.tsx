import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Page } from "@/components/page/Page";
import { Thumbnail } from "@/components/Thumbnail";
import type { Tour } from "@/core/tours/tour";
import { useShowInSky } from "@/navigation/useShowInSky";
import { createStore } from "@/state/store";
import { useIsConnected } from "@/state/tours/useTours";
import { SPACING } from "@/theme/metrics";

import { DownloadButton } from "./DownloadButton";
import { DownloadProgressBar } from "./DownloadProgressBar";
import { TourVideo } from "./TourVideo";
import { useTourDownload } from "./useTourDownload";
import { useTourObject } from "./useTourObject";
import { VideoFrame } from "./VideoFrame";
import { VideoMessage } from "./VideoMessage";

interface TourPlayerProps {
  tour: Tour;
}

export function TourPlayer({ tour }: TourPlayerProps): ReactElement {
  const object = useTourObject(tour);
  const showInSky = useShowInSky();
  const isConnected = useIsConnected();
  const download = useTourDownload(tour);
  const [attempt, setAttempt] = useState({ index: 0, tour });
  // Outlives the video, so that playback resumes after a failure or a lost connection.
  const [positionStore] = useState(() => createStore(0));
  // A download that finishes during playback does not restart the video.
  const keepsStreaming = tour.downloaded && !attempt.tour.downloaded && isConnected;
  const { videoUrl } = keepsStreaming ? attempt.tour : tour;

  return (
    <Page kicker={object ? `Video tour · ${object.name}` : "Video tour"} title={tour.title}>
      {tour.downloaded || isConnected ? (
        <TourVideo
          key={`${attempt.index} ${videoUrl}`}
          tour={tour}
          videoUrl={videoUrl}
          positionStore={positionStore}
          onRetry={() => setAttempt({ index: attempt.index + 1, tour })}
        />
      ) : (
        <VideoFrame>
          <Thumbnail source={tour.thumbUrl} style={StyleSheet.absoluteFill} />
          <VideoMessage icon="cloud-offline-outline" message="Needs connection">
            <AppText variant="caption" maxFontSizeMultiplier={1.3}>
              Go online to watch this tour.
            </AppText>
          </VideoMessage>
        </VideoFrame>
      )}
      <View style={styles.buttons}>
        {object && (
          <Button
            variant="primary"
            label="Show in sky"
            icon="locate-outline"
            onPress={() => showInSky({ object })}
            style={styles.button}
          />
        )}
        {download.isSupported && <DownloadButton tour={tour} isConnected={isConnected} style={styles.button} />}
      </View>
      {download.progress && <DownloadProgressBar {...download.progress} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.betweenCards },
  // Two fit in a row on a tablet, but not on a phone.
  button: { flexGrow: 1, flexBasis: 260 },
});
