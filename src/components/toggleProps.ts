import { Platform } from "react-native";

/** The accessibility state of a toggle button. ARIA calls it "pressed"; VoiceOver and TalkBack call it "selected". */
export function getToggleProps(isOn: boolean | undefined): { "aria-pressed"?: boolean; "aria-selected"?: boolean } {
  return Platform.OS === "web" ? { "aria-pressed": isOn } : { "aria-selected": isOn };
}
