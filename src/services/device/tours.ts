import type { TourServices } from "../tours";

export const tours: TourServices = {};
