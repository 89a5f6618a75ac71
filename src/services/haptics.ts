export type HapticEffect = "press" | "selection" | "success";

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
