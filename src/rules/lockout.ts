import type { Lockout } from './setup';

const MAX_WRONG_TRIES = 5;
const BLOCK_SECONDS = 60;

export const NO_LOCKOUT: Lockout = {
  failedUnlocks: 0,
  unlockBlockedUntil: null,
  unlockBlockedSeconds: 0,
};

export function afterWrongPassword({ failedUnlocks }: Lockout, now: number): Lockout {
  const tries = failedUnlocks + 1;
  if (tries < MAX_WRONG_TRIES) return { ...NO_LOCKOUT, failedUnlocks: tries };
  return blockedFor(BLOCK_SECONDS, now);
}

/**
 * The clock counts the time in which the app was closed, and the app's own count holds when the
 * clock is set back. Whichever leaves less to wait is believed.
 */
export function afterWaiting(lockout: Lockout, secondsCounted: number, now: number): Lockout {
  if (lockout.unlockBlockedUntil === null) {
    return { ...NO_LOCKOUT, failedUnlocks: lockout.failedUnlocks };
  }

  const leftByClock = Math.ceil((Date.parse(lockout.unlockBlockedUntil) - now) / 1000);
  const leftByCount = lockout.unlockBlockedSeconds - secondsCounted;
  const secondsLeft = Math.min(leftByClock, leftByCount);
  if (secondsLeft <= 0) return NO_LOCKOUT;

  const wasClockSetBack = leftByClock > leftByCount;
  const next = blockedFor(secondsLeft, now);
  return wasClockSetBack ? next : { ...next, unlockBlockedUntil: lockout.unlockBlockedUntil };
}

function blockedFor(seconds: number, now: number): Lockout {
  return {
    failedUnlocks: MAX_WRONG_TRIES,
    unlockBlockedUntil: new Date(now + seconds * 1000).toISOString(),
    unlockBlockedSeconds: seconds,
  };
}
