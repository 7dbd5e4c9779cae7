import { createActor } from 'xstate';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../device/device';
import type { Permission, PermissionAnswer } from '../device/permissions';
import { languages } from '../i18n/languages';
import { createTranslator, switchLanguage, type Translator } from '../i18n/translator';
import { chooseLanguage } from '../rules/language';
import type { Contact, Setup } from '../rules/setup';
import { ActivityStore } from './activity-store';
import { bestEffort } from '../device/best-effort';
import { callMachine, type CallActor } from './call-machine';
import { Calls } from './calls';
import { DraftStore } from './draft-store';
import { lockMachine, type LockActor } from './lock-machine';
import { PhoneWatch } from './phone-watch';
import { PhotoLibrary } from './photo-library';
import { presenceMachine, type PresenceActor } from './presence-machine';
import { SetupStore } from './setup-store';
import { keepFollowUpThroughRestart } from './sos-follow-up';
import { sosMachine, type SosActor } from './sos-machine';
import { Speech } from './speech';

/** The whole app without its screens: the stores and machines, wired to one device. */
export class App {
  readonly crash = createStore(() => ({ hasCrashed: false }));
  readonly activity: ActivityStore;
  readonly setupStore: SetupStore;
  readonly translator: Translator;
  readonly phoneWatch: PhoneWatch;
  readonly speech: Speech;
  readonly calls: Calls;
  readonly photos: PhotoLibrary;
  readonly drafts: DraftStore;
  readonly lock: LockActor;
  readonly call: CallActor;
  readonly sos: SosActor;
  readonly presence: PresenceActor;

  constructor(readonly device: Device) {
    this.activity = new ActivityStore(device);
    this.setupStore = new SetupStore(device, {
      isUnlocked: () => this.isUnlocked(),
      onChanged: (previous) => this.onSetupChanged(previous),
    });
    this.translator = createTranslator(this.languageInUse());
    this.phoneWatch = new PhoneWatch(device, this.activity);
    this.speech = new Speech(device, this.translator, this.setupStore);
    this.calls = new Calls(device.dialer, this.setupStore, this.activity, this.phoneWatch);
    this.photos = new PhotoLibrary(device.photoFiles, this.setupStore);

    const { activity, calls, setupStore, speech, translator } = this;
    const { display, haptics, lifecycle, storage } = device;
    const sosServices = { activity, calls, display, haptics, speech, translator };
    this.lock = createActor(lockMachine, { input: { setupStore } }).start();
    this.call = createActor(callMachine, { input: { calls, speech, translator } }).start();
    this.sos = createActor(sosMachine, { input: sosServices }).start();
    this.presence = createActor(presenceMachine, {
      input: { onGone: () => this.onGone() },
    }).start();
    this.drafts = new DraftStore(device, setupStore, this.photos, (errand) =>
      this.runErrand(errand),
    );

    keepFollowUpThroughRestart(this.sos, storage, setupStore.setup?.contacts ?? []);
    setupStore.state.subscribe(({ setup }, previous) => {
      if (setup?.settings.language !== previous.setup?.settings.language) this.followLanguage();
    });
    bestEffort(() => lifecycle.onLeave(() => this.onLeave()));
    bestEffort(() => lifecycle.onReturn(() => this.onReturn()));
    bestEffort(() => lifecycle.onCrash(() => this.onCrash()));
    // Every screen but Home takes the Back button over, so this is what it does on Home.
    bestEffort(() => lifecycle.takeBackButton(() => {}));
  }

  isUnlocked(): boolean {
    return this.lock.getSnapshot().matches('unlocked');
  }

  startSos(contact: Contact): void {
    this.call.send({ type: 'CANCEL' });
    this.sos.send({ type: 'START', contact });
  }

  /** Opens a picker or a dialog of the system, without that counting as leaving the app. */
  async runErrand<Value>(errand: () => Promise<Value>): Promise<Value> {
    if (!this.sos.getSnapshot().matches('idle')) throw new Error('Nothing may open over SOS');
    this.presence.send({ type: 'ERRAND_STARTED' });
    try {
      return await errand();
    } finally {
      this.presence.send({ type: 'ERRAND_ENDED' });
    }
  }

  async askPermission(permission: Permission): Promise<PermissionAnswer> {
    try {
      return await this.runErrand(() => this.device.permissions.request(permission));
    } catch {
      return 'blocked';
    } finally {
      this.phoneWatch.readStatus();
    }
  }

  /** The part of starting that can wait until Home and SOS are on the screen. */
  finishStarting(): void {
    this.activity.recordLaunch();
    this.phoneWatch.start();
    this.photos.discardLeftovers(this.drafts.draft?.photoUri ?? null);
  }

  onCrash(): void {
    this.onGone();
    this.crash.setState({ hasCrashed: true });
  }

  private onSetupChanged(previous: Setup): void {
    this.activity.record('settings_change');
    this.photos.discardUnused(previous.contacts.map((contact) => contact.photoUri));
  }

  private onGone(): void {
    this.lock.send({ type: 'LOCK' });
    this.call.send({ type: 'CANCEL' });
  }

  /** Timers pause in the background and fire on return, which would start a call late. */
  private cancelPendingCalls(): void {
    this.call.send({ type: 'CANCEL' });
    this.sos.send({ type: 'CANCEL' });
  }

  private onLeave(): void {
    this.cancelPendingCalls();
    this.presence.send({ type: 'LEFT' });
    this.phoneWatch.stop();
  }

  private onReturn(): void {
    // A press can reach the app just after it was left.
    this.cancelPendingCalls();
    this.presence.send({ type: 'RETURNED' });
    this.followLanguage();
    this.activity.recordLaunch();
    this.phoneWatch.start();
  }

  private followLanguage(): void {
    switchLanguage(this.translator, this.languageInUse());
  }

  private languageInUse(): string {
    const chosen = this.setupStore.setup?.settings.language ?? null;
    const phoneTags = bestEffort(() => this.device.locale.languageTags()) ?? [];
    return chooseLanguage(chosen, phoneTags, Object.keys(languages));
  }
}
