import { addBatteryStateListener, BatteryState, getPowerStateAsync } from 'expo-battery';

import { battery } from '../../src/device/real/battery';

jest.mock('expo-battery', () => ({
  BatteryState: jest.requireActual('expo-battery').BatteryState,
  addBatteryStateListener: jest.fn(),
  getPowerStateAsync: jest.fn(),
}));

function read(batteryState: BatteryState, batteryLevel: number) {
  const power = { batteryState, batteryLevel, lowPowerMode: false };
  jest.mocked(getPowerStateAsync).mockResolvedValue(power);
  return battery.read();
}

test.each(['CHARGING', 'FULL', 'NOT_CHARGING'] as const)('%s is plugged in', async (state) => {
  expect(await read(BatteryState[state], 0.8)).toEqual({ pluggedIn: true, level: 0.8 });
});

test('a battery that tells nothing is not an empty one', async () => {
  expect(await read(BatteryState.UNKNOWN, -1)).toEqual({ pluggedIn: null, level: null });
});

test('an unknown state is not reported as a change', () => {
  const listener = jest.fn();
  battery.onPluggedChange(listener);
  const [report] = jest.mocked(addBatteryStateListener).mock.calls[0];

  report({ batteryState: BatteryState.UNKNOWN });
  report({ batteryState: BatteryState.UNPLUGGED });

  expect(listener.mock.calls).toEqual([[false]]);
});
