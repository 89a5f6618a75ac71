import type { DeepSkyObject } from "@/core/catalog/types";
import type { LogEntry } from "@/core/records/log";

export const CHECKLIST_NAMES = ["Messier", "Caldwell"] as const;

export type ChecklistName = (typeof CHECKLIST_NAMES)[number];

export interface ChecklistItem {
  /** The number in the list, such as "M42" or "C14". */
  id: string;
  object: DeepSkyObject;
  isSeen: boolean;
}

const NUMBER_FIELDS = { Messier: "messierNumber", Caldwell: "caldwellNumber" } as const;

/** Returns one item for each number of the list, in order. Of objects that share a number, any one counts. */
export function buildChecklist(
  name: ChecklistName,
  objects: readonly DeepSkyObject[],
  entries: readonly LogEntry[],
): ChecklistItem[] {
  const seenIds = new Set(entries.map((entry) => entry.objectId));
  const itemsByNumber = new Map<number, ChecklistItem>();
  for (const object of objects) {
    const listNumber = object[NUMBER_FIELDS[name]];
    const isSeen = seenIds.has(object.id);
    if (listNumber !== null && (isSeen || !itemsByNumber.has(listNumber))) {
      itemsByNumber.set(listNumber, { id: `${name[0]}${listNumber}`, object, isSeen });
    }
  }
  return [...itemsByNumber].sort(([a], [b]) => a - b).map(([, item]) => item);
}
