import type { Battery } from '../../src/device/battery';
import type { Power } from '../../src/rules/phone-status';

export class FakeBattery implements Battery {
  pluggedIn = false;
  level = 0.8;
  private listener?: (pluggedIn: boolean) => void;

  async read(): Promise<Power> {
    return { pluggedIn: this.pluggedIn, level: this.level };
  }

  onPluggedChange(listener: (pluggedIn: boolean) => void): void {
    this.listener = listener;
  }

  report(pluggedIn: boolean): void {
    this.pluggedIn = pluggedIn;
    this.listener?.(pluggedIn);
  }
}
