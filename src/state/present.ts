/** For a value that the current state guarantees, such as the contact of a call in progress. */
export function present<Value>(value: Value | null): Value {
  if (value === null) throw new Error('A value that this state guarantees is missing');
  return value;
}
