import type { Dialer } from '../device/dialer';
import { hasLineFor, outcomeToLog, resultOfDialing, type CallResult } from '../rules/call-result';
import type { Contact } from '../rules/setup';
import { numberToDial } from '../rules/stored-number';
import type { ActivityStore } from './activity-store';
import { bestEffort } from '../device/best-effort';
import type { PhoneWatch } from './phone-watch';
import type { SetupStore } from './setup-store';

/** How long the dialer may stay silent before the caller is shown the number instead. */
export const DIALER_PATIENCE_MS = 10_000;

/** The only way to the dialer. It logs what really happened, and never throws. */
export class Calls {
  constructor(
    private readonly dialer: Dialer,
    private readonly setupStore: SetupStore,
    private readonly activity: ActivityStore,
    private readonly phoneWatch: PhoneWatch,
  ) {}

  isInCall(): boolean {
    return this.phoneWatch.readStatus().inCall ?? false;
  }

  hasLineFor(contact: Contact): boolean {
    return hasLineFor(contact.phoneE164, this.phoneWatch.readStatus());
  }

  isEmergencyNumber(contact: Contact): boolean {
    return bestEffort(() => this.dialer.isEmergencyNumber(contact.phoneE164)) ?? false;
  }

  needsAnotherPress(contact: Contact): boolean {
    return bestEffort(() => this.dialer.needsAnotherPress(this.numberOf(contact))) ?? false;
  }

  async placeCall(contact: Contact): Promise<CallResult> {
    const result = await this.dial(contact, { speaker: false });
    const outcome = outcomeToLog(result);
    if (outcome) this.activity.record('call', contact, outcome);
    return result;
  }

  async placeSosCall(contact: Contact): Promise<CallResult> {
    const result = await this.dial(contact, { speaker: true });
    const outcome = outcomeToLog(result);
    this.activity.record(outcome ? 'sos_call' : 'sos_failed', contact, outcome);
    return result;
  }

  returnToCall(): void {
    bestEffort(() => this.dialer.returnToCall());
  }

  private async dial(contact: Contact, options: { speaker: boolean }): Promise<CallResult> {
    try {
      const answer = await this.dialer.dial(this.numberOf(contact), options);
      if (answer !== 'dialed') return answer;
      return resultOfDialing(contact.phoneE164, this.phoneWatch.readStatus());
    } catch {
      return 'refused';
    }
  }

  private numberOf({ phoneE164 }: Contact): string {
    const { setup } = this.setupStore;
    return setup ? numberToDial(phoneE164, setup.settings.defaultRegion) : phoneE164;
  }
}
