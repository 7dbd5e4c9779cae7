const DEVICE_DEADLINE_MS = 20_000;

/** For a device call that the app can do without. Gives undefined if it throws. */
export function bestEffort<Value>(call: () => Value): Value | undefined {
  try {
    return call();
  } catch {
    return undefined;
  }
}

/** Turns a device call that never answers into one that fails. Not for calls that wait on a person. */
export function withDeadline<Value>(answer: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('The phone did not answer')),
      DEVICE_DEADLINE_MS,
    );
    answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
