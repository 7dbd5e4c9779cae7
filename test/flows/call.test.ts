import {
  control,
  expectHome,
  expectText,
  happen,
  openApp,
  press,
  pressAtOnce,
  pressSystemBack,
  waitSeconds,
} from '../support/app';
import { ambulance, contact, grandpa } from '../support/people';
import { loggedTypes, neverAnswers, throws } from '../support/phone';

const HINT = 'Press the call button on the next screen.';

async function openCallConfirm(settings = {}) {
  const phone = await openApp({ contacts: [grandpa], ...settings });
  await press('Grandpa');
  return phone;
}

describe('Call Confirm', () => {
  test('shows the name and the formatted number', async () => {
    await openCallConfirm();

    expectText('Grandpa');
    expectText('(202) 555-0123');
  });

  test('says who it is', async () => {
    const phone = await openCallConfirm();

    expect(phone.voice.spoken).toEqual(['Call Grandpa?']);
  });

  test('is not skipped for the SOS contact', async () => {
    const phone = await openCallConfirm({ sosContact: grandpa });

    await waitSeconds(10);

    expect(control('Call')).toBeVisible();
    expect(phone.dialer.calls).toEqual([]);
  });

  test('ignores Call for its first 600 ms', async () => {
    const phone = await openCallConfirm();

    await waitSeconds(0.59);
    await pressAtOnce('Call');
    await waitSeconds(10);

    expect(phone.dialer.calls).toEqual([]);
  });

  test('returns to Home after two idle minutes', async () => {
    await openCallConfirm();

    await waitSeconds(120);

    expectHome();
  });
});

describe('Call', () => {
  test('shows the words and does not dial while they are spoken', async () => {
    const phone = await openCallConfirm();

    await press('Call');
    await waitSeconds(0.9);

    expectText('Calling Grandpa');
    expect(phone.dialer.calls).toEqual([]);
  });

  test('logs the call and returns to Home', async () => {
    const phone = await openCallConfirm();

    await press('Call');
    await waitSeconds(1);

    expect(loggedTypes(phone)).toEqual(['launch', 'call']);
    expectHome();
  });

  test('pressed repeatedly dials once', async () => {
    const phone = await openCallConfirm();
    await waitSeconds(1);
    const { onClick } = control('Call').props;

    await happen(() => [1, 2, 3].forEach(() => onClick({})));
    await waitSeconds(10);

    expect(phone.dialer.calls).toHaveLength(1);
  });

  test.each([
    ['3 seconds for speech that never ends', 3, { speak: neverAnswers }],
    ['2 seconds when there is no speech engine', 2, { hasEngine: false }],
  ])('shows the words for %s', async (_, seconds, voice) => {
    const phone = await openCallConfirm();
    Object.assign(phone.voice, voice);

    await press('Call');
    await waitSeconds(seconds - 0.1);
    expectText('Calling Grandpa');

    await waitSeconds(0.1);
    expect(phone.dialer.calls).toHaveLength(1);
  });

  test('dials in silence when voice confirmation is off', async () => {
    const phone = await openCallConfirm({ voiceConfirm: false });

    await press('Call');

    expect(phone.dialer.calls).toHaveLength(1);
    expect(phone.voice.spoken).toEqual([]);
  });

  test('during another call leads back to that call', async () => {
    const phone = await openCallConfirm();
    phone.phoneState.inCall = true;

    await press('Call');
    await waitSeconds(10);

    expect(phone.dialer).toMatchObject({ calls: [], returnsToCall: 1 });
  });

  test('dials a toll-free number without the country code', async () => {
    const phone = await openApp({ contacts: [contact('Helpline', '+18005550199', 0)] });

    await press('Helpline');
    await press('Call');
    await waitSeconds(1);

    expect(phone.dialer.calls).toEqual([{ number: '8005550199', speaker: false }]);
  });
});

describe.each([
  ['Cancel', () => pressAtOnce('Cancel')],
  ['Back', pressSystemBack],
  ['leaving the app', (phone) => happen(() => phone.lifecycle.leave())],
])('%s during "Calling Grandpa"', (_, interrupt) => {
  test('means no call', async () => {
    const phone = await openCallConfirm();
    await press('Call');

    await interrupt(phone);
    await waitSeconds(10);

    expect(phone.dialer.calls).toEqual([]);
  });

  test('stops the voice', async () => {
    const phone = await openCallConfirm();
    await press('Call');

    await interrupt(phone);

    expect(phone.voice.isSpeaking).toBe(false);
  });
});

describe('when the call cannot be placed directly', () => {
  test('the hint is shown and said before the system dialer opens', async () => {
    const phone = await openCallConfirm();
    phone.permissions.granted.delete('call');

    await press('Call');
    await waitSeconds(1);
    expectText(HINT);
    expect(phone.voice.spoken).toContain(HINT);
    expect(phone.dialer.calls).toEqual([]);

    await waitSeconds(3);
    expect(phone.dialer.calls).toHaveLength(1);
  });

  test('Cancel during the hint means no call', async () => {
    const phone = await openCallConfirm({ voiceConfirm: false });
    phone.permissions.granted.delete('call');
    await press('Call');

    await press('Cancel');
    await waitSeconds(10);

    expect(phone.dialer.calls).toEqual([]);
  });

  test('the hint is still said if the system dialer opens unexpectedly', async () => {
    const phone = await openCallConfirm({ voiceConfirm: false });
    phone.dialer.result = 'dialer_opened';

    await press('Call');

    expect(phone.voice.spoken).toEqual([HINT]);
  });

  test.each(['no_sim', 'no_telephony'])(
    'a phone with %s says that it cannot call',
    async (line) => {
      const phone = await openCallConfirm();
      phone.phoneState.line = line;

      await press('Call');
      await waitSeconds(10);

      expectText('This phone cannot make calls.');
      expect(phone.dialer.calls).toEqual([]);
    },
  );

  test('a short number is tried without a SIM', async () => {
    const phone = await openApp({ contacts: [ambulance] });
    phone.phoneState.line = 'no_sim';

    await press('Ambulance');
    await press('Call');
    await waitSeconds(10);

    expect(phone.dialer.calls).toEqual([{ number: '911', speaker: false }]);
  });

  test.each([
    ['refuses', async () => 'refused'],
    ['throws', throws],
    ['never answers', neverAnswers],
  ])('the number is shown to dial by hand when the dialer %s', async (_, dial) => {
    const phone = await openCallConfirm();
    phone.dialer.dial = dial;

    await press('Call');
    await waitSeconds(11);

    expectText('The call did not start. Please dial this number.');
    expectText('(202) 555-0123');
  });
});
