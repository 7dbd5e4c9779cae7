import type { PhoneState } from '../../src/device/phone-state';
import type { PhoneStatus } from '../../src/rules/phone-status';
import type { FakePermissions } from './fake-permissions';

export class FakePhoneState implements PhoneState {
  line: PhoneStatus['line'] = 'ready';
  flightMode = false;
  ringerOff = false;
  inCall = false;

  constructor(private readonly permissions: FakePermissions) {}

  read(): PhoneStatus {
    const { line, flightMode, ringerOff, inCall } = this;
    return {
      line,
      flightMode,
      ringerOff,
      inCall,
      callPermission: this.permissions.granted.has('call'),
    };
  }
}
