import { noticeFor } from '../../src/rules/notice';

const allWrong = { inCall: true, flightMode: true, ringerOff: true };
const lowBattery = { level: 0.2, pluggedIn: false };

test.each([
  ['a call comes first', allWrong, lowBattery, 'in_call'],
  ['then flight mode', { ...allWrong, inCall: false }, lowBattery, 'flight_mode'],
  ['then the battery', { ringerOff: true }, lowBattery, 'battery_low'],
  ['a low battery on the charger needs no notice', {}, { level: 0.05, pluggedIn: true }, null],
  ['an unknown battery level needs no notice', {}, { level: null, pluggedIn: null }, null],
])('%s', (_, status, power, notice) => {
  expect(noticeFor(status, power)).toBe(notice);
});
