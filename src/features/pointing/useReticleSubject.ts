import { useEffect, useState } from "react";

import type { Constellation, SkyObject } from "@/core/catalog/types";
import { getReticleContent, hasReticleRing, type ReticleContent } from "@/core/pointing/reticle";
import type { Scene } from "@/core/scene/buildScene";
import { useCatalog } from "@/state/catalog";
import { useSceneSample } from "@/state/useSceneSample";

interface ReticleSubject {
  object: SkyObject;
  caption: string;
}

const UPDATE_INTERVAL_MS = 200;
/** The previous name stays this long while the next one loads, so that the label does not flicker. */
const MAX_STALE_NAME_MS = 100;

/** A frame without the ring predates the first reading, and shows wherever the view was dragged to. */
function selectContent(scene: Scene): ReticleContent | undefined {
  return hasReticleRing(scene) ? getReticleContent(scene) : undefined;
}

function createSubject(object: SkyObject | undefined, constellation: Constellation): ReticleSubject {
  if (!object) return { object: constellation, caption: constellation.typeLabel };
  return { object, caption: `${object.typeLabel} in ${constellation.name}` };
}

/** Returns the object under the reticle, or else the constellation. */
export function useReticleSubject(): ReticleSubject | undefined {
  const catalog = useCatalog();
  const { objectId, constellation } = useSceneSample(selectContent, UPDATE_INTERVAL_MS) ?? {};
  const [subject, setSubject] = useState<ReticleSubject>();

  useEffect(() => {
    if (!constellation) return;
    let isCurrent = true;
    const showObject = (object?: SkyObject): unknown => isCurrent && setSubject(createSubject(object, constellation));
    const loading = objectId === undefined ? Promise.resolve(undefined) : catalog.loadObject(objectId);
    const timer = setTimeout(() => showObject(), MAX_STALE_NAME_MS);
    loading.then(showObject, () => showObject()).finally(() => clearTimeout(timer));
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [catalog, objectId, constellation]);

  return subject;
}
