import type { AndroidPhone } from '../../../modules/simple-phone';
import type { PhoneStatus } from '../../rules/phone-status';
import type { PhoneState } from '../phone-state';
import { attempt } from './attempt';

const SIM_STATE_ABSENT = 1;
const SIM_STATE_READY = 5;
const RINGER_MODE_NORMAL = 2;

export class AndroidPhoneState implements PhoneState {
  constructor(private readonly phone: AndroidPhone) {}

  read(): PhoneStatus {
    return {
      line: attempt(() => this.readLine()),
      callPermission: attempt(() => this.phone.hasCallPermission()),
      flightMode: attempt(() => this.phone.isFlightModeOn()),
      ringerOff: attempt(() => this.phone.ringerMode() !== RINGER_MODE_NORMAL),
      inCall: attempt(() => this.phone.isInCall()),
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

export const iosPhoneState: PhoneState = {
  read: () => ({
    line: null,
    callPermission: null,
    flightMode: null,
    ringerOff: null,
    inCall: null,
  }),
};
