import type { ReactElement, ReactNode } from "react";

import { LinkRow } from "@/components/LinkRow";
import { Tag } from "@/components/Tag";
import { observeTarget } from "@/core/astro/observation";
import type { Sky } from "@/core/astro/types";
import type { SkyObject } from "@/core/catalog/types";
import { formatObjectSummary } from "@/core/facts/objectSummary";

import { ObjectThumbnail } from "./ObjectThumbnail";

interface ObjectRowProps {
  object: SkyObject;
  sky: Sky;
  onPress(): void;
  /** Another name of the object, to open the caption. */
  alias?: string;
  actions?: ReactNode;
  testID?: string;
}

const THUMBNAIL_SIZE = 48;

/** React skips a constant element when a row re-renders. */
const BELOW_HORIZON_TAG = <Tag label="below horizon" icon="arrow-down" />;

/** A list row with an object's thumbnail, name, type and magnitude, flagged when the object is below the horizon. */
export function ObjectRow({ object, sky, alias, ...rowProps }: ObjectRowProps): ReactElement {
  return (
    <LinkRow
      {...rowProps}
      title={object.name}
      caption={formatObjectSummary(object, sky, alias)}
      leading={<ObjectThumbnail object={object} size={THUMBNAIL_SIZE} />}
    >
      {observeTarget(object.target, sky).altDeg <= 0 && BELOW_HORIZON_TAG}
    </LinkRow>
  );
}
