import { expectText, openSettings, press } from '../support/app';
import { neverAnswers, throws } from '../support/phone';

describe.each([
  ['the camera, for a photo', ['Add to slot 1', 'Take photo'], /allow Camera/],
  ['the camera, for a code', ['Copy from another phone'], /allow Camera/],
  ['contacts', ['Add to slot 1', 'Import from device contacts'], /allow Contacts/],
  ['the microphone', ['Add to slot 1', 'Speak'], /allow Microphone/],
])('denying %s', (_, buttons, explanation) => {
  test('explains how to allow it, with a button to the system’s settings', async () => {
    const phone = await openSettings();
    phone.permissions.answer = 'denied';

    for (const button of buttons) await press(button);
    expectText(explanation);

    await press('Open phone settings');
    expect(phone.systemSettings.opened).toEqual(['app']);
  });
});

test('a permission request that throws counts as denied', async () => {
  const phone = await openSettings();
  phone.permissions.request = throws;

  await press('Add several people');

  expectText(/allow Contacts/);
});

test('a permission request that never answers leaves a way back', async () => {
  const phone = await openSettings();
  phone.permissions.request = neverAnswers;
  await press('Copy from another phone');

  await press('Back');

  expectText('Lock mode');
});
