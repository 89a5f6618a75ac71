import type { SkyObject } from "@/core/catalog/types";
import { formatNumber } from "@/core/format/formatNumber";
import type { ActiveLocation } from "@/core/locations/activeLocation";
import { MAX_LOG_LABEL_LENGTH, MAX_NOTES_LENGTH, type LogEntry } from "@/core/records/log";
import { formatTimeOfDay, formatDate } from "@/core/time/formatTime";

const EDITABLE_FIELDS = ["observedAt", "placeName", "equipment", "rating", "notes"] as const;

export type LogEntryEdits = Partial<Pick<LogEntry, (typeof EDITABLE_FIELDS)[number]>>;
export type LogEntryErrors = Partial<Record<keyof LogEntryEdits, string>>;

interface Observation {
  id: string;
  object: SkyObject;
  utcMs: number;
  location: ActiveLocation;
  equipment: string | null;
}

function formatDesignation(object: SkyObject): string {
  if (object.type !== "deepSky") return "";
  const caldwellNames = object.caldwellNumber === null ? [] : [`C${object.caldwellNumber}`];
  return [...new Set([object.designation, ...caldwellNames])].join(", ");
}

export function createLogEntry({ id, object, utcMs, location, equipment }: Observation): LogEntry {
  return {
    id,
    objectId: object.id,
    objectName: object.name,
    designation: formatDesignation(object),
    objectType: object.typeLabel,
    observedAt: new Date(utcMs).toISOString(),
    timeZone: location.timeZone,
    placeName: location.source === "none" ? "" : location.name.slice(0, MAX_LOG_LABEL_LENGTH),
    equipment: (equipment ?? "").slice(0, MAX_LOG_LABEL_LENGTH),
    rating: null,
    notes: "",
    editTimes: [],
  };
}

export function hasEdits(entry: LogEntry, draft: LogEntry): boolean {
  return EDITABLE_FIELDS.some((field) => entry[field] !== draft[field]);
}

export function editLogEntry(entry: LogEntry, edits: LogEntryEdits, nowUtcMs: number): LogEntry {
  const edited = { ...entry, ...edits };
  return {
    ...edited,
    placeName: edited.placeName.trim(),
    equipment: edited.equipment.trim(),
    notes: edited.notes.trim(),
    editTimes: [...entry.editTimes, new Date(nowUtcMs).toISOString()],
  };
}

function validateLength(label: string, text: string, maxLength: number): string | undefined {
  const excessLength = text.trim().length - maxLength;
  if (excessLength <= 0) return undefined;
  return `${label} must be ${formatNumber(maxLength)} characters or fewer (${formatNumber(excessLength)} too many)`;
}

/** A time that `draft` shares with `entry` is accepted even if the device's clock has since been set back. */
export function validateLogDraft(entry: LogEntry, draft: LogEntry, nowUtcMs: number): LogEntryErrors {
  const isInFuture = draft.observedAt !== entry.observedAt && Date.parse(draft.observedAt) > nowUtcMs;
  return {
    notes: validateLength("Notes", draft.notes, MAX_NOTES_LENGTH),
    observedAt: isInFuture ? "The time cannot be in the future" : undefined,
    placeName: validateLength("Place", draft.placeName, MAX_LOG_LABEL_LENGTH),
    equipment: validateLength("Equipment", draft.equipment, MAX_LOG_LABEL_LENGTH),
  };
}

/** Returns "Fri 15 Jan 2027, 21:05" on the wall clock of the place where the entry was made. */
export function formatEntryTime({ observedAt, timeZone }: LogEntry, uses24HourClock: boolean): string {
  const utcMs = Date.parse(observedAt);
  return `${formatDate(utcMs, timeZone)}, ${formatTimeOfDay(utcMs, { timeZone, uses24HourClock })}`;
}

/** Returns the place and the equipment, or an empty string when the entry has neither. */
export function formatEntryContext({ placeName, equipment }: LogEntry): string {
  return [placeName, equipment].filter(Boolean).join(" · ");
}
