import type { DisplaySettings } from "@/core/records/displaySettings";

export interface WalkStop {
  objectId: string;
  title: string;
  /** At most 160 characters. It must hold in both hemispheres, so it never says left or right. */
  text: string;
  /** The angle across the short side of the view. */
  fieldDeg: number;
  layers?: Partial<DisplaySettings>;
  /** Draws a dashed line from this object to the stop's. */
  guideFromId?: string;
}

export interface Walk {
  /** Also names the walk's files, so it is limited to a-z and underscores. */
  id: string;
  title: string;
  summary: string;
  /** The stop that gives the thumbnail, and the related object of the walk's video. */
  coverStopIndex: number;
  /** Gives each stop its own time, for objects that are rarely up together. */
  hasSeparateTimes?: boolean;
  stops: readonly WalkStop[];
}
