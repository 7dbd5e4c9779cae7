import { latestByDay } from '../../src/rules/activity';
import { logOf } from '../support/phone';

const call = {
  type: 'call',
  at: '2027-01-05T09:15:00.000Z',
  contactName: 'Grandpa',
  outcome: 'dialed',
};
const busyLog = logOf([call, ...Array(500).fill({ type: 'settings_change' })]);

test('the log keeps the most recent 500 events', () => {
  expect(busyLog.events).toHaveLength(500);
  expect(busyLog.events.at(-1).id).toBe('event 1');
});

test('the "last" times outlive trimming', () => {
  expect(busyLog.summary).toMatchObject({ lastCallAt: call.at, lastCallName: 'Grandpa' });
});

test('the latest 50 events are shown, newest first', () => {
  const shown = latestByDay(busyLog).flat();

  expect(shown).toHaveLength(50);
  expect(shown[0].id).toBe('event 500');
});
