import { useMemo, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Pane } from "@/components/Pane";
import { observeTarget } from "@/core/astro/observation";
import type { Track } from "@/core/astro/track";
import type { Target } from "@/core/astro/types";
import { describePass, describeSkyPosition } from "@/core/facts/passWording";
import { formatAzimuth, formatSignedAngle } from "@/core/format/formatAngle";
import { formatTimeOfDay, formatDate } from "@/core/time/formatTime";
import { getZoneAbbreviation } from "@/core/time/timeZone";
import { MS_PER_MINUTE } from "@/core/time/units";
import { useSky, useTimeFormat } from "@/state/clock/useSkyTime";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";
import { SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { Readout } from "./Readout";

interface PositionPaneProps {
  track: Track;
  /** True for a constellation or asterism, which `track` represents by one point. */
  isFigure: boolean;
}

const PASS_EVENTS = [
  { key: "rise", label: "Rise" },
  { key: "transit", label: "Transit" },
  { key: "set", label: "Set" },
] as const;

/** Updates every second, apart from the rest of the pane. */
function HorizontalReadouts({ target }: { target: Target }): ReactElement {
  const { azDeg, altDeg } = observeTarget(target, useSky());
  return (
    <>
      <Readout label="Altitude" value={formatSignedAngle(altDeg)} testID="fact-altitude" />
      <Readout label="Azimuth" value={formatAzimuth(azDeg)} testID="fact-azimuth" />
    </>
  );
}

/** Where the object is at the sky's time, and when it rises, transits and sets. */
export function PositionPane({ track, isFigure }: PositionPaneProps): ReactElement {
  const styles = useStyles();
  const sky = useSky(MS_PER_MINUTE);
  const timeFormat = useTimeFormat();
  const { name: locationName, timeZone } = useActiveLocation();
  const pass = useMemo(() => describePass(track, sky.utcMs, timeFormat), [track, sky, timeFormat]);
  const clockTime = `${formatTimeOfDay(sky.utcMs, timeFormat)} ${getZoneAbbreviation(sky.utcMs, timeZone)}`;

  return (
    <Pane isLeading style={styles.pane}>
      <View accessible>
        <AppText variant="rowTitle" color="accentLight">
          {describeSkyPosition(track, sky, timeFormat)}
        </AppText>
        <AppText variant="caption">{[locationName, formatDate(sky.utcMs, timeZone), clockTime].join(" · ")}</AppText>
      </View>
      <View style={styles.row}>
        <HorizontalReadouts target={track.target} />
      </View>
      <View style={styles.row}>
        {PASS_EVENTS.map(({ key, label }) => {
          const { value, day, isTime } = pass[key];
          return (
            <Readout key={key} label={label} value={value} detail={day} isPhrase={!isTime} testID={`fact-${key}`} />
          );
        })}
      </View>
      {pass.note !== undefined && <AppText>{pass.note}</AppText>}
      {isFigure && (
        <AppText variant="caption">For the middle of the figure. Its stars rise and set at other times.</AppText>
      )}
    </Pane>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Beside the picture it grows, so that the buttons under the two columns line up.
  pane: { flexGrow: 1, justifyContent: "space-between", gap: 10 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.sm,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
