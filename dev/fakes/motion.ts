import type { MotionSource } from "@/services/motion";

export function createFakeMotionSource(_scenario?: string): MotionSource {
  return {};
}
