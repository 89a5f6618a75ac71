import { useEffect, useState } from "react";

import type { Constellation, SkyObject } from "@/core/catalog/types";
import { getReticleContent } from "@/core/pointing/reticle";
import { useCatalog } from "@/state/catalog";

import { useSceneSample } from "../sky/useSceneSample";

interface ReticleSubject {
  object: SkyObject;
  caption: string;
}

const UPDATE_INTERVAL_MS = 200;

function createSubject(object: SkyObject | undefined, constellation: Constellation): ReticleSubject {
  if (!object) return { object: constellation, caption: constellation.typeLabel };
  return { object, caption: `${object.typeLabel} in ${constellation.name}` };
}

/** Returns the object under the reticle, or else the constellation. The previous one stays while the next one loads. */
export function useReticleSubject(): ReticleSubject | undefined {
  const catalog = useCatalog();
  const { objectId, constellation } = useSceneSample(getReticleContent, UPDATE_INTERVAL_MS) ?? {};
  const [subject, setSubject] = useState<ReticleSubject>();

  useEffect(() => {
    if (!constellation) return;
    let isCurrent = true;
    const showObject = (object?: SkyObject): unknown => isCurrent && setSubject(createSubject(object, constellation));
    const loading = objectId === undefined ? Promise.resolve(undefined) : catalog.loadObject(objectId);
    loading.then(showObject, () => showObject());
    return () => {
      isCurrent = false;
    };
  }, [catalog, objectId, constellation]);

  return subject;
}
