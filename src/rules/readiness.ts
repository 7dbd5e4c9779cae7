import type { PhoneStatus } from './phone-status';
import type { Setup } from './setup';
import { sosContactOf } from './slots';

export type Problem =
  | 'no_contacts'
  | 'no_sos'
  | 'call_permission'
  | 'no_sim'
  | 'flight_mode'
  | 'sound_off'
  | 'no_voice';

export type WorkingPart = 'sim' | 'voice' | 'sos';

export interface Readiness {
  problems: Problem[];
  working: WorkingPart[];
}

/** What the phone cannot tell (null) is in neither list. */
export function readinessOf(
  setup: Setup,
  status: PhoneStatus,
  hasVoice: boolean | null,
): Readiness {
  const hasSosContact = sosContactOf(setup) !== undefined;

  const problems: Problem[] = [];
  if (setup.contacts.length === 0) problems.push('no_contacts');
  if (!hasSosContact) problems.push('no_sos');
  if (status.callPermission === false) problems.push('call_permission');
  if (status.line === 'no_sim' || status.line === 'no_telephony') problems.push('no_sim');
  if (status.flightMode) problems.push('flight_mode');
  if (status.ringerOff) problems.push('sound_off');
  if (hasVoice === false) problems.push('no_voice');

  const canDialByItself = status.line === 'ready' && status.callPermission && !status.flightMode;
  const working: WorkingPart[] = [];
  if (status.line === 'ready') working.push('sim');
  if (hasVoice) working.push('voice');
  if (hasSosContact && canDialByItself) working.push('sos');

  return { problems, working };
}
