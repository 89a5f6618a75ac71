import { buildMeteorRadiants } from "@/core/planning/events/radiantLayer";
import { useSkyOverlay } from "@/state/SkyViewProvider";

export function MeteorRadiants(): null {
  useSkyOverlay(buildMeteorRadiants);
  return null;
}
