import { EMPTY_LOG, withEvent } from '../../src/rules/activity';
import { NO_LOCKOUT } from '../../src/rules/lockout';
import { hashPassword } from '../../src/rules/password';
import { UNKNOWN_STATUS } from '../../src/rules/phone-status';
import { lastFilledSlot, pageOf } from '../../src/rules/slots';
import { writeStoredLog } from '../../src/rules/stored-log';
import { writeStoredSetup } from '../../src/rules/stored-setup';
import { FakePhone } from '../fakes/fake-phone';

export const PASSWORD = '1234';

const storedPassword = hashPassword(PASSWORD, 'salt');

export function setupWith({
  contacts = [],
  sosContact = null,
  secondContact = null,
  ...settings
} = {}) {
  return {
    contacts,
    settings: {
      ...storedPassword,
      ...NO_LOCKOUT,
      lockMode: 'full',
      sosContactId: sosContact?.id ?? null,
      secondContactId: secondContact?.id ?? null,
      voiceConfirm: true,
      pageCount: pageOf(lastFilledSlot(contacts)),
      defaultRegion: 'US',
      language: null,
      ...settings,
    },
  };
}

/** A phone that a caretaker has already set up. */
export function phoneWith(options = {}) {
  const phone = new FakePhone();
  const setup = setupWith(options);
  phone.permissions.granted.add('call');
  phone.storage.write('setup', writeStoredSetup(setup));
  for (const { name, photoUri } of setup.contacts) {
    if (photoUri)
      phone.photoFiles.files.set(photoUri, new TextEncoder().encode(`picture of ${name}`));
  }
  return phone;
}

export function iPhoneWith(options) {
  const phone = phoneWith(options);
  phone.system = 'ios';
  phone.homeScreen = null;
  phone.phoneState.read = () => UNKNOWN_STATUS;
  phone.dialer.needsAnotherPress = () => true;
  phone.dialer.result = 'dialer_opened';
  return phone;
}

/** Events are given oldest first. */
export function logOf(events) {
  const blank = { contactId: null, contactName: null, outcome: null, at: new Date().toISOString() };
  return events
    .map((event, index) => ({ id: `event ${index}`, ...blank, ...event }))
    .reduce(withEvent, EMPTY_LOG);
}

export function storeEvents(phone, events) {
  phone.storage.write('activity', writeStoredLog(logOf(events)));
}

export function storedSetup(phone) {
  return JSON.parse(phone.storage.texts.get('setup'));
}

export function storedNames(phone) {
  return storedSetup(phone).contacts.map((contact) => contact.name);
}

export function storedLog(phone) {
  return JSON.parse(phone.storage.texts.get('activity'));
}

/** Oldest first. */
export function loggedTypes(phone) {
  return storedLog(phone)
    .events.map((event) => event.type)
    .reverse();
}

export function storedPictures(phone) {
  return [...phone.photoFiles.files.values()].map((bytes) => new TextDecoder().decode(bytes));
}

export function throws() {
  throw new Error('The device failed');
}

export function neverAnswers() {
  return new Promise(() => {});
}
