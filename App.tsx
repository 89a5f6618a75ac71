import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { KeyboardFrame } from "@/components/keyboard/KeyboardFrame";
import { NoticeStack } from "@/components/NoticeStack";
import { NightModeEffects } from "@/features/nightMode/NightModeEffects";
import { AppNavigator } from "@/navigation/AppNavigator";
import { LaunchGate } from "@/navigation/LaunchGate";
import type { Services } from "@/services/services";
import { CameraProvider } from "@/state/camera/CameraProvider";
import { SkyClockProvider } from "@/state/clock/SkyClockProvider";
import { ActiveLocationProvider } from "@/state/location/ActiveLocationProvider";
import { AutoLocationProvider } from "@/state/location/AutoLocationProvider";
import { ObservingLogProvider } from "@/state/log/ObservingLogProvider";
import { NoticeProvider } from "@/state/NoticeProvider";
import { PointingProvider } from "@/state/pointing/PointingProvider";
import { RecordsProvider } from "@/state/records/RecordsProvider";
import { ServicesContext } from "@/state/services";
import { SkyViewProvider } from "@/state/SkyViewProvider";
import { ToursProvider } from "@/state/tours/ToursProvider";

interface AppProps {
  services: Services;
}

/** Outermost first. Each may use those before it. */
const PROVIDERS = [
  NoticeProvider,
  RecordsProvider,
  LaunchGate,
  ActiveLocationProvider,
  AutoLocationProvider,
  SkyClockProvider,
  CameraProvider,
  SkyViewProvider,
  PointingProvider,
  ToursProvider,
  ObservingLogProvider,
];

export function App({ services }: AppProps): ReactElement {
  const content = (
    <KeyboardFrame>
      <NightModeEffects />
      <AppNavigator />
      <NoticeStack />
    </KeyboardFrame>
  );
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          {PROVIDERS.reduceRight(
            (children, Provider) => (
              <Provider>{children}</Provider>
            ),
            content,
          )}
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
