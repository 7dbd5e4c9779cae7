import type { NewContact } from '../rules/changes';
import { planNewcomers, type PickedPerson, type Remark } from '../rules/newcomers';
import { accept, type Result } from '../rules/result';
import type { App } from './app';
import { withDeadline } from '../device/best-effort';
import { present } from './present';
import type { Refusal } from './setup-store';

export interface AddReport {
  addedCount: number;
  remarks: Remark[];
}

export interface Progress {
  number: number;
  total: number;
}

/** Copies the picked people and their photos from the address book, and saves them in one write. */
export async function addPeople(
  app: App,
  picks: PickedPerson[],
  onProgress: (progress: Progress) => void,
): Promise<Result<AddReport, Refusal>> {
  const { newcomers, remarks } = planNewcomers(picks, present(app.setupStore.setup));
  if (newcomers.length === 0) return accept({ addedCount: 0, remarks });

  // One photo at a time, because an old phone has little memory.
  const contacts: NewContact[] = [];
  for (const newcomer of newcomers) {
    onProgress({ number: contacts.length + 1, total: newcomers.length });
    // Watching the progress is not being idle.
    app.presence.send({ type: 'TOUCHED' });
    try {
      contacts.push({ ...newcomer, photoUri: await copyPhoto(app, newcomer) });
    } catch {
      contacts.push(newcomer);
      remarks.push({ kind: 'no_photo', name: newcomer.name });
    }
  }

  const saved = app.setupStore.change({ type: 'addContacts', contacts });
  app.photos.discardUnused(contacts.map((contact) => contact.photoUri));
  return saved.ok ? accept({ addedCount: contacts.length, remarks }) : saved;
}

async function copyPhoto(app: App, { deviceContactId }: NewContact): Promise<string | null> {
  const sourceUri = await withDeadline(app.device.addressBook.photoOf(present(deviceContactId)));
  return sourceUri === null ? null : app.photos.add(sourceUri);
}
