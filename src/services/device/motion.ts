import type { MotionSource } from "../motion";

export const motion: MotionSource = {};
