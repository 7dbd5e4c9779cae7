import {
  control,
  expectNoControl,
  expectNoText,
  expectText,
  happen,
  leaveAndReturn,
  openApp,
  openSettings,
  press,
  pressSystemBack,
  screen,
  waitSeconds,
} from '../support/app';
import { crowd, leoOnPageTwo, mum } from '../support/people';
import { storedSetup } from '../support/phone';

const twoPages = { contacts: [mum, leoOnPageTwo], sosContact: mum };

async function strokeAcrossTiles(distance) {
  const { props } = screen.UNSAFE_root.find((node) => node.props.onMoveShouldSetResponderCapture);
  const fingerAt = (pageX) => ({ nativeEvent: { pageX, pageY: 300 } });
  props.onStartShouldSetResponderCapture(fingerAt(200));
  if (props.onMoveShouldSetResponderCapture(fingerAt(200 + distance))) {
    await happen(() => props.onResponderRelease(fingerAt(200 + distance)));
  }
}

describe('pages', () => {
  test('one page has no arrows', async () => {
    await openApp({ contacts: crowd(10) });

    expectNoControl('More');
  });

  test('More and Back turn the page', async () => {
    await openApp(twoPages);

    await press('More');
    expectText('Leo');
    expectText('2 of 2');

    await press('Back');
    expectText('Mum');
  });

  test('a swipe turns the page', async () => {
    await openApp(twoPages);

    await strokeAcrossTiles(-120);

    expectText('Leo');
  });

  test('a drifting finger does not turn the page', async () => {
    await openApp(twoPages);

    await strokeAcrossTiles(-50);

    expectText('Mum');
  });

  test('in Arabic the swipe goes the other way', async () => {
    await openApp({ ...twoPages, language: 'ar' });

    await strokeAcrossTiles(120);

    expect(control('Leo')).toBeVisible();
  });

  test('an idle phone goes back to the first page', async () => {
    await openApp(twoPages);
    await press('More');

    await waitSeconds(120);

    expectText('Mum');
  });

  test('the caretaker can add pages up to five', async () => {
    const phone = await openSettings({ pageCount: 4 });

    await press('More');

    expect(storedSetup(phone).settings.pageCount).toBe(5);
    expect(control('More')).toBeDisabled();
  });

  test('the caretaker can remove empty pages down to one', async () => {
    const phone = await openSettings({ contacts: [mum], pageCount: 2 });

    await press('Fewer');

    expect(storedSetup(phone).settings.pageCount).toBe(1);
    expect(control('Fewer')).toBeDisabled();
  });
});

describe('the header', () => {
  test('shows the day and the time, and keeps time', async () => {
    await openApp({ contacts: [mum] });

    await waitSeconds(60);

    expectText('Tuesday');
    expectText('10:43 in the morning');
  });

  test.each([
    ['Flight mode is on', (phone) => (phone.phoneState.flightMode = true)],
    ['Battery low', (phone) => (phone.battery.level = 0.1)],
    ['Sound is off', (phone) => (phone.phoneState.ringerOff = true)],
  ])('shows "%s" in place of the clock', async (notice, cause) => {
    const phone = await openApp({ contacts: [mum] });

    cause(phone);
    await waitSeconds(2);

    expectText(notice);
    expectNoText('Tuesday');
  });

  test('keeps the way back to a call when the gear is tapped', async () => {
    const phone = await openApp({ contacts: [mum] });
    phone.phoneState.inCall = true;
    await leaveAndReturn(phone);

    await press('Setup');

    expect(control('Back to call')).toBeVisible();
  });

  test('leads back to a call in progress', async () => {
    const phone = await openApp({ contacts: [mum] });
    phone.phoneState.inCall = true;
    await leaveAndReturn(phone);

    await press('Back to call');

    expect(phone.dialer.returnsToCall).toBe(1);
  });
});

test.each([
  ['a clock tick', () => {}],
  ['a notice', (phone) => (phone.phoneState.ringerOff = true)],
  ['a logged event', (phone) => phone.battery.report(true)],
])('no tile is drawn again for %s', async (_, cause) => {
  const phone = await openApp(twoPages);
  const drawnBefore = control('Mum').props;

  await happen(() => cause(phone));
  await waitSeconds(60);

  expect(control('Mum').props === drawnBefore).toBe(true);
});

test('Back does nothing on Home', async () => {
  const phone = await openApp(twoPages);
  await press('More');

  await pressSystemBack(phone);

  expectText('Leo');
});
