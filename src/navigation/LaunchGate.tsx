import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync } from "expo-font";
import { useCallback, useEffect, type ReactElement, type ReactNode } from "react";

import { FailureView } from "@/components/FailureView";
import { loadCatalog } from "@/core/catalog/loadCatalog";
import { displaySettingsRecord } from "@/core/records/displaySettings";
import { locationsRecord } from "@/core/records/locations";
import { sessionRecord } from "@/core/records/session";
import { useAsyncValue } from "@/hooks/useAsyncValue";
import { LaunchScreen } from "@/screens/LaunchScreen";
import { CatalogContext } from "@/state/catalog";
import { useIsRecordLoading, useRecordField } from "@/state/records/useRecord";
import { useServices } from "@/state/services";
import { NIGHT_THEME, NORMAL_THEME, ThemeContext } from "@/theme/theme";
import { FONT_SOURCES } from "@/theme/typography";

interface LaunchGateProps {
  children: ReactNode;
}

/** Loads what the first frame needs, all at once, and then provides the theme and the catalogue. */
export function LaunchGate({ children }: LaunchGateProps): ReactElement | null {
  const { assets, hideSplashScreen } = useServices();
  const catalog = useAsyncValue(
    useCallback(async () => {
      const [loadedCatalog] = await Promise.all([
        loadCatalog(assets),
        loadAsync({ ...FONT_SOURCES, ...Ionicons.font }),
      ]);
      return loadedCatalog;
    }, [assets]),
  );
  const areRecordsLoading = [
    useIsRecordLoading(displaySettingsRecord),
    useIsRecordLoading(sessionRecord),
    useIsRecordLoading(locationsRecord),
  ].includes(true);
  const isNight = useRecordField(displaySettingsRecord, "nightMode");

  // Nothing can be drawn until the night mode setting is known, so the splash screen stays until then.
  useEffect(() => {
    if (!areRecordsLoading) hideSplashScreen();
  }, [areRecordsLoading, hideSplashScreen]);

  if (areRecordsLoading) return null;
  return (
    <ThemeContext value={isNight ? NIGHT_THEME : NORMAL_THEME}>
      {catalog.status === "loading" && <LaunchScreen />}
      {catalog.status === "failed" && <FailureView title="The sky data could not be loaded" onRetry={catalog.retry} />}
      {catalog.status === "loaded" && <CatalogContext value={catalog.value}>{children}</CatalogContext>}
    </ThemeContext>
  );
}
