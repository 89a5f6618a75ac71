import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { Page } from "@/components/page/Page";
import { Spinner } from "@/components/Spinner";
import { TourPlayer } from "@/features/tours/TourPlayer";
import type { ScreenProps } from "@/navigation/routes";
import { useLatestParams } from "@/navigation/useLatestParams";
import { useTourLibrary } from "@/state/tours/ToursProvider";
import { useTours } from "@/state/tours/useTours";

export function TourPlayerScreen({ route, navigation }: ScreenProps<"TourPlayer">): ReactElement {
  const { tourId } = useLatestParams(route);
  const { tours, status } = useTours();
  const { refreshManifest } = useTourLibrary();
  const tour = tours.find(({ id }) => id === tourId);
  if (tour) return <TourPlayer key={tour.id} tour={tour} />;

  return (
    <Page kicker="Tours" title="Video tour">
      {status === "loading" && <Spinner label="Looking for this tour" />}
      {status === "failed" && (
        <EmptyState
          icon="cloud-offline-outline"
          title="Tours unavailable offline"
          message="Connect to the internet to watch this tour."
          action={{ label: "Retry", onPress: refreshManifest }}
        />
      )}
      {status === "loaded" && (
        <EmptyState
          icon="film-outline"
          title="Tour not found"
          message="It may have been withdrawn, or the link may be wrong."
          action={{ label: "See all tours", onPress: () => navigation.navigate("Tours") }}
        />
      )}
    </Page>
  );
}
