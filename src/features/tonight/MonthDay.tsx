import { memo, type ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { getToggleProps } from "@/components/toggleProps";
import { Touchable } from "@/components/Touchable";
import { getTotalDurationMs } from "@/core/astro/timeInterval";
import { formatNumber } from "@/core/format/formatNumber";
import type { Night } from "@/core/planning/night/night";
import { describeMoonPhase, formatEpochDay } from "@/core/planning/night/nightWording";
import { MS_PER_DAY, MS_PER_HOUR } from "@/core/time/units";
import { RADII } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { MoonIcon } from "./MoonIcon";

interface MonthDayProps {
  epochDay: number;
  /** Undefined until it has been computed. */
  night: Night | undefined;
  isSelected: boolean;
  onSelect(epochDay: number): void;
}

export const MonthDay = memo(function MonthDay({ epochDay, night, isSelected, onSelect }: MonthDayProps): ReactElement {
  const styles = useStyles();
  const date = formatEpochDay(epochDay);
  const darkHours = getTotalDurationMs(night?.moonlessIntervals ?? []) / MS_PER_HOUR;
  const hoursText = formatNumber(darkHours, darkHours > 0 ? 1 : 0);
  return (
    <Touchable
      aria-label={night ? `${date}. ${describeMoonPhase(night)}. ${hoursText} dark hours` : date}
      {...getToggleProps(isSelected)}
      onPress={() => onSelect(epochDay)}
      style={[styles.day, isSelected && styles.selected]}
    >
      <AppText variant="label" maxFontSizeMultiplier={1.4}>
        {new Date(epochDay * MS_PER_DAY).getUTCDate()}
      </AppText>
      <MoonIcon phase={night?.moonPhase} size={20} />
      <AppText variant="tag" color={darkHours > 0 ? "accent" : "textSecondary"} maxFontSizeMultiplier={1.15}>
        {night ? `${hoursText} h` : "…"}
      </AppText>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  day: {
    alignItems: "center",
    gap: 2,
    paddingVertical: 4,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: "transparent",
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentFill },
}));
