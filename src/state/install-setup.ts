import { hashPassword } from '../rules/password';
import { startingRegion } from '../rules/regions';
import { refuse } from '../rules/result';
import type { Backup } from '../rules/backup-file';
import type { TransferPayload } from '../rules/setup';
import type { App } from './app';
import { bestEffort, withDeadline } from '../device/best-effort';
import type { Saved } from './setup-store';

/** A setup code carries no photos, country or language, so this phone keeps its own. */
export function completeFromThisPhone(
  { device, setupStore }: App,
  payload: TransferPayload,
): Backup {
  const settings = setupStore.setup?.settings;
  const simCountry = bestEffort(() => device.locale.simCountry()) ?? null;
  const phoneRegion = bestEffort(() => device.locale.region()) ?? null;
  return {
    payload,
    defaultRegion: settings?.defaultRegion ?? startingRegion([simCountry, phoneRegion]),
    language: settings?.language ?? null,
    photos: new Map(),
  };
}

/** Makes `incoming` this phone's setup under a new password, or changes nothing. */
export async function installSetup(app: App, incoming: Backup, password: string): Promise<Saved> {
  const { photoFiles, randomUuid } = app.device;
  const { payload, defaultRegion, language, photos } = incoming;
  const photoFileBySlot = new Map<number, string>();

  try {
    for (const [slotIndex, bytes] of photos) {
      photoFileBySlot.set(slotIndex, await withDeadline(photoFiles.write(bytes)));
    }
    const saved = app.setupStore.replace({
      payload,
      defaultRegion,
      language,
      photoFileBySlot,
      password: hashPassword(password, randomUuid()),
    });
    const isCaretakerStillHere = !app.presence.getSnapshot().matches('gone');
    if (saved.ok && isCaretakerStillHere) app.lock.send({ type: 'TRY', password });
    return saved;
  } catch {
    return refuse('not_saved');
  } finally {
    app.photos.discardUnused([...photoFileBySlot.values()]);
  }
}
