import { control, expectText, openApp, press, type, waitSeconds } from '../support/app';
import { mum } from '../support/people';
import { neverAnswers, throws } from '../support/phone';

async function openEditor() {
  const phone = await openApp({ contacts: [mum], sosContact: mum, lockMode: 'off' });
  await press('Add');
  return phone;
}

test('a spoken name fills the field', async () => {
  await openEditor();

  await press('Speak');
  await waitSeconds(2);

  expect(control('Name')).toHaveDisplayValue('Aunt Rosa');
});

test('a long transcript is trimmed to 30 characters', async () => {
  const phone = await openEditor();
  phone.dictation.transcript = 'Grandma and Grandpa at the farm in Wales';

  await press('Speak');
  await waitSeconds(2);

  expect(control('Name')).toHaveDisplayValue('Grandma and Grandpa at the far');
});

test('dictation shows that it is listening', async () => {
  await openEditor();

  await press('Speak');

  expectText('Listening… Say the name.');
});

test.each(['Stop', 'Back', 'SOS'])('%s closes the microphone', async (button) => {
  const phone = await openEditor();
  await press('Speak');
  expect(phone.dictation.isListening).toBe(true);

  await press(button);

  expect(phone.dictation.isListening).toBe(false);
});

test.each([
  [{ supported: 'unsupported' }, /cannot take dictation without the internet/],
  [{ supported: 'language_missing' }, /no offline dictation in this language/],
  [{ transcript: '' }, /No name was heard/],
  [{ listen: throws }, /Dictation did not work/],
  [{ support: neverAnswers }, /Dictation did not work/],
])('with %p it says why, and keeps the typed name', async (fault, reason) => {
  const phone = await openEditor();
  Object.assign(phone.dictation, fault);
  await type('Name', 'Ro');

  await press('Speak');
  await waitSeconds(20);

  expectText(reason);
  expect(control('Name')).toHaveDisplayValue('Ro');
});

test('the keyboard still works when the microphone is denied', async () => {
  const phone = await openEditor();
  phone.permissions.answer = 'denied';
  await press('Speak');

  await type('Name', 'Rosa');

  expect(control('Name')).toHaveDisplayValue('Rosa');
});
