import type { Power } from '../rules/phone-status';

export interface Battery {
  read(): Promise<Power>;
  /** The same value may be reported many times. */
  onPluggedChange(listener: (pluggedIn: boolean) => void): void;
}
