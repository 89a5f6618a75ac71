import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import type { SkyObject } from "@/core/catalog/types";
import { describeDirection } from "@/core/format/formatDirection";
import type { ObservingSession } from "@/core/planning/targets/evaluateTargets";
import type { BestView } from "@/core/planning/targets/types";
import { formatTimeOfDay } from "@/core/time/formatTime";
import { useShowInSky } from "@/navigation/useShowInSky";
import { useSkyClock } from "@/state/clock/SkyClockProvider";
import { useTimeFormat } from "@/state/clock/useSkyTime";
import { useSkyViewStores } from "@/state/SkyViewProvider";
import { MIN_TARGET_SIZE, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

interface BestViewButtonProps {
  object: SkyObject;
  view: BestView;
  session: ObservingSession;
}

export function BestViewButton({ object, view, session }: BestViewButtonProps): ReactElement {
  const styles = useStyles();
  const clock = useSkyClock();
  const timeFormat = useTimeFormat();
  const showInSky = useShowInSky();
  const { activePanel } = useSkyViewStores();
  const isNow = view.utcMs === session.startUtcMs;
  const time = `Best ${isNow ? "now" : formatTimeOfDay(view.utcMs, timeFormat)}`;
  const direction = describeDirection(view);

  function showBestView(): void {
    // Push-to needs the live sky, so it leads to a target of the present night at once.
    const isPushToTarget = activePanel.getValue()?.name === "pushTo" && Number.isFinite(session.startUtcMs);
    const isLive = isNow || isPushToTarget;
    if (isLive) clock.returnToNow();
    showInSky({ object, utcMs: isLive ? undefined : view.utcMs });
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
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  text: { flex: 1 },
}));
