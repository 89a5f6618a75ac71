import type { LocationSource } from "../location";

export const location: LocationSource = {};
