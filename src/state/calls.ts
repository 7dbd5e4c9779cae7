import type { Dialer, DialResult } from '../device/dialer';
import { canTryCall } from '../rules/phone-status';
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

  canTry(contact: Contact): boolean {
    return canTryCall(contact.phoneE164, this.phoneWatch.readStatus());
  }

  isEmergencyNumber(contact: Contact): boolean {
    return bestEffort(() => this.dialer.isEmergencyNumber(contact.phoneE164)) ?? false;
  }

  needsAnotherPress(contact: Contact): boolean {
    return bestEffort(() => this.dialer.needsAnotherPress(this.numberOf(contact))) ?? false;
  }

  async placeCall(contact: Contact): Promise<DialResult> {
    const result = await this.dial(contact, { speaker: false });
    if (result !== 'refused') this.activity.record('call', contact, result);
    return result;
  }

  async placeSosCall(contact: Contact): Promise<DialResult> {
    const result = await this.dial(contact, { speaker: true });
    if (result === 'refused') this.activity.record('sos_failed', contact);
    else this.activity.record('sos_call', contact, result);
    return result;
  }

  returnToCall(): void {
    bestEffort(() => this.dialer.returnToCall());
  }

  private async dial(contact: Contact, options: { speaker: boolean }): Promise<DialResult> {
    try {
      return await this.dialer.dial(this.numberOf(contact), options);
    } catch {
      return 'refused';
    }
  }

  private numberOf({ phoneE164 }: Contact): string {
    const { setup } = this.setupStore;
    return setup ? numberToDial(phoneE164, setup.settings.defaultRegion) : phoneE164;
  }
}
