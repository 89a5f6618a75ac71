import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";

import { useTheme } from "@/theme/theme";

/** The system bars cannot be made red, so night mode hides them. app.json hides them until this mounts. */
export function SystemSurfaces(): ReactElement {
  const { isNight } = useTheme();
  return (
    <>
      <StatusBar style="light" hidden={isNight} />
      <NavigationBar style="light" hidden={isNight} />
    </>
  );
}
