import { useState } from 'react';

interface Attempts {
  attempt: (deviceCall: () => Promise<void>) => Promise<void>;
  hasFailed: boolean;
}

/** Runs a device call for a button, and remembers whether the last one failed. */
export function useAttempt(): Attempts {
  const [hasFailed, setHasFailed] = useState(false);

  async function attempt(deviceCall: () => Promise<void>): Promise<void> {
    setHasFailed(false);
    try {
      await deviceCall();
    } catch {
      setHasFailed(true);
    }
  }

  return { attempt, hasFailed };
}
