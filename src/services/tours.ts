export type TourServices = object;
