import { useCallback, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { LinkRow } from "@/components/LinkRow";
import { resolveTimeZone, type TimeZoneOverride } from "@/core/locations/locationDraft";
import type { Position } from "@/core/locations/position";
import { useAsyncValue } from "@/hooks/useAsyncValue";
import { useLocationStores } from "@/state/location/ActiveLocationProvider";

import { TimeZoneRow } from "./TimeZoneRow";

interface TimeZoneFieldProps extends Partial<Position> {
  override: TimeZoneOverride | null;
  onPress(): void;
}

export function TimeZoneField({ latDeg, lonDeg, override, onPress }: TimeZoneFieldProps): ReactElement {
  const { towns } = useLocationStores();
  const { value: timeZone } = useAsyncValue(
    useCallback(async () => {
      if (latDeg === undefined || lonDeg === undefined) return override?.timeZone;
      return resolveTimeZone({ latDeg, lonDeg }, override, towns.describePosition);
    }, [latDeg, lonDeg, override, towns]),
  );
  return (
    <View style={styles.field} testID="time-zone">
      <AppText variant="label" color="textBody">
        Time zone
      </AppText>
      {timeZone === undefined ? (
        <LinkRow title="Automatic" caption="Found from the coordinates" onPress={onPress} />
      ) : (
        <TimeZoneRow timeZone={timeZone} onPress={onPress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
