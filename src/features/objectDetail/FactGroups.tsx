import type { ReactElement } from "react";

import { Columns } from "@/components/Columns";
import { DataRow } from "@/components/DataRow";
import { Group } from "@/components/Group";
import type { SkyObject } from "@/core/catalog/types";
import type { Fact } from "@/core/facts/fact";
import { listCoordinateFacts, listObjectFacts } from "@/core/facts/objectFacts";
import { findHostConstellation } from "@/core/facts/objectSummary";
import { MS_PER_MINUTE, MS_PER_SECOND } from "@/core/time/units";
import { useCatalog } from "@/state/catalog";
import { useSky } from "@/state/clock/useSkyTime";

interface FactGroupsProps {
  object: SkyObject;
}

function renderFact({ id, label, value }: Fact): ReactElement {
  return <DataRow key={id} label={label} value={value} testID={`fact-${id}`} />;
}

export function FactGroups({ object }: FactGroupsProps): ReactElement {
  const sky = useSky(object.target.kind === "body" ? MS_PER_SECOND : MS_PER_MINUTE);
  const constellation = findHostConstellation(object, sky, useCatalog().constellations);
  return (
    <Columns
      first={<Group title="Facts">{listObjectFacts(object, sky, constellation).map(renderFact)}</Group>}
      second={<Group title="Coordinates">{listCoordinateFacts(object.target, sky).map(renderFact)}</Group>}
    />
  );
}
