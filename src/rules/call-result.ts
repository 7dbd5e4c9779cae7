import type { CallOutcome } from './activity';
import type { PhoneStatus } from './phone-status';

export const CALL_RESULTS = [
  'dialed',
  'dialer_opened',
  'refused',
  'no_line',
  'flight_mode',
] as const;
export type CallResult = (typeof CALL_RESULTS)[number];

/** An emergency number can work with no SIM, so a short number is always worth trying. */
export function hasLineFor(storedNumber: string, { line }: PhoneStatus): boolean {
  const isFullNumber = storedNumber.startsWith('+');
  if (line === 'no_sim') return !isFullNumber;
  return line !== 'no_telephony';
}

/** Android accepts a call that it cannot make, so its "dialed" is checked against the phone's state. */
export function resultOfDialing(storedNumber: string, status: PhoneStatus): CallResult {
  if (!hasLineFor(storedNumber, status)) return 'no_line';
  return status.flightMode ? 'flight_mode' : 'dialed';
}

/** Null when there was no call. */
export function outcomeToLog(result: CallResult): CallOutcome | null {
  switch (result) {
    case 'dialed':
    case 'dialer_opened':
      return result;
    case 'flight_mode':
      // Wi-Fi may have carried it. All that is known is that the system's dialer got the number.
      return 'dialer_opened';
    case 'refused':
    case 'no_line':
      return null;
  }
}
