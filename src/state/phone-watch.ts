import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../device/device';
import { UNKNOWN_STATUS, type PhoneStatus, type Power } from '../rules/phone-status';
import type { ActivityStore } from './activity-store';
import { bestEffort } from '../device/best-effort';

// Flight mode and the ringer can change in the quick settings, without the app being left.
const POLL_MS = 2000;

export interface PhoneFacts {
  status: PhoneStatus;
  power: Power;
}

/** Keeps what the app knows of the phone fresh while the app is in front. */
export class PhoneWatch {
  readonly state = createStore<PhoneFacts>(() => ({
    status: UNKNOWN_STATUS,
    power: { pluggedIn: null, level: null },
  }));
  private pollTimer: ReturnType<typeof setInterval> | undefined;
  private plugEventCount = 0;

  constructor(
    private readonly device: Device,
    private readonly activity: ActivityStore,
  ) {
    bestEffort(() => device.battery.onPluggedChange((pluggedIn) => this.onPlugEvent(pluggedIn)));
  }

  start(): void {
    this.stop();
    this.poll();
    this.pollTimer = setInterval(() => this.poll(), POLL_MS);
  }

  stop(): void {
    clearInterval(this.pollTimer);
  }

  readStatus(): PhoneStatus {
    const status = bestEffort(() => this.device.phoneState.read()) ?? UNKNOWN_STATUS;
    if (!shallow(status, this.state.getState().status)) this.state.setState({ status });
    return status;
  }

  private poll(): void {
    this.readStatus();
    // A battery that cannot be read keeps its last known state.
    this.readPower().catch(() => {});
  }

  private async readPower(): Promise<void> {
    const eventsBefore = this.plugEventCount;
    const power = await this.device.battery.read();
    const isOutdated = this.plugEventCount !== eventsBefore;
    if (!isOutdated) this.setPower(power);
  }

  private onPlugEvent(pluggedIn: boolean): void {
    this.plugEventCount += 1;
    this.setPower({ ...this.state.getState().power, pluggedIn });
  }

  private setPower(power: Power): void {
    this.state.setState({ power });
    if (power.pluggedIn !== null) this.activity.recordPower(power.pluggedIn);
  }
}
