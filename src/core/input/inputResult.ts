/** The outcome of reading typed text: the value, or a message to show beside the field. */
export type InputResult<Value> = { ok: true; value: Value } | { ok: false; message: string };

/** The outcome of validating a form: the value, or a message for each invalid field. */
export type FormResult<Value, FieldName extends string> =
  { ok: true; value: Value } | { ok: false; errors: Partial<Record<FieldName, string>> };

export function acceptInput<Value>(value: Value): InputResult<Value> {
  return { ok: true, value };
}

export function rejectInput(message: string): InputResult<never> {
  return { ok: false, message };
}

export function getErrorMessage(result: InputResult<unknown>): string | undefined {
  return result.ok ? undefined : result.message;
}
