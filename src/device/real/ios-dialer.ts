import type { Dialer, DialResult } from '../dialer';
import { isWorldwideEmergencyNumber } from './emergency-numbers';
import { type LinkOpener, telLink } from './tel-link';

/** iOS refuses a link at once. A longer silence means that its prompt is waiting for the caller. */
const REFUSAL_LIMIT_MS = 1000;

/** iOS never tells whether its prompt was accepted, and lets no app choose the speaker. */
export class IosDialer implements Dialer {
  constructor(private readonly links: LinkOpener) {}

  isEmergencyNumber(number: string): boolean {
    return isWorldwideEmergencyNumber(number);
  }

  needsAnotherPress(number: string): boolean {
    return !this.isEmergencyNumber(number);
  }

  dial(number: string): Promise<DialResult> {
    const promptIsShowing = new Promise<DialResult>((resolve) => {
      setTimeout(() => resolve('dialer_opened'), REFUSAL_LIMIT_MS);
    });
    return Promise.race([this.offerCall(number), promptIsShowing]);
  }

  returnToCall(): void {
    // iOS has its own way back, in the status bar, and gives apps none.
  }

  private async offerCall(number: string): Promise<DialResult> {
    try {
      await this.links.openURL(telLink(number));
      return this.needsAnotherPress(number) ? 'dialer_opened' : 'dialed';
    } catch {
      // Cancel on the prompt fails with the same error as a device that cannot call.
      const wasCancelled = await this.canCall(number);
      return wasCancelled ? 'dialer_opened' : 'refused';
    }
  }

  private async canCall(number: string): Promise<boolean> {
    // Apple says that iOS will not dial these, but `canOpenURL` looks at the scheme alone.
    if (/[*#]/.test(number)) {
      return false;
    }
    return this.links.canOpenURL(telLink(number)).catch(() => false);
  }
}
