import { afterWaiting, afterWrongPassword, NO_LOCKOUT } from '../../src/rules/lockout';

const START = Date.UTC(2027, 0, 5);
const blocked = afterWrongPassword({ ...NO_LOCKOUT, failedUnlocks: 4 }, START);

test('the fifth wrong try blocks until a minute later', () => {
  expect(blocked.unlockBlockedUntil).toBe('2027-01-05T00:01:00.000Z');
});

test('time in which the app was closed counts', () => {
  expect(afterWaiting(blocked, 0, START + 45_000).unlockBlockedSeconds).toBe(15);
});

test('setting the clock back adds nothing', () => {
  expect(afterWaiting(blocked, 1, START - 30_000).unlockBlockedSeconds).toBe(59);
});

test('closed time still counts after the clock was set back', () => {
  const yesterday = START - 86_400_000;
  const noticed = afterWaiting(blocked, 1, yesterday);

  expect(afterWaiting(noticed, 0, yesterday + 50_000).unlockBlockedSeconds).toBe(9);
});

test('the end of the block gives five new tries', () => {
  expect(afterWaiting(blocked, 0, START + 60_000)).toEqual(NO_LOCKOUT);
});
