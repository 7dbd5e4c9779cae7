// `npm run screenshots` makes the README's pictures from the running preview.

import { enterPassword, hold, press, startPreview } from './preview';

// Saving a picture makes Metro show its refresh badge.
const PHONE_ONLY = 'body > :not(#root) { visibility: hidden }';

async function takeScreenshots(page) {
  async function shoot(name, visibleText) {
    await page.locator('#root').getByText(visibleText, { exact: true }).waitFor();
    await page
      .locator('#root')
      .screenshot({ path: `docs/screenshots/${name}.png`, style: PHONE_ONLY });
  }

  await press(page, 'Load sample setup');
  await page.getByRole('button', { name: 'Samira' }).hover();
  await shoot('home', 'Samira');

  await press(page, 'Grandpa');
  await shoot('call', 'Call');

  await press(page, 'SOS');
  await page.clock.runFor(2000);
  await shoot('sos', '3');

  await press(page, 'Cancel');
  await hold(page, 'Setup');
  await enterPassword(page, '1234', 'Unlock');
  await shoot('settings', 'Ready for calls');
}

async function main() {
  const preview = await startPreview();
  try {
    const phone = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 };
    await takeScreenshots(await preview.open(phone));
  } finally {
    await preview.stop();
  }
}

main();
