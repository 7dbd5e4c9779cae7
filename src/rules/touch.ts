/** A new screen ignores taps for this long, because a shaky hand taps twice. */
export const SECOND_TAP_MS = 600;

/** Any shorter press is a tap, because older people press slowly. */
export const HOLD_MS = 2000;

/** A finger may wander this far, in dp, and still be pressing rather than swiping. */
export const DRIFT_ALLOWED = 64;
