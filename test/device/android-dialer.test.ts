import type { AndroidPhone } from '../../modules/simple-phone';
import { AndroidDialer } from '../../src/device/real/android-dialer';
import { fail, fakeAndroidPhone, sim1, sim2 } from './fake-android-phone';

const mum = '+12025550123';
const ordinary = { speaker: false };
const sos = { speaker: true };
const asksWhichSim = { phoneAccounts: () => [sim1, sim2], hasDefaultPhoneAccount: () => false };

function setUp(differences: Partial<AndroidPhone> = {}) {
  const phone = fakeAndroidPhone(differences);
  const links = { openURL: jest.fn(), canOpenURL: jest.fn() };
  return { phone, links, dialer: new AndroidDialer(phone, links) };
}

beforeEach(() => jest.useFakeTimers());

describe('placing a call', () => {
  test('a call is placed once, without the system dialer', async () => {
    const { dialer, phone, links } = setUp();

    expect(await dialer.dial(mum, ordinary)).toBe('dialed');
    await jest.runAllTimersAsync();

    expect(jest.mocked(phone.placeCall).mock.calls).toEqual([[mum, false, null]]);
    expect(links.openURL).not.toHaveBeenCalled();
  });

  test('the call is placed before dial returns, so it cannot start late', () => {
    const { dialer, phone } = setUp();

    dialer.dial(mum, sos);

    expect(phone.placeCall).toHaveBeenCalledWith(mum, true, null);
  });

  test.each([
    'addListener',
    'hasCallPermission',
    'isEmergencyNumber',
    'phoneAccounts',
    'hasDefaultPhoneAccount',
  ])('SOS is placed even when %s throws', async (query) => {
    const { dialer } = setUp({ ...asksWhichSim, [query]: fail });

    expect(await dialer.dial(mum, sos)).toBe('dialed');
  });

  test('SOS is placed even when the phone reports no SIM', async () => {
    const { dialer } = setUp({ phoneAccounts: () => [], hasDefaultPhoneAccount: () => false });

    expect(await dialer.dial(mum, sos)).toBe('dialed');
  });
});

describe('the system dialer', () => {
  test('opens when the permission is missing', async () => {
    const { dialer, phone, links } = setUp({ hasCallPermission: () => false });

    expect(await dialer.dial(mum, ordinary)).toBe('dialer_opened');

    expect(links.openURL).toHaveBeenCalledWith('tel:+12025550123');
    expect(phone.placeCall).not.toHaveBeenCalled();
  });

  test('opens for an emergency number', async () => {
    const { dialer, phone } = setUp();

    expect(await dialer.dial('999', sos)).toBe('dialer_opened');

    expect(phone.placeCall).not.toHaveBeenCalled();
  });

  test.each(['112', '911'])('is expected for %s even when the phone cannot tell', (number) => {
    const { dialer } = setUp({ isEmergencyNumber: fail });

    expect(dialer.needsAnotherPress(number)).toBe(true);
  });

  test('opens when placing the call throws', async () => {
    const { dialer } = setUp({ placeCall: fail });

    expect(await dialer.dial(mum, sos)).toBe('dialer_opened');
  });

  test('failing as well means that the call is refused', async () => {
    const { dialer, links } = setUp({ placeCall: fail });
    links.openURL.mockRejectedValue(new Error('No activity found'));

    expect(await dialer.dial(mum, sos)).toBe('refused');
  });

  test.each([
    ['#7119', 'tel:%237119'],
    ['*86', 'tel:%2A86'],
    ['+12025550123,,42;7', 'tel:+12025550123,,42;7'],
  ])('gets the whole of %s', async (number, link) => {
    const { dialer, links } = setUp({ hasCallPermission: () => false });

    await dialer.dial(number, ordinary);

    expect(links.openURL).toHaveBeenCalledWith(link);
  });
});

describe('two SIMs', () => {
  test('SOS takes the first when the phone would ask', async () => {
    const { dialer, phone } = setUp(asksWhichSim);

    await dialer.dial(mum, sos);

    expect(phone.placeCall).toHaveBeenCalledWith(mum, true, sim1.id);
  });

  test('SOS takes a SIM rather than an internet calling account', async () => {
    const internet = { id: 'sip', packageName: 'org.example.sip' };
    const { dialer, phone } = setUp({ ...asksWhichSim, phoneAccounts: () => [internet, sim2] });

    await dialer.dial(mum, sos);

    expect(phone.placeCall).toHaveBeenCalledWith(mum, true, sim2.id);
  });

  test("SOS keeps to the phone's default", async () => {
    const { dialer, phone } = setUp({ phoneAccounts: () => [sim1, sim2] });

    await dialer.dial(mum, sos);

    expect(phone.placeCall).toHaveBeenCalledWith(mum, true, null);
  });

  test('an ordinary call lets the phone ask', async () => {
    const { dialer, phone } = setUp(asksWhichSim);

    await dialer.dial(mum, ordinary);

    expect(phone.placeCall).toHaveBeenCalledWith(mum, false, null);
  });
});

describe('the speaker', () => {
  test('comes on when the SOS call is active, with no timer running', async () => {
    const { dialer, phone } = setUp();
    await dialer.dial(mum, sos);

    phone.reportCallStates('OFFHOOK');

    expect(phone.setSpeakerOn).toHaveBeenCalledWith(true);
  });

  test('comes on for an SOS call from the system dialer', async () => {
    const { dialer, phone } = setUp();
    await dialer.dial('911', sos);

    jest.advanceTimersByTime(30_000);
    phone.reportCallStates('OFFHOOK');

    expect(phone.setSpeakerOn).toHaveBeenCalledWith(true);
  });

  test('comes on when the phone first repeats that it is idle', async () => {
    const { dialer, phone } = setUp();
    await dialer.dial(mum, sos);

    phone.reportCallStates('IDLE', 'OFFHOOK');

    expect(phone.setSpeakerOn).toHaveBeenLastCalledWith(true);
  });

  test('goes off with the SOS call, and stays off for the next one', async () => {
    const { dialer, phone } = setUp();
    await dialer.dial(mum, sos);

    phone.reportCallStates('OFFHOOK', 'IDLE', 'OFFHOOK');

    expect(jest.mocked(phone.setSpeakerOn).mock.calls).toEqual([[true], [false]]);
  });

  test('stays off for a call long after an SOS that never started', async () => {
    const { dialer, phone } = setUp();
    await dialer.dial(mum, sos);

    jest.advanceTimersByTime(61_000);
    phone.reportCallStates('OFFHOOK');

    expect(phone.setSpeakerOn).not.toHaveBeenCalled();
  });

  test('stays off for an ordinary call', async () => {
    const { dialer, phone } = setUp();
    await dialer.dial(mum, ordinary);

    phone.reportCallStates('OFFHOOK');

    expect(phone.setSpeakerOn).not.toHaveBeenCalled();
  });

  test('being refused raises no error', async () => {
    const { dialer, phone } = setUp({ setSpeakerOn: fail });
    await dialer.dial(mum, sos);

    expect(() => phone.reportCallStates('OFFHOOK', 'IDLE')).not.toThrow();
  });
});
