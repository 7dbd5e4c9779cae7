import type { AndroidPhone } from '../../modules/simple-phone';
import { AndroidPhoneState, IosPhoneState } from '../../src/device/real/phone-state';
import { fail, fakeAndroidPhone, SimState } from './fake-android-phone';

function read(differences: Partial<AndroidPhone>) {
  return new AndroidPhoneState(fakeAndroidPhone(differences)).read();
}

function lineWith(...slots: number[]) {
  return read({ simStates: () => slots }).line;
}

test('a SIM in any slot is enough', () => {
  expect(lineWith(SimState.absent, SimState.ready)).toBe('ready');
});

test('there is no SIM when every slot says so', () => {
  expect(lineWith(SimState.absent, SimState.absent)).toBe('no_sim');
});

test('a slot that has not answered yet is not an empty one', () => {
  expect(lineWith(SimState.absent, SimState.unknown)).toBeNull();
});

test('a phone that lists no slots is not said to lack a SIM', () => {
  expect(lineWith()).toBeNull();
});

test('a tablet with a data SIM has no telephony', () => {
  expect(read({ isVoiceCapable: () => false }).line).toBe('no_telephony');
});

test.each([
  ['silent', 0],
  ['vibrate', 1],
])('the ringer is off in %s mode', (_name, mode) => {
  expect(read({ ringerMode: () => mode }).ringerOff).toBe(true);
});

test('a question that the phone refuses does not cost the other answers', () => {
  expect(read({ isInCall: fail })).toEqual({
    line: 'ready',
    callPermission: true,
    flightMode: false,
    ringerOff: false,
    inCall: null,
  });
});

test.each([
  [false, 'no_telephony'],
  [true, null],
])('when iOS answers %s about tel: links, the line is %s', async (canOpen, line) => {
  const state = new IosPhoneState({ canOpenURL: async () => canOpen });

  await new Promise(setImmediate);

  expect(state.read().line).toBe(line);
});
