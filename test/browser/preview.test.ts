import { languages } from '../../src/i18n/languages';
import { writeStoredSetup } from '../../src/rules/stored-setup';
import { crowd, longJapaneseName } from '../support/people';
import { setupWith } from '../support/phone';
import { SCREEN_SIZES } from '../support/screen-sizes';
import { findLayoutFaults } from './layout-faults';
import { enterPassword, hold, press, startPreview } from './preview';

let preview;
let page;

beforeAll(async () => {
  preview = await startPreview();
});
afterEach(() => page.close());
afterAll(() => preview.stop());

test('a caretaker sets the phone up, and the caller calls Grandpa and SOS', async () => {
  page = await preview.open({ viewport: { width: 1000, height: 900 } });
  const complaints = [];
  page.on('pageerror', (error) => complaints.push(error.message));
  page.on(
    'console',
    (line) => ['error', 'warning'].includes(line.type()) && complaints.push(line.text()),
  );

  await press(page, 'Set up this phone');
  await enterPassword(page, '1234', 'Next');
  await enterPassword(page, '1234', 'Save');
  await press(page, 'Allow calls');
  await press(page, 'Add to slot 1');
  await page.getByLabel('Name').fill('Grandpa');
  await page.getByLabel('Phone number').fill('(202) 555-0123');
  await press(page, 'Save');
  await press(page, 'SOS contact');
  await press(page, 'Grandpa', 'radio');
  await page.reload();

  await press(page, 'Grandpa');
  await press(page, 'Call');
  await page.getByText('speaker off').waitFor();
  await press(page, 'SOS');
  await page.getByText('speaker on').waitFor();

  const journal = await page.locator('aside li').allTextContents();
  expect(journal.reverse()).toEqual([
    'Spoke "Call Grandpa?"',
    'Spoke "Calling Grandpa"',
    'Dialed +12025550123, speaker off',
    'Spoke "SOS. Calling Grandpa in five seconds."',
    'Dialed +12025550123, speaker on',
  ]);
  expect(complaints).toEqual([]);
});

const LONG_LATIN_NAME = 'Urgroßmutter Wilhelmine Müller';
const longNames = { ja: longJapaneseName(0), ar: 'جدتي الحبيبة فاطمة الزهراء حسن' };
const LANGUAGES_AT_EVERY_SIZE = ['de', 'ja', 'ar'];

// No one language is the longest on every screen, so each is tried on the smallest phone.
describe.each(Object.keys(languages))('in %s, with the longest name', (language) => {
  const sizes = LANGUAGES_AT_EVERY_SIZE.includes(language) ? SCREEN_SIZES : [SCREEN_SIZES[0]];
  const colorScheme = language === 'ar' ? 'dark' : 'light';
  const name = longNames[language] ?? LONG_LATIN_NAME;
  const texts = languages[language].load();
  const contacts = crowd(20, (slot) => (slot === 0 ? name : `${name.slice(0, 27)} ${slot}`));
  const setup = setupWith({
    contacts,
    language,
    sosContact: contacts[0],
    secondContact: contacts[1],
  });
  const isEllipsisInName = (fault) =>
    fault.startsWith('cut off') && fault.includes(name.slice(0, 27));

  test.each(sizes)('the caller’s screens hold at $width×$height', async (size) => {
    // A phone's status and navigation bars take 48 dp, and the preview keeps 16 of its own.
    page = await preview.open({ colorScheme, viewport: { ...size, height: size.height - 32 } });
    await page.evaluate((text) => localStorage.setItem('setup', text), writeStoredSetup(setup));
    await page.reload();
    const faults = [];

    async function inspect(screenName, visibleText, isAllowed = () => false) {
      await page.locator('#root').getByText(visibleText).last().waitFor();
      await page.evaluate(() => document.fonts.ready);
      const found = await page.evaluate(findLayoutFaults);
      faults.push(
        ...found.filter((fault) => !isAllowed(fault)).map((fault) => `${screenName}: ${fault}`),
      );
    }

    await inspect('Home', texts.home.more, isEllipsisInName);
    await page.getByLabel('Flight mode', { exact: true }).check();
    await page.clock.runFor(2000);
    await inspect('A notice', texts.notices.flight_mode.title, isEllipsisInName);
    await press(page, texts.home.setup);
    await inspect('The hold hint', texts.home.holdHint, isEllipsisInName);

    await page.getByLabel('Permission denied').check();
    await press(page, name);
    await inspect('Call Confirm', texts.call.call);
    await press(page, texts.call.call);
    await inspect('Calling', texts.common.cancel);
    await page.clock.runFor(1000);
    await inspect('The dialer hint', texts.common.sos);
    await page.clock.runFor(4000);

    await hold(page, texts.home.setup);
    await inspect('Unlock', texts.unlock.prompt);
    await press(page, texts.common.sos);
    await inspect('The countdown', texts.sos.started);
    await page.clock.runFor(9000);
    await inspect('After SOS', texts.sos.stillNeedHelp, isEllipsisInName);

    expect(faults).toEqual([]);
  });
});
