import { hashPassword } from '../src/rules/password';
import { withLockTimes } from '../src/rules/lock';
import { writeStoredSetup } from '../src/rules/stored-setup';
import { EMPTY_PAYLOAD, setupFrom } from '../src/rules/transfer';
import { photoFiles, storage } from './browser-files';
import { sampleFamily } from './sample-people';

export const SAMPLE_PASSWORD = '1234';

export async function storeSampleSetup(): Promise<void> {
  const photoFileBySlot = new Map<number, string>();
  for (const [slot, { thumbnailUri }] of sampleFamily.entries()) {
    if (thumbnailUri) photoFileBySlot.set(slot, await photoFiles.importSquare(thumbnailUri));
  }

  const contacts = sampleFamily.map(({ name, numbers }, slot) => {
    const digits = numbers[0].text.replace(/\D/g, '');
    return { s: slot, n: name, p: `+1${digits}` };
  });
  const plan = {
    payload: { ...EMPTY_PAYLOAD, contacts, sosSlot: 0, secondSlot: 3 },
    password: hashPassword(SAMPLE_PASSWORD, crypto.randomUUID()),
    defaultRegion: 'US',
    language: null,
    photoFileBySlot,
  };
  const now = new Date().toISOString();
  const setup = setupFrom(plan, { now, newId: () => crypto.randomUUID() });
  storage.write('setup', writeStoredSetup(withLockTimes(setup, now)));
}
