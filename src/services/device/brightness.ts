import type { Brightness } from "../brightness";

export const brightness: Brightness = {};
