import { Fragment, useCallback, type ReactElement } from "react";

import { Hint } from "@/components/Hint";
import { LinkRow } from "@/components/LinkRow";
import { SectionHeading } from "@/components/SectionHeading";
import type { Constellation, SkyObject } from "@/core/catalog/types";
import { formatCompanionSummary } from "@/core/facts/objectFacts";
import { loadRelatedObjects } from "@/core/facts/relatedObjects";
import { MS_PER_MINUTE } from "@/core/time/units";
import { ObjectRow } from "@/features/objects/ObjectRow";
import { useAsyncValue } from "@/hooks/useAsyncValue";
import { useOpenObjectDetail } from "@/navigation/useOpenObjectDetail";
import { useCatalog } from "@/state/catalog";
import { useSky } from "@/state/clock/useSkyTime";

interface RelatedObjectsProps {
  object: SkyObject;
  /** The constellation that contains `object`. */
  constellation: Constellation | undefined;
}

/** Links to the pages of a star's companions, a constellation's highlights and the like. */
export function RelatedObjects({ object, constellation }: RelatedObjectsProps): ReactElement {
  const catalog = useCatalog();
  const sky = useSky(MS_PER_MINUTE);
  const openObjectDetail = useOpenObjectDetail();
  const request = useAsyncValue(useCallback(() => loadRelatedObjects(object, catalog), [object, catalog]));
  const companions = object.type === "star" ? object.companions : [];
  const hostGroups = constellation ? [{ title: "Its constellation", objects: [constellation] }] : [];

  return (
    <>
      {companions.length > 0 && <SectionHeading title={companions.length === 1 ? "Companion" : "Companions"} />}
      {companions.map((companion) => (
        <LinkRow
          key={companion.id}
          title={companion.name}
          caption={formatCompanionSummary(companion)}
          onPress={() => openObjectDetail(companion.id)}
        />
      ))}
      {request.status === "failed" && (
        <Hint message="Related objects could not be loaded" action={{ label: "Retry", onPress: request.retry }} />
      )}
      {[...(request.value ?? []), ...hostGroups].map(({ title, objects }) => (
        <Fragment key={title}>
          <SectionHeading title={title} />
          {objects.map((related) => (
            <ObjectRow key={related.id} object={related} sky={sky} onPress={() => openObjectDetail(related.id)} />
          ))}
        </Fragment>
      ))}
    </>
  );
}
