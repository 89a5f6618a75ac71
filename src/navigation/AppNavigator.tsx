import { PortalProvider } from "@gorhom/portal";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DarkTheme, NavigationContainer, type LinkingOptions } from "@react-navigation/native";
import { useMemo, type ReactElement } from "react";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";

import { ModalBackground } from "@/components/modal/ModalBackground";
import { RenderErrorBoundary } from "@/components/RenderErrorBoundary";
import { SkyViewScreen } from "@/screens/SkyViewScreen";
import { useServices } from "@/state/services";
import { useTheme } from "@/theme/theme";

import { ActionBar } from "./ActionBar";
import { BrowserHistorySync } from "./BrowserHistorySync";
import {
  AboutScreen,
  BackupScreen,
  DisplaySettingsScreen,
  EquipmentScreen,
  EventsScreen,
  LocationsScreen,
  ObjectDetailScreen,
  ObservingLogScreen,
  SearchScreen,
  TonightScreen,
  TourPlayerScreen,
  ToursScreen,
} from "./deferredComponents";
import { ROUTE_PATHS, TIME_CONTROL_PATH, type RouteParams } from "./routes";
import { useLinkEffects } from "./useLinkEffects";

// Already the default on phones. Without it a browser keeps inactive screens laid out and focusable.
if (Platform.OS === "web") enableScreens();

const Tab = createBottomTabNavigator<RouteParams>();

export function AppNavigator(): ReactElement {
  const { links } = useServices();
  const { colors } = useTheme();
  useLinkEffects();

  const linking = useMemo<LinkingOptions<RouteParams>>(
    () => ({
      prefixes: ["alidade://"],
      config: { screens: { ...ROUTE_PATHS, Sky: { path: ROUTE_PATHS.Sky, alias: ["", TIME_CONTROL_PATH] } } },
      getInitialURL: links.getInitialUrl,
      subscribe: links.subscribe,
    }),
    [links],
  );
  const navigationTheme = useMemo(
    () => ({ ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background, card: colors.background } }),
    [colors],
  );

  // With Metro's inline requires, getComponent defers loading each screen's modules until its first visit.
  return (
    <NavigationContainer linking={linking} theme={navigationTheme} documentTitle={{ enabled: false }}>
      <PortalProvider>
        <ModalBackground>
          <Tab.Navigator
            backBehavior="fullHistory"
            layout={Platform.OS === "web" ? (props) => <BrowserHistorySync {...props} /> : undefined}
            screenOptions={{ headerShown: false }}
            screenLayout={({ children }) => (
              <RenderErrorBoundary title="This screen could not be shown">{children}</RenderErrorBoundary>
            )}
            tabBar={({ state }) => <ActionBar activeRouteName={state.routes[state.index].name} />}
          >
            <Tab.Screen name="Sky" component={SkyViewScreen} />
            <Tab.Screen name="Search" getComponent={() => SearchScreen} />
            <Tab.Screen name="ObjectDetail" getComponent={() => ObjectDetailScreen} />
            <Tab.Screen name="Locations" getComponent={() => LocationsScreen} />
            <Tab.Screen name="Tours" getComponent={() => ToursScreen} />
            <Tab.Screen name="TourPlayer" getComponent={() => TourPlayerScreen} />
            <Tab.Screen name="Settings" getComponent={() => DisplaySettingsScreen} />
            <Tab.Screen name="About" getComponent={() => AboutScreen} />
            <Tab.Screen name="Tonight" getComponent={() => TonightScreen} />
            <Tab.Screen name="Events" getComponent={() => EventsScreen} />
            <Tab.Screen name="Log" getComponent={() => ObservingLogScreen} />
            <Tab.Screen name="Equipment" getComponent={() => EquipmentScreen} />
            <Tab.Screen name="Backup" getComponent={() => BackupScreen} />
          </Tab.Navigator>
        </ModalBackground>
      </PortalProvider>
    </NavigationContainer>
  );
}
