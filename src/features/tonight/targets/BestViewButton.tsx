import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import type { SkyObject } from "@/core/catalog/types";
import { describeDirection } from "@/core/format/formatDirection";
import type { BestView } from "@/core/planning/targets/types";
import { formatTimeOfDay } from "@/core/time/formatTime";
import { useShowInSky } from "@/navigation/useShowInSky";
import { useSkyClock } from "@/state/clock/SkyClockProvider";
import { useTimeFormat } from "@/state/clock/useSkyTime";
import { MIN_TARGET_SIZE, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

interface BestViewButtonProps {
  object: SkyObject;
  view: BestView;
  /** Whether the best time is the present, in which case the sky opens live instead of paused. */
  isNow: boolean;
}

export function BestViewButton({ object, view, isNow }: BestViewButtonProps): ReactElement {
  const styles = useStyles();
  const clock = useSkyClock();
  const timeFormat = useTimeFormat();
  const showInSky = useShowInSky();
  const time = `Best ${isNow ? "now" : formatTimeOfDay(view.utcMs, timeFormat)}`;
  const direction = describeDirection(view);

  function showBestView(): void {
    if (isNow) clock.returnToNow();
    showInSky({ object, utcMs: isNow ? undefined : view.utcMs });
  }

  return (
    <Touchable
      aria-label={`Show ${object.name} in sky. ${time}, ${direction}`}
      onPress={showBestView}
      style={styles.button}
    >
      <AppText variant="caption" color="textBody" style={styles.text}>
        <AppText variant="label" color="accent">
          {time}
        </AppText>
        {` · ${direction}`}
      </AppText>
      <Icon name="locate-outline" size={19} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: SPACING.md,
    paddingRight: 16,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  text: { flex: 1 },
}));
