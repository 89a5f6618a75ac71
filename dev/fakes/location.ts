import type { LocationSource } from "@/services/location";

export function createFakeLocationSource(_scenario?: string): LocationSource {
  return {};
}
