import { getCompassWord } from "@/core/format/formatDirection";

import type { Scene } from "./buildScene";
import type { LabelKind } from "./labels/labelStyles";

const DESCRIBED_KINDS: readonly [LabelKind, string][] = [
  ["body", "In view"],
  ["constellation", "Constellations"],
  ["star", "Stars"],
  ["deepSky", "Deep-sky objects"],
];

/** Returns what a screen reader says for the drawing: where it looks and the objects that it names. */
export function describeScene({ context, labels }: Scene): string {
  const { azDeg, altDeg } = context.projection.camera;
  const direction = `Sky, facing ${getCompassWord(azDeg)}, ${Math.abs(Math.round(altDeg))} degrees ${altDeg < 0 ? "below" : "above"} the horizon.`;
  const lists = DESCRIBED_KINDS.map(([kind, heading]) => {
    const names = labels.filter((label) => label.kind === kind).map((label) => label.text);
    return names.length === 0 ? "" : ` ${heading}: ${names.join(", ")}.`;
  });
  return direction + lists.join("");
}
