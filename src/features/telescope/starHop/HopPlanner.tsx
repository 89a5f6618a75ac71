import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import type { SkyObject } from "@/core/catalog/types";
import { findHopObstacle } from "@/core/planning/starHops/planStarHop";
import { MS_PER_MINUTE } from "@/core/time/units";
import { useLatestLoadedValue } from "@/hooks/useLatestLoadedValue";
import { useSky } from "@/state/clock/useSkyTime";
import { useFinder } from "@/state/equipment/useFinder";

import { ToolPanel } from "../ToolPanel";
import { FinderButton } from "./FinderButton";
import { HopGuide } from "./HopGuide";
import { HopText } from "./HopText";
import { NoRouteAdvice } from "./NoRouteAdvice";
import { useHopRoute } from "./useHopRoute";

interface HopPlannerProps {
  target: SkyObject;
}

export function HopPlanner({ target }: HopPlannerProps): ReactElement {
  const sky = useSky(MS_PER_MINUTE);
  const { finder } = useFinder();
  const request = useHopRoute(target, finder, sky);
  const route = useLatestLoadedValue(request);
  const hasObstacle = findHopObstacle(target, sky) !== null;
  const status = hasObstacle ? "loaded" : request.status;

  if (route?.length && !hasObstacle && status !== "failed") {
    return <HopGuide key={route.map(({ id }) => id).join()} route={route} finder={finder} sky={sky} />;
  }
  return (
    <ToolPanel label="Star hop" caption="Star hop" title={target.name} actions={<FinderButton />}>
      {status === "loading" && <HopText text="Working out a route…" />}
      {status === "loaded" && <NoRouteAdvice target={target} sky={sky} />}
      {status === "failed" && (
        <>
          <HopText text="The stars for this route could not be loaded." />
          <Button label="Retry" onPress={request.retry} />
        </>
      )}
    </ToolPanel>
  );
}
