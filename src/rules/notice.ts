import type { PhoneStatus, Power } from './phone-status';

const LOW_BATTERY_LEVEL = 0.2;

export type PhoneNotice = 'in_call' | 'flight_mode' | 'battery_low' | 'sound_off';

/** The one thing about the phone that the caller most needs to know. */
export function noticeFor(status: PhoneStatus, { level, pluggedIn }: Power): PhoneNotice | null {
  if (status.inCall) return 'in_call';
  if (status.flightMode) return 'flight_mode';
  if (level !== null && level <= LOW_BATTERY_LEVEL && !pluggedIn) return 'battery_low';
  if (status.ringerOff) return 'sound_off';
  return null;
}
