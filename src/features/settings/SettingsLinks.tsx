import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ActionTiles } from "@/components/ActionTiles";

const LINKS = [
  { routeName: "Locations", label: "Locations", icon: "location-outline" },
  { routeName: "Equipment", label: "Equipment", icon: "telescope-outline" },
  { routeName: "Log", label: "Observing log", icon: "book-outline" },
  { routeName: "Backup", label: "Backup", icon: "archive-outline" },
] as const;

/** Links to the pages that hold the user's own records. */
export function SettingsLinks(): ReactElement {
  const navigation = useNavigation();
  const actions = LINKS.map(({ routeName, ...link }) => ({ ...link, onPress: () => navigation.navigate(routeName) }));
  return <ActionTiles isCompact columnCount={2} actions={actions} />;
}
