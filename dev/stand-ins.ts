import type { Device } from '../src/device/device';
import type { DialResult } from '../src/device/dialer';
import { FakeDialer } from '../test/fakes/fake-dialer';
import { FakeVoice } from '../test/fakes/fake-feedback';
import { FakePhone } from '../test/fakes/fake-phone';
import { backupFiles, photoFiles, storage } from './browser-files';
import { report } from './journal';
import { PasteScanner } from './paste-scanner';
import { nextDrawing, sampleAddressBook } from './sample-people';

class ReportingDialer extends FakeDialer {
  async dial(number: string, options: { speaker: boolean }): Promise<DialResult> {
    const result = await super.dial(number, options);
    const speaker = options.speaker ? 'on' : 'off';
    report(
      result === 'dialed'
        ? `Dialed ${number}, speaker ${speaker}`
        : `Opened the dialer with ${number}`,
    );
    return result;
  }

  returnToCall(): void {
    report('Showed the call in progress');
  }
}

class ReportingVoice extends FakeVoice {
  speak(text: string, language: string): Promise<void> {
    if (this.hasEngine) {
      report(`Spoke "${text}"`);
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = language;
      speechSynthesis.cancel();
      speechSynthesis.speak(utterance);
    }
    return super.speak(text, language);
  }
}

const phone = new FakePhone();
phone.addressBook.people = sampleAddressBook;
phone.locale.tags = [...navigator.languages];
// A phone remembers the permission that First Run asked for.
if (storage.read('setup') !== null) phone.permissions.granted.add('call');

document.addEventListener('visibilitychange', () => {
  if (document.hidden) phone.lifecycle.leave();
  else phone.lifecycle.comeBack();
});

export const standIns = {
  ...phone,
  backupFiles,
  photoFiles,
  storage,
  dialer: new ReportingDialer(phone.permissions),
  voice: new ReportingVoice(),
  photoPicker: { pick: async () => nextDrawing(), pendingPhoto: async () => null },
  systemSettings: { open: async (page) => report(`Opened the phone's settings: ${page}`) },
  Scanner: PasteScanner,
} satisfies Device;
