import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";

import { PictureRow } from "@/components/PictureRow";
import { Tag } from "@/components/Tag";
import { formatMegabytes, formatPlaybackTime } from "@/core/tours/formatMedia";
import type { Tour } from "@/core/tours/tour";

import { DownloadButton } from "./DownloadButton";
import { DownloadProgressBar } from "./DownloadProgressBar";
import { useTourDownload } from "./useTourDownload";
import { useTourObject } from "./useTourObject";

interface TourRowProps {
  tour: Tour;
  isConnected: boolean;
}

export const TourRow = memo(function TourRow({ tour, isConnected }: TourRowProps): ReactElement {
  const navigation = useNavigation();
  const object = useTourObject(tour);
  const { isSupported, progress } = useTourDownload(tour);
  const size = isSupported && tour.sizeBytes && formatMegabytes(tour.sizeBytes);
  const details = [formatPlaybackTime(tour.durationSec), size].filter(Boolean).join(" · ");

  function renderStatus(): ReactElement | null {
    if (progress) return <DownloadProgressBar {...progress} />;
    if (tour.downloaded) return <Tag label="Downloaded" icon="checkmark-circle-outline" color="success" />;
    return isConnected ? null : <Tag label="Needs connection" icon="cloud-offline-outline" color="warning" />;
  }

  return (
    <PictureRow
      testID="tour"
      picture={tour.thumbUrl}
      title={tour.title}
      caption={object ? `${object.name}\n${details}` : details}
      status={renderStatus()}
      action={isSupported && <DownloadButton isCompact tour={tour} isConnected={isConnected} />}
      onPress={() => navigation.navigate("TourPlayer", { tourId: tour.id })}
    />
  );
});
