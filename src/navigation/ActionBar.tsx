import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsKeyboardVisible } from "@/components/keyboard/useIsKeyboardVisible";
import { displaySettingsRecord } from "@/core/records/displaySettings";
import { sessionRecord } from "@/core/records/session";
import { useRecordField, useRecordPatch } from "@/state/records/useRecord";
import { useSkyViewStores } from "@/state/SkyViewProvider";
import { useStoreValue } from "@/state/store";
import { ACTION_BAR_HEIGHT, MAX_PAGE_WIDTH } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { ActionBarButton } from "./ActionBarButton";

interface ActionBarProps {
  activeRouteName: string;
}

/** The bottom bar. Two of its buttons are toggles and one opens a sheet, so it is a toolbar rather than a tab list. */
export function ActionBar({ activeRouteName }: ActionBarProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { openSheet } = useSkyViewStores();
  const isSkyShown = activeRouteName === "Sky";
  const isTimeShown = useStoreValue(openSheet) === "time" && isSkyShown;
  const isPointing = useRecordField(sessionRecord, "pointMode");
  const isNight = useRecordField(displaySettingsRecord, "nightMode");
  const patchSession = useRecordPatch(sessionRecord);
  const patchSettings = useRecordPatch(displaySettingsRecord);
  if (useIsKeyboardVisible()) return null;

  function togglePointing(): void {
    patchSession({ pointMode: !(isPointing && isSkyShown) });
    if (!isSkyShown) navigation.navigate("Sky");
  }

  function toggleTimeControl(): void {
    openSheet.setValue(isTimeShown ? null : "time");
    if (!isSkyShown) navigation.navigate("Sky");
  }

  /** Pressing the button of the page that is showing returns to the sky, which has no button of its own. */
  function getPageProps(routeName: "Search" | "Tours" | "Settings"): { isOn: boolean; onPress(): void } {
    const isOn = activeRouteName === routeName;
    return {
      isOn,
      onPress() {
        openSheet.setValue(null);
        navigation.navigate(isOn ? "Sky" : routeName);
      },
    };
  }

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.buttons}>
        <ActionBarButton label="Point-to-sky" icon="compass-outline" isOn={isPointing} onPress={togglePointing} />
        <ActionBarButton label="Search" icon="search-outline" {...getPageProps("Search")} />
        <ActionBarButton label="Time" icon="time-outline" isOn={isTimeShown} onPress={toggleTimeControl} />
        <ActionBarButton label="Tours" icon="play-circle-outline" {...getPageProps("Tours")} />
        <ActionBarButton
          label="Night mode"
          icon="moon-outline"
          isOn={isNight}
          onPress={() => patchSettings({ nightMode: !isNight })}
        />
        <ActionBarButton label="Settings" icon="options-outline" {...getPageProps("Settings")} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: "center",
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  buttons: {
    width: "100%",
    maxWidth: MAX_PAGE_WIDTH,
    height: ACTION_BAR_HEIGHT - 1,
    flexDirection: "row",
    paddingHorizontal: 2,
  },
}));
