import { createStore } from 'zustand/vanilla';
import type { Device } from '../device/device';
import type { PhotoSource } from '../device/photos';
import {
  isSameEdit,
  readStoredDraft,
  startDraft,
  writeStoredDraft,
  type Draft,
  type DraftFields,
} from '../rules/draft';
import { bestEffort, withDeadline } from '../device/best-effort';
import type { PhotoLibrary } from './photo-library';
import { present } from './present';
import type { SetupStore } from './setup-store';

const KEY = 'draft';

interface DraftState {
  draft: Draft | null;
  isCopyingPhoto: boolean;
}

/** Holds the Contact Editor's draft outside the screen, so a relock or an SOS does not lose it. */
export class DraftStore {
  readonly state = createStore<DraftState>(() => ({ draft: null, isCopyingPhoto: false }));

  constructor(
    private readonly device: Device,
    private readonly setupStore: SetupStore,
    private readonly photos: PhotoLibrary,
    private readonly runErrand: <Value>(errand: () => Promise<Value>) => Promise<Value>,
  ) {}

  get draft(): Draft | null {
    return this.state.getState().draft;
  }

  /** Goes on with an interrupted draft of the same slot, or else starts a new one. */
  open(slotIndex: number, isUnlocked: boolean): void {
    const fresh = startDraft(present(this.setupStore.setup), slotIndex, isUnlocked);
    if (!this.isStillEditing(fresh)) this.replace(fresh);
  }

  edit(fields: Partial<DraftFields & Pick<Draft, 'slotIndex'>>): void {
    if (this.draft) this.replace({ ...this.draft, ...fields });
  }

  close(): void {
    this.replace(null);
  }

  async pickPhoto(source: PhotoSource): Promise<void> {
    const { storage, photoPicker } = this.device;
    const { draft } = this;
    if (!draft) return;

    // Android may kill the app while the camera is open.
    bestEffort(() => storage.write(KEY, writeStoredDraft(draft)));
    try {
      await this.adoptPhoto(this.runErrand(() => photoPicker.pick(source)));
    } finally {
      bestEffort(() => storage.remove(KEY));
    }
  }

  async importPhotoOf(deviceContactId: string): Promise<void> {
    await this.adoptPhoto(withDeadline(this.device.addressBook.photoOf(deviceContactId)));
  }

  /** Brings back the draft of an app that was killed behind the camera. Says whether there was one. */
  recover(): boolean {
    const draft = bestEffort(() => this.takeStoredDraft());
    const { setup } = this.setupStore;
    if (!draft || !setup) return false;
    if (!isSameEdit(draft, startDraft(setup, draft.slotIndex, draft.isCaretakers))) return false;

    this.replace(draft);
    // Without its photo the draft is still worth having.
    this.collectPendingPhoto().catch(() => {});
    return true;
  }

  private takeStoredDraft(): Draft | null {
    const text = this.device.storage.read(KEY);
    if (text === null) return null;
    this.device.storage.remove(KEY);
    return readStoredDraft(text);
  }

  private async collectPendingPhoto(): Promise<void> {
    await this.adoptPhoto(this.device.photoPicker.pendingPhoto());
  }

  private async adoptPhoto(chosen: Promise<string | null>): Promise<void> {
    const draft = present(this.draft);
    const sourceUri = await chosen;
    if (sourceUri === null) return;

    this.state.setState({ isCopyingPhoto: true });
    try {
      const photoUri = await this.photos.add(sourceUri);
      const isSamePerson = this.draft?.deviceContactId === draft.deviceContactId;
      if (this.isStillEditing(draft) && isSamePerson) this.edit({ photoUri });
      else this.photos.discardUnused([photoUri]);
    } finally {
      this.state.setState({ isCopyingPhoto: false });
    }
  }

  private isStillEditing(draft: Draft): boolean {
    return this.draft !== null && isSameEdit(this.draft, draft);
  }

  private replace(draft: Draft | null): void {
    const oldPhoto = this.draft?.photoUri;
    this.state.setState({ draft });
    if (oldPhoto && oldPhoto !== draft?.photoUri) this.photos.discardUnused([oldPhoto]);
  }
}
