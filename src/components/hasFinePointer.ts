import { Platform } from "react-native";

/** Whether the primary input is a mouse or a trackpad. */
export function hasFinePointer(): boolean {
  return Platform.OS === "web" && matchMedia("(pointer: fine)").matches;
}
