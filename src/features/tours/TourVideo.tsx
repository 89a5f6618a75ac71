import type { ReactElement } from "react";

import { RoundButton } from "@/components/RoundButton";
import { tourPreferencesRecord } from "@/core/records/tours";
import type { Tour } from "@/core/tours/tour";
import { useRecordField, useRecordPatch } from "@/state/records/useRecord";
import type { Store } from "@/state/store";

import { Captions } from "./Captions";
import { PlayerControls } from "./PlayerControls";
import { PlayerLayout } from "./PlayerLayout";
import { usePlayback } from "./usePlayback";
import { VideoSurface } from "./VideoSurface";

interface TourVideoProps {
  tour: Tour;
  videoUrl: string;
  /** The playback position in seconds. */
  positionStore: Store<number>;
  onRetry(): void;
}

/** The video under the app's own controls and captions, since the system's cannot turn red. */
export function TourVideo({ tour, videoUrl, positionStore, onRetry }: TourVideoProps): ReactElement {
  const playback = usePlayback(videoUrl, tour.durationSec, positionStore);
  const showCaptions = useRecordField(tourPreferencesRecord, "showCaptions");
  const patchPreferences = useRecordPatch(tourPreferencesRecord);
  const { captionsUrl } = tour;

  return (
    <PlayerLayout
      video={<VideoSurface playback={playback} thumbUrl={tour.thumbUrl} onRetry={onRetry} />}
      controls={
        !playback.hasFailed && (
          <>
            <PlayerControls playback={playback}>
              {captionsUrl && (
                <RoundButton
                  label="Captions"
                  icon="chatbox-ellipses-outline"
                  isOn={showCaptions}
                  onPress={() => patchPreferences({ showCaptions: !showCaptions })}
                />
              )}
            </PlayerControls>
            {captionsUrl && showCaptions && !playback.hasEnded && (
              <Captions captionsUrl={captionsUrl} localPath={tour.localPath} positionSec={playback.positionSec} />
            )}
          </>
        )
      }
    />
  );
}
