import type { PhoneStatus } from '../rules/phone-status';

export interface PhoneState {
  /** Cheap enough to call every few seconds. */
  read(): PhoneStatus;
}
