import type { Brightness } from "@/services/brightness";

export function createFakeBrightness(): Brightness {
  return {};
}
