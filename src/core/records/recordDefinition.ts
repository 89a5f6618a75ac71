import * as v from "valibot";

export const SCHEMA_VERSION = 1;

/**
 * AsyncStorage on iOS keeps a value of this length or more in its own file, which it replaces atomically. When a value
 * shrinks below it, the file is deleted before the new value is written, so an interruption would lose the record.
 */
const MIN_ENCODED_LENGTH = 1025;

export interface DecodedRecord<T> {
  value: T;
  /** False when part of the input was invalid and is missing from `value`. */
  isIntact: boolean;
  /** Set when a later release wrote the input, which may then hold fields that `value` lacks. */
  isFromNewerVersion?: true;
}

/** A value stored as JSON under one storage key. */
export interface RecordDefinition<T> {
  key: string;
  defaultValue: T;
  /** Accepts only a wholly valid value. */
  schema: v.GenericSchema<unknown, T>;
  /** Keeps every valid part of `data`. */
  parseData(data: unknown): DecodedRecord<T>;
}

/** A record with the value that is to replace its present one. */
export interface RecordChange {
  definition: RecordDefinition<unknown>;
  /** The value from which `value` was computed. */
  baseValue: unknown;
  value: unknown;
}

const envelopeSchema = v.object({ schemaVersion: v.pipe(v.number(), v.integer()), data: v.unknown() });

/** An instant exactly as `Date.prototype.toISOString` writes it. Hermes parses out-of-range fields without an error. */
export const isoTimeSchema = v.pipe(
  v.string(),
  v.check((text) => new Date(text).toJSON() === text),
);

export function createRangeSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export function getStorageKey(recordName: string): string {
  return `alidade.${recordName}`;
}

/** Every field of `schema` must have a default, which replaces a missing or invalid value. Unknown keys are dropped. */
export function defineObjectRecord<T>(name: string, schema: v.GenericSchema<unknown, T>): RecordDefinition<T> {
  const defaultValue = v.parse(schema, {});
  return {
    key: getStorageKey(name),
    defaultValue,
    schema,
    parseData(data) {
      if (typeof data !== "object" || data === null || Array.isArray(data)) {
        return { value: defaultValue, isIntact: false };
      }
      const result = v.safeParse(schema, data);
      if (result.success) return { value: result.output, isIntact: true };
      const invalidKeys = result.issues.map((issue) => issue.path?.[0].key);
      const validEntries = Object.entries(data).filter(([key]) => !invalidKeys.includes(key));
      return { value: v.parse(schema, Object.fromEntries(validEntries)), isIntact: false };
    },
  };
}

/** A list that starts empty. An invalid item is dropped and the others are kept. */
export function defineListRecord<Item>(
  name: string,
  itemSchema: v.GenericSchema<unknown, Item>,
): RecordDefinition<readonly Item[]> {
  return {
    key: getStorageKey(name),
    defaultValue: [],
    schema: v.array(itemSchema),
    parseData(data) {
      if (!Array.isArray(data)) return { value: [], isIntact: false };
      const items = data.map((item) => v.safeParse(itemSchema, item)).filter((result) => result.success);
      return { value: items.map((result) => result.output), isIntact: items.length === data.length };
    },
  };
}

export function encodeRecord(value: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data: value }).padEnd(MIN_ENCODED_LENGTH);
}

/** Reads a record of any schema version: known keys carry over and unknown keys are dropped. */
export function decodeRecord<T>(definition: RecordDefinition<T>, text: string): DecodedRecord<T> {
  const envelope = v.safeParse(v.pipe(v.string(), v.parseJson(), envelopeSchema), text);
  if (!envelope.success) return { value: definition.defaultValue, isIntact: false };
  const decoded = definition.parseData(envelope.output.data);
  return envelope.output.schemaVersion > SCHEMA_VERSION ? { ...decoded, isFromNewerVersion: true } : decoded;
}
