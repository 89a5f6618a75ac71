// expo-localization reports no preference in a browser.
export const uses24HourClock = !new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions().hour12;
