import { addBatteryStateListener, BatteryState, getPowerStateAsync } from 'expo-battery';

import type { Battery } from '../battery';

export const battery: Battery = {
  async read() {
    const { batteryState, batteryLevel } = await getPowerStateAsync();
    return {
      pluggedIn: isPluggedIn(batteryState),
      level: batteryLevel < 0 ? null : batteryLevel,
    };
  },

  onPluggedChange(listener) {
    addBatteryStateListener(({ batteryState }) => {
      const pluggedIn = isPluggedIn(batteryState);
      if (pluggedIn !== null) {
        listener(pluggedIn);
      }
    });
  },
};

function isPluggedIn(state: BatteryState): boolean | null {
  switch (state) {
    case BatteryState.CHARGING:
    case BatteryState.FULL:
    case BatteryState.NOT_CHARGING:
      return true;
    case BatteryState.UNPLUGGED:
      return false;
    case BatteryState.UNKNOWN:
      return null;
  }
}
