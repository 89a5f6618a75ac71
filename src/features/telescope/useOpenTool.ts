import { useNavigation } from "@react-navigation/native";

import { sessionRecord } from "@/core/records/session";
import { useRecordPatch } from "@/state/records/useRecord";
import { useSkyViewStores } from "@/state/SkyViewProvider";

type ToolName = "eyepiece" | "starHop" | "pushTo" | "measure";

/** Returns a function that shows a tool's panel on Sky View. The tools steer the view, so it ends Point-to-sky. */
export function useOpenTool(): (name: ToolName) => void {
  const navigation = useNavigation();
  const { openSheet, activePanel } = useSkyViewStores();
  const patchSession = useRecordPatch(sessionRecord);
  return (name) => {
    patchSession({ pointMode: false });
    openSheet.setValue(null);
    activePanel.setValue({ name });
    navigation.navigate("Sky");
  };
}
