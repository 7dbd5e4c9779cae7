import { StyleSheet } from 'react-native';
import arabic from '../../src/i18n/texts/ar';
import german from '../../src/i18n/texts/de';
import japanese from '../../src/i18n/texts/ja';
import {
  control,
  expectText,
  hold,
  launch,
  leaveAndReturn,
  moveClock,
  openApp,
  openSettings,
  press,
  unlock,
} from '../support/app';
import { grandpa } from '../support/people';
import { phoneWith } from '../support/phone';

function launchIn(tags, options) {
  const phone = phoneWith(options);
  phone.locale.tags = tags;
  return launch(phone);
}

function layoutDirectionOf(element) {
  return StyleSheet.flatten(element.props.style)?.direction ?? layoutDirectionOf(element.parent);
}

test('the language follows the phone', async () => {
  await launchIn(['de-AT']);

  expectText(german.home.empty);
});

test('the language follows a change made while the app was away', async () => {
  const phone = await launchIn(['en-US']);
  phone.locale.tags = ['de-DE'];

  await leaveAndReturn(phone);

  expectText(german.home.empty);
});

test('the caretaker’s choice of language wins, and lasts', async () => {
  const phone = await openSettings();
  await press('Language');
  await press('日本語');

  await launch(phone);

  expectText(japanese.home.empty);
});

test('speech follows the language', async () => {
  const phone = await launchIn(['ja-JP'], { contacts: [grandpa] });

  await press('Grandpa');

  expect(phone.voice.spoken).toEqual([japanese.call.question.replace('{{name}}', 'Grandpa')]);
  expect(phone.voice.lastLanguage).toBe('ja');
});

test('dates follow the language', async () => {
  await openApp({ language: 'de' });

  expectText('Dienstag');
});

test('times follow the phone’s 24-hour setting', async () => {
  const phone = phoneWith();
  phone.locale.is24HourClock = true;
  moveClock(5 * 3600);
  await launch(phone);

  await unlock();
  await press('Activity log');

  expectText('Today, 15:42');
});

describe('in Arabic', () => {
  test('Home runs right to left', async () => {
    await launchIn(['ar-EG'], { contacts: [grandpa] });

    expect(layoutDirectionOf(control('Grandpa'))).toBe('rtl');
  });

  test('the keypad does not mirror', async () => {
    await launchIn(['ar-EG']);

    await hold(arabic.home.setup);

    expect(layoutDirectionOf(control('1'))).toBe('ltr');
  });

  test('a phone number does not mirror', async () => {
    await launchIn(['ar-EG'], { contacts: [grandpa] });

    await press('Grandpa');

    expectText('\u2068(202) 555-0123\u2069');
  });
});
