import type { AndroidPhone } from '../../../modules/simple-phone';
import { UNKNOWN_STATUS, type PhoneStatus } from '../../rules/phone-status';
import type { PhoneState } from '../phone-state';
import { bestEffort } from '../best-effort';
import { telLink, type LinkOpener } from './tel-link';

const SIM_STATE_ABSENT = 1;
const SIM_STATE_READY = 5;
const RINGER_MODE_NORMAL = 2;

export class AndroidPhoneState implements PhoneState {
  constructor(private readonly phone: AndroidPhone) {}

  read(): PhoneStatus {
    return {
      line: bestEffort(() => this.readLine()) ?? null,
      callPermission: bestEffort(() => this.phone.hasCallPermission()) ?? null,
      flightMode: bestEffort(() => this.phone.isFlightModeOn()) ?? null,
      ringerOff: bestEffort(() => this.phone.ringerMode() !== RINGER_MODE_NORMAL) ?? null,
      inCall: bestEffort(() => this.phone.isInCall()) ?? null,
    };
  }

  private readLine(): PhoneStatus['line'] {
    if (!this.phone.isVoiceCapable()) {
      return 'no_telephony';
    }
    const slots = this.phone.simStates();
    if (slots.includes(SIM_STATE_READY)) {
      return 'ready';
    }
    const areAllEmpty = slots.length > 0 && slots.every((state) => state === SIM_STATE_ABSENT);
    return areAllEmpty ? 'no_sim' : null;
  }
}

/** All that iOS tells is whether the device can open a `tel:` link, which never changes. */
export class IosPhoneState implements PhoneState {
  private status = UNKNOWN_STATUS;

  constructor(links: LinkOpener) {
    links.canOpenURL(telLink('0')).then((canCall) => {
      if (!canCall) this.status = { ...UNKNOWN_STATUS, line: 'no_telephony' };
    }, console.warn);
  }

  read(): PhoneStatus {
    return this.status;
  }
}
