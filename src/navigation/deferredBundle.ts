// The components that the first frame of the sky does not need.

export { SelectionCard } from "@/features/objects/SelectionCard";
export { PointingHints } from "@/features/pointing/PointingHints";
export { PointingOverlay } from "@/features/pointing/PointingOverlay";
export { LayersSheet } from "@/features/settings/LayersSheet";
export { TelescopeTools } from "@/features/telescope/TelescopeTools";
export { TimeControlSheet } from "@/features/time/TimeControlSheet";
export { WalkPanel } from "@/features/walks/WalkPanel";
export { AboutScreen } from "@/screens/AboutScreen";
export { BackupScreen } from "@/screens/BackupScreen";
export { DisplaySettingsScreen } from "@/screens/DisplaySettingsScreen";
export { EquipmentScreen } from "@/screens/EquipmentScreen";
export { EventsScreen } from "@/screens/EventsScreen";
export { LocationsScreen } from "@/screens/LocationsScreen";
export { ObjectDetailScreen } from "@/screens/ObjectDetailScreen";
export { ObservingLogScreen } from "@/screens/ObservingLogScreen";
export { SearchScreen } from "@/screens/SearchScreen";
export { TonightScreen } from "@/screens/TonightScreen";
export { TourPlayerScreen } from "@/screens/TourPlayerScreen";
export { ToursScreen } from "@/screens/ToursScreen";
