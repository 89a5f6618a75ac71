import type { TourServices } from "@/services/tours";

export function createFakeTourServices(_scenario?: string): TourServices {
  return {};
}
