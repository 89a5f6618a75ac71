export type MotionSource = object;
