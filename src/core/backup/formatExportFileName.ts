import moment from "moment-timezone";

/** Returns a name such as "alidade-backup-2027-01-15.json", with the date in `timeZone`. */
export function formatExportFileName(subject: string, extension: string, utcMs: number, timeZone: string): string {
  return `alidade-${subject}-${moment.tz(utcMs, timeZone).format("YYYY-MM-DD")}.${extension}`;
}
