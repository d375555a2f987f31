import * as v from 'valibot';

/** A field whose absence or bad value costs only itself. */
export function ifReadable<Value>(
  schema: v.GenericSchema<unknown, Value>,
): v.GenericSchema<unknown, Value | undefined> {
  return v.fallback(v.optional(schema), undefined);
}
