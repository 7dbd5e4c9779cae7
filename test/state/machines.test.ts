import { App } from '../../src/state/app';
import { mum } from '../support/people';
import { PASSWORD, phoneWith } from '../support/phone';

// These rules hold in the machines themselves, whatever a screen lets through.

beforeEach(() => jest.useFakeTimers());

function tryPasswords(app, ...passwords) {
  for (const password of passwords) app.lock.send({ type: 'TRY', password });
}

test('the right password does not unlock during the block', () => {
  const app = new App(phoneWith());

  tryPasswords(app, '1', '2', '3', '4', '5', PASSWORD);

  expect(app.isUnlocked()).toBe(false);
});

test('the right password forgives the wrong tries before it', () => {
  const app = new App(phoneWith());
  tryPasswords(app, '1', '2', '3', '4', PASSWORD);
  app.lock.send({ type: 'LOCK' });

  tryPasswords(app, '5', PASSWORD);

  expect(app.isUnlocked()).toBe(true);
});

test('a second SOS press does not restart the countdown', async () => {
  const phone = phoneWith({ contacts: [mum], sosContact: mum });
  const app = new App(phone);
  app.startSos(mum);
  await jest.advanceTimersByTimeAsync(3000);

  app.startSos(mum);
  await jest.advanceTimersByTimeAsync(2000);

  expect(phone.dialer.calls).toHaveLength(1);
});

test('SOS writes nothing before it dials', async () => {
  const phone = phoneWith({ contacts: [mum], sosContact: mum });
  const app = new App(phone);
  const write = jest.spyOn(phone.storage, 'write');
  const dial = jest.spyOn(phone.dialer, 'dial');

  app.startSos(mum);
  await jest.advanceTimersByTimeAsync(5000);

  expect(dial.mock.invocationCallOrder[0]).toBeLessThan(write.mock.invocationCallOrder[0]);
});

test('a slow battery reading does not undo a newer event', async () => {
  const phone = phoneWith();
  const app = new App(phone);
  app.finishStarting();

  phone.battery.report(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(app.phoneWatch.state.getState().power.pluggedIn).toBe(true);
});
