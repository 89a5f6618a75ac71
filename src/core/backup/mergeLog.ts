import { formatEntryTime, hasEdits } from "@/core/log/logEntry";
import { splitIntoPages } from "@/core/log/logPages";
import { MAX_NOTES_LENGTH, RATINGS, type LogEntry, type LogPage } from "@/core/records/log";

export interface LogMerge {
  /** A page that is unchanged keeps its reference. */
  pages: LogPage[];
  /** Entries replaced by a later version. */
  updatedCount: number;
  /** Entries that were edited on both devices. */
  combinedCount: number;
}

/** Whether `entry` has every edit of `other`, and more. */
function isDescendant(entry: LogEntry, other: LogEntry): boolean {
  return (
    entry.editTimes.length > other.editTimes.length && other.editTimes.every((time) => entry.editTimes.includes(time))
  );
}

function joinNotes(first: string, second: string): string {
  if (first.includes(second)) return first;
  return second.includes(first) ? second : `${first}\n\n${second}`;
}

/** Describes the values of `older` that `combined` has no field for, or returns an empty string. */
function describeOverriddenValues(older: LogEntry, combined: LogEntry): string {
  const values = [
    older.observedAt !== combined.observedAt && formatEntryTime(older, true),
    older.placeName !== combined.placeName && older.placeName,
    older.equipment !== combined.equipment && older.equipment,
    older.rating !== combined.rating && older.rating !== null && `rated ${older.rating} of ${RATINGS.length}`,
  ].filter(Boolean);
  return values.length === 0 ? "" : `Also recorded as: ${values.join("; ")}`;
}

/** Returns one entry with the content of both versions or, when their notes do not fit in one, two entries. */
function combineVersions(deviceEntry: LogEntry, backupEntry: LogEntry): LogEntry[] {
  const isBackupNewer = (backupEntry.editTimes.at(-1) ?? "") > (deviceEntry.editTimes.at(-1) ?? "");
  const [newer, older] = isBackupNewer ? [backupEntry, deviceEntry] : [deviceEntry, backupEntry];
  const combined = {
    ...newer,
    placeName: newer.placeName || older.placeName,
    equipment: newer.equipment || older.equipment,
    rating: newer.rating ?? older.rating,
    editTimes: [...new Set([...older.editTimes, ...newer.editTimes])].sort(),
  };
  const notes = [newer.notes, older.notes, describeOverriddenValues(older, combined)].reduce(joinNotes);
  if (notes.length <= MAX_NOTES_LENGTH) return [{ ...combined, notes }];
  return [combined, { ...older, id: `${older.id}@${older.editTimes.at(-1) ?? older.observedAt}` }];
}

export function mergeLog(devicePages: readonly LogPage[], backupEntries: readonly LogEntry[]): LogMerge {
  const deviceEntriesById = new Map(devicePages.flat().map((entry) => [entry.id, entry]));
  const changedEntriesById = new Map<string, LogEntry>();
  const findEntry = (id: string): LogEntry | undefined => changedEntriesById.get(id) ?? deviceEntriesById.get(id);
  let updatedCount = 0;
  let combinedCount = 0;

  function isPresent(entry: LogEntry): boolean {
    const current = findEntry(entry.id);
    return current !== undefined && !hasEdits(current, entry);
  }

  for (const backupEntry of backupEntries) {
    const current = findEntry(backupEntry.id);
    if (current && (isPresent(backupEntry) || isDescendant(current, backupEntry))) continue;

    const isDivergent = current !== undefined && !isDescendant(backupEntry, current);
    const results = isDivergent ? combineVersions(current, backupEntry) : [backupEntry];
    if (results.every(isPresent)) continue;

    for (const entry of results) changedEntriesById.set(entry.id, entry);
    if (isDivergent) combinedCount += 1;
    else if (current) updatedCount += 1;
  }

  const updatedPages = devicePages.map((page) =>
    page.some(({ id }) => changedEntriesById.has(id)) ? page.map((entry) => findEntry(entry.id) ?? entry) : page,
  );
  const addedEntries = [...changedEntriesById.values()].filter(({ id }) => !deviceEntriesById.has(id));
  return { pages: [...updatedPages, ...splitIntoPages(addedEntries)], updatedCount, combinedCount };
}
