import { IosDialer } from '../../src/device/real/ios-dialer';

const mum = '+12025550123';
const unableToOpen = new Error('Unable to open URL');

function setUp() {
  const links = {
    openURL: jest.fn().mockResolvedValue(true),
    canOpenURL: jest.fn().mockResolvedValue(true),
  };
  return { links, dialer: new IosDialer(links) };
}

beforeEach(() => jest.useFakeTimers());

test('an iPhone offers the call, and never claims to have placed it', async () => {
  const { dialer, links } = setUp();

  expect(await dialer.dial(mum)).toBe('dialer_opened');

  expect(links.openURL.mock.calls).toEqual([['tel:+12025550123']]);
});

test('a cancelled prompt does not read as a phone that cannot call', async () => {
  const { dialer, links } = setUp();
  links.openURL.mockRejectedValue(unableToOpen);

  expect(await dialer.dial(mum)).toBe('dialer_opened');
});

test('a prompt that nobody answers does not hold the app up', async () => {
  const { dialer, links } = setUp();
  links.openURL.mockReturnValue(new Promise(() => {}));

  const result = dialer.dial(mum);
  jest.advanceTimersByTime(1000);

  expect(await result).toBe('dialer_opened');
});

test('a device with no phone app refuses', async () => {
  const { dialer, links } = setUp();
  links.openURL.mockRejectedValue(unableToOpen);
  links.canOpenURL.mockResolvedValue(false);

  expect(await dialer.dial(mum)).toBe('refused');
});

test('a number with # that iOS will not dial is refused', async () => {
  const { dialer, links } = setUp();
  links.openURL.mockRejectedValue(unableToOpen);

  expect(await dialer.dial('#7119')).toBe('refused');
});

test('only an emergency number goes without another press', () => {
  const { dialer } = setUp();

  expect(dialer.needsAnotherPress(mum)).toBe(true);
  expect(dialer.needsAnotherPress('112')).toBe(false);
});

test('an emergency number counts as dialed, because iOS does not ask', async () => {
  expect(await setUp().dialer.dial('112')).toBe('dialed');
});
