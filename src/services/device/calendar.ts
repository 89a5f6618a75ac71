// The package's main entry opens the form only from a calendar object, and getting one needs a permission.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";

import type { Calendar } from "../calendar";

/** From this version of iOS on, as on Android, the event form needs no permission. */
const MIN_PERMISSIONLESS_IOS_VERSION = 17;

export const calendar: Calendar = {
  async addEntry({ title, notes, locationName, startUtcMs, endUtcMs }) {
    const needsPermission = Platform.OS === "ios" && parseInt(Platform.Version, 10) < MIN_PERMISSIONLESS_IOS_VERSION;
    if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return "denied";

    const { action } = await createEventInCalendarAsync({
      title,
      notes,
      location: locationName,
      startDate: new Date(startUtcMs),
      endDate: new Date(endUtcMs),
      allDay: false,
    });
    return action === "saved" ? "saved" : "closed";
  },
};
