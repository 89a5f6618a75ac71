import type { Asterism, Constellation, SkyObject } from "./types";

export function hasFigure(object: SkyObject): object is Constellation | Asterism {
  return object.type === "constellation" || object.type === "asterism";
}
