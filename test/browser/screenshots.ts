// `npm run screenshots` makes the README's pictures from the running preview.

import { writeFileSync } from 'node:fs';
import { enterPassword, hold, press, startPreview } from './preview';

async function takeScreenshots(page) {
  const pictures = new Map();
  async function shoot(name, visibleText) {
    await page.locator('#root').getByText(visibleText, { exact: true }).waitFor();
    pictures.set(name, await page.locator('#root').screenshot());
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

  // Saved last, because a changed file makes Metro show its refresh badge.
  for (const [name, picture] of pictures) writeFileSync(`docs/screenshots/${name}.png`, picture);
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
