import { validateName } from "@/core/input/validateName";

interface NamedItem {
  id: string;
  name: string;
}

export interface Rename {
  oldName: string;
  newName: string;
}

/** The id of a second version of an item is the original id, this separator and the time of its backup. */
const VERSION_SEPARATOR = "@";

function getOriginalId({ id }: NamedItem): string {
  return id.split(VERSION_SEPARATOR)[0];
}

function isNameInUse(name: string, items: readonly NamedItem[]): boolean {
  const names = items.map((item) => item.name);
  return !validateName(name, Infinity, names).ok;
}

/** Serialises everything but the item's identity, with its fields in alphabetical order. */
function serializeContent(item: NamedItem): string {
  const fields = Object.entries(item).filter(([key]) => !["id", "name", "createdAt"].includes(key));
  return JSON.stringify(fields.sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** Returns `name`, or "name (2)" with the lowest free number, shortened to `maxLength`. */
function findFreeName(name: string, items: readonly NamedItem[], maxLength: number): string {
  let freeName = name;
  for (let copyNumber = 2; isNameInUse(freeName, items); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    // The cut must not leave half of a surrogate pair.
    freeName = name.slice(0, maxLength - suffix.length).replace(/[\s\uD800-\uDBFF]+$/, "") + suffix;
  }
  return freeName;
}

/**
 * Appends the backup's items that the device lacks. An item is present when one with the same content has its id or
 * its name. When the content differs, both versions are kept, since neither records when it was edited.
 */
export function mergeNamedItems<Item extends NamedItem>(
  deviceItems: readonly Item[],
  backupItems: readonly Item[],
  maxNameLength: number,
  backupCreatedAt: string,
): { items: readonly Item[]; renames: Rename[] } {
  const items = [...deviceItems];
  const contents = items.map(serializeContent);
  const renames: Rename[] = [];

  for (const backupItem of backupItems) {
    const content = serializeContent(backupItem);
    const equalItems = items.filter((_, index) => contents[index] === content);
    const versionId = backupItem.id + VERSION_SEPARATOR + backupCreatedAt;
    const isPresent =
      items.some((item) => item.id === versionId) ||
      equalItems.some(
        (item) => getOriginalId(item) === getOriginalId(backupItem) || isNameInUse(backupItem.name, [item]),
      );
    if (isPresent) continue;

    const id = items.some((item) => item.id === backupItem.id) ? versionId : backupItem.id;
    const name = findFreeName(backupItem.name, items, maxNameLength);
    if (name !== backupItem.name) renames.push({ oldName: backupItem.name, newName: name });
    items.push({ ...backupItem, id, name });
    contents.push(content);
  }
  return { items, renames };
}
