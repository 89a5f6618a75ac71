import { useCallback, type ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { EmptyState } from "@/components/EmptyState";
import { SectionHeading } from "@/components/SectionHeading";
import type { ObservingSession } from "@/core/planning/targets/evaluateTargets";
import { describePlanWindow, planObservations } from "@/core/planning/targets/planObservations";
import { useAsyncValue } from "@/hooks/useAsyncValue";
import { useTimeSlicedTask } from "@/hooks/useTimeSlicedTask";
import { useCatalog } from "@/state/catalog";
import { useTimeFormat } from "@/state/clock/useSkyTime";
import { useFavourites } from "@/state/useFavourites";

import { TargetCard } from "./TargetCard";
import { TargetList } from "./TargetList";

interface FavouritesPlanProps {
  session: ObservingSession;
}

export function FavouritesPlan({ session }: FavouritesPlanProps): ReactElement {
  const catalog = useCatalog();
  const timeFormat = useTimeFormat();
  const { favourites } = useFavourites();
  const {
    value: objects,
    status,
    retry,
  } = useAsyncValue(
    useCallback(async () => {
      const loadedObjects = await Promise.all(favourites.map(({ objectId }) => catalog.loadObject(objectId)));
      return loadedObjects.filter((object) => object !== undefined);
    }, [catalog, favourites]),
  );
  const {
    progress,
    result,
    latestResult: plan,
  } = useTimeSlicedTask(useCallback(() => objects && planObservations(objects, session), [objects, session]));
  const { steps = [], unobservableObjects = [] } = plan ?? {};

  return (
    <TargetList hasFailed={status === "failed"} onRetry={retry} progress={result ? null : (progress ?? 0)}>
      {favourites.length === 0 && (
        <EmptyState
          icon="heart-outline"
          title="No plan yet"
          message="Tap the heart on a target or on any object’s page. Your favourites appear here in the order to observe them."
        />
      )}
      {steps.length > 0 && <AppText variant="caption">Your favourites, in the order to observe them.</AppText>}
      {steps.map(({ object, view, window }) => (
        <TargetCard
          key={object.id}
          object={object}
          caption={describePlanWindow(window, session, timeFormat)}
          session={session}
          view={view}
          testID="plan-step"
        />
      ))}
      {unobservableObjects.length > 0 && <SectionHeading title="Not this night" />}
      {unobservableObjects.map((object) => (
        <TargetCard
          key={object.id}
          object={object}
          caption="Not clear of your horizon while the sky is dark"
          session={session}
          testID="plan-omission"
        />
      ))}
    </TargetList>
  );
}
