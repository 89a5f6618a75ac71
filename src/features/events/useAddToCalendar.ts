import { createCalendarEntry } from "@/core/planning/events/calendarEntry";
import type { SkyEvent } from "@/core/planning/events/types";
import { useOpenAppSettings } from "@/hooks/useOpenAppSettings";
import { useTimeFormat } from "@/state/clock/useSkyTime";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";
import { useNotices } from "@/state/NoticeProvider";
import { useServices } from "@/state/services";

export function useAddToCalendar(): (event: SkyEvent) => Promise<void> {
  const { calendar } = useServices();
  const location = useActiveLocation();
  const timeFormat = useTimeFormat();
  const { showNotice } = useNotices();
  const openSettings = useOpenAppSettings("calendar access");

  return async function addToCalendar(event) {
    try {
      const outcome = await calendar.addEntry(createCalendarEntry(event, location, timeFormat));
      if (outcome === "saved") showNotice("Added to your calendar");
      if (outcome === "downloaded") showNotice("Open the downloaded file to add it to your calendar");
      if (outcome === "denied") {
        showNotice("Alidade is not allowed to use your calendar", { label: "Open settings", onPress: openSettings });
      }
    } catch {
      showNotice("The event could not be added. Check that this device has a calendar app.");
    }
  };
}
