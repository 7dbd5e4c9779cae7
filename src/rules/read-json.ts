import type { Schema, ValidationOptions } from 'joi';

const STRICT: ValidationOptions = { convert: false, presence: 'required', stripUnknown: true };

/** Undefined unless the text is JSON of the schema's shape. Unknown keys are dropped. */
export function readJson<Value>(text: string, schema: Schema<Value>): Value | undefined {
  const { error, value } = schema.validate(parseJson(text), STRICT);
  return error ? undefined : value;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
