import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { formatHourOfDay, formatShortMonth } from "@/core/time/formatTime";
import { patchWallClock, type WallClock } from "@/core/time/wallClock";
import { useTimeFormat } from "@/state/clock/useSkyTime";
import { MIN_TARGET_SIZE } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { AppText } from "../AppText";
import { Touchable } from "../Touchable";
import { DayPicker } from "./DayPicker";
import { formatMinute, MinutePicker } from "./MinutePicker";
import { listNumbers, NumberGrid } from "./NumberGrid";
import { YearPicker } from "./YearPicker";

export interface WallClockPickerProps {
  wallClock: WallClock;
  onChange(wallClock: WallClock): void;
}

/** The height of a six-week calendar. Reserving it keeps the tabs still when the picker under them changes. */
const PICKER_HEIGHT = 6 * MIN_TARGET_SIZE + 17;

/** Five tabs must fit across the narrowest phone. */
const MAX_TAB_FONT_SCALE = 1.1;

/** Sets any supported date and time by taps alone, because a keyboard cannot be made red for night mode. */
export function WallClockPicker({ wallClock, onChange }: WallClockPickerProps): ReactElement {
  const styles = useStyles();
  const { uses24HourClock } = useTimeFormat();
  const [tabIndex, setTabIndex] = useState(0);
  const { year, month, day, hour, minute } = wallClock;
  const createSetter = (field: keyof WallClock) => (value: number) =>
    onChange(patchWallClock(wallClock, { [field]: value }));

  const tabs = [
    { label: "Day", text: String(day), picker: <DayPicker wallClock={wallClock} onChange={createSetter("day")} /> },
    {
      label: "Month",
      text: formatShortMonth(month),
      picker: (
        <NumberGrid
          label="Month"
          columnCount={3}
          options={listNumbers(1, 12)}
          formatOption={formatShortMonth}
          value={month}
          onChange={createSetter("month")}
        />
      ),
    },
    { label: "Year", text: String(year), picker: <YearPicker year={year} onChange={createSetter("year")} /> },
    {
      label: "Hour",
      text: formatHourOfDay(hour, uses24HourClock),
      picker: (
        <NumberGrid
          label="Hour"
          columnCount={4}
          options={listNumbers(0, 24)}
          formatOption={(option) => formatHourOfDay(option, uses24HourClock)}
          value={hour}
          onChange={createSetter("hour")}
        />
      ),
    },
    {
      label: "Minute",
      text: formatMinute(minute),
      picker: <MinutePicker minute={minute} onChange={createSetter("minute")} />,
    },
  ];

  return (
    <>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ label, text }, index) => (
          <Touchable
            key={label}
            role="tab"
            aria-label={`${label} ${text}`}
            aria-selected={index === tabIndex}
            onPress={() => setTabIndex(index)}
            style={[styles.tab, index === tabIndex && styles.selectedTab]}
          >
            <AppText variant="tag" maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}>
              {label}
            </AppText>
            <AppText
              variant="readout"
              color={index === tabIndex ? "accent" : "textPrimary"}
              maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
            >
              {text}
            </AppText>
          </Touchable>
        ))}
      </View>
      <View style={styles.picker}>{tabs[tabIndex].picker}</View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabs: { flexDirection: "row" },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    alignItems: "center",
    paddingBottom: 6,
    borderBottomWidth: 2,
    borderBottomColor: colors.divider,
  },
  selectedTab: { borderBottomColor: colors.accent },
  picker: { minHeight: PICKER_HEIGHT },
}));
