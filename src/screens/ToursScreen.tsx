import { useCallback, useEffect, type ReactElement } from "react";

import { Hint } from "@/components/Hint";
import { ListPage } from "@/components/page/ListPage";
import { SectionHeading } from "@/components/SectionHeading";
import type { Tour } from "@/core/tours/tour";
import { NoTours } from "@/features/tours/NoTours";
import { TourRow } from "@/features/tours/TourRow";
import { WalkList } from "@/features/walks/WalkList";
import { useIsScreenActive } from "@/hooks/useIsScreenActive";
import { useTourLibrary } from "@/state/tours/ToursProvider";
import { useIsConnected, useTours } from "@/state/tours/useTours";

export function ToursScreen(): ReactElement {
  const { tours, status } = useTours();
  const { refreshManifest } = useTourLibrary();
  const isConnected = useIsConnected();
  const isActive = useIsScreenActive();

  // Refreshes at each visit, and when the connection returns.
  useEffect(() => {
    if (isActive && isConnected) void refreshManifest();
  }, [isActive, isConnected, refreshManifest]);

  const renderTour = useCallback(
    ({ item }: { item: Tour }) => <TourRow tour={item} isConnected={isConnected} />,
    [isConnected],
  );

  return (
    <ListPage
      kicker="Learn the sky"
      title="Tours"
      data={tours}
      keyExtractor={(tour) => tour.id}
      renderItem={renderTour}
      initialNumToRender={4}
      windowSize={5}
      ListEmptyComponent={<NoTours status={status} />}
    >
      <WalkList />
      <SectionHeading title="Video tours" />
      {status === "failed" && tours.length > 0 && (
        <Hint
          icon="cloud-offline-outline"
          message="This list may be out of date"
          action={{ label: "Retry", onPress: refreshManifest }}
        />
      )}
    </ListPage>
  );
}
