import { acceptInput, rejectInput, type InputResult } from "./inputResult";

/** Names that differ only in case, white space or Unicode composition have the same key. */
function getComparisonKey(name: string): string {
  return name.trim().replace(/\s+/g, " ").toUpperCase().normalize("NFC");
}

/**
 * Validates a user-given name and returns it trimmed. `maxLength` counts UTF-16 code units, as `String.length` does.
 * When renaming, `otherNames` must exclude the record's own name.
 */
export function validateName(text: string, maxLength: number, otherNames: readonly string[]): InputResult<string> {
  const name = text.trim();
  if (!/[^\s\p{Cf}]/u.test(name)) return rejectInput("Name is required");
  if (name.length > maxLength) return rejectInput(`Name must be ${maxLength} characters or fewer`);

  const key = getComparisonKey(name);
  const duplicateName = otherNames.find((otherName) => getComparisonKey(otherName) === key);
  return duplicateName === undefined ? acceptInput(name) : rejectInput(`The name “${duplicateName}” is already in use`);
}
