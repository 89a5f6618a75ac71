import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Page } from "@/components/page/Page";
import type { LightPollution } from "@/core/astro/skyBrightness";
import { getNightName } from "@/core/planning/night/nightWording";
import { getZoneAbbreviation } from "@/core/time/timeZone";
import { LocationLink } from "@/features/locations/LocationLink";
import { NightCard } from "@/features/tonight/NightCard";
import { PageLink } from "@/features/tonight/PageLink";
import { TargetTabs } from "@/features/tonight/targets/TargetTabs";
import { useSelectedNight } from "@/features/tonight/useSelectedNight";
import type { ScreenProps } from "@/navigation/routes";
import { useSkyClock } from "@/state/clock/SkyClockProvider";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";

const SKY_DESCRIPTIONS: Record<LightPollution, string> = {
  city: "city sky",
  suburb: "suburban sky",
  rural: "rural sky",
  darkSite: "dark sky",
};

export function TonightScreen({ navigation }: ScreenProps<"Tonight">): ReactElement {
  const clock = useSkyClock();
  const { timeZone, lightPollution } = useActiveLocation();
  const { session, defaultEpochDay, presentEpochDay, selectNight, resetNight } = useSelectedNight();
  const { night } = session;
  const isDefaultNight = night.epochDay === defaultEpochDay;
  const { startUtcMs, endUtcMs } = night.interval;
  const zoneNames = new Set([startUtcMs, endUtcMs].map((utcMs) => getZoneAbbreviation(utcMs, timeZone)));

  return (
    <Page
      kicker={night.moonPhase.name}
      title={isDefaultNight ? "Tonight" : getNightName(night.epochDay)}
      actions={
        <>
          <PageLink label="Events" icon="calendar-outline" onPress={() => navigation.navigate("Events")} />
          <PageLink
            label="Log"
            accessibleName="Observing log"
            icon="book-outline"
            onPress={() => navigation.navigate("Log")}
          />
        </>
      }
    >
      <LocationLink detail={`${SKY_DESCRIPTIONS[lightPollution]} · ${[...zoneNames].join(", then ")}`} />
      <NightCard night={night} onSelectNight={selectNight} />
      {!isDefaultNight && (
        <Button label="Return to tonight" variant="text" icon="arrow-undo-outline" onPress={resetNight} />
      )}
      {isDefaultNight && defaultEpochDay !== presentEpochDay && (
        <Button label="Return to today’s date" variant="text" icon="arrow-undo-outline" onPress={clock.returnToNow} />
      )}
      <TargetTabs session={session} />
    </Page>
  );
}
