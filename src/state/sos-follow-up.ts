import { bestEffort } from '../device/best-effort';
import type { Storage } from '../device/storage';
import { CALL_RESULTS } from '../rules/call-result';
import type { Contact } from '../rules/setup';
import { contactWithId } from '../rules/slots';
import {
  hasFields,
  isOneOf,
  isText,
  isTime,
  readDocument,
  writeDocument,
} from '../rules/stored-document';
import type { SosActor, SosAttempt } from './sos-machine';

const KEY = 'sos-follow-up';
const VERSION = 1;
const STILL_RELEVANT_MS = 60 * 60 * 1000;

const isFollowUp = hasFields<SosAttempt & { contactId: string }>({
  contactId: isText,
  result: isOneOf(CALL_RESULTS),
  at: isTime,
});

/** An old phone often kills the app during a call. "Still need help?" must be there afterwards. */
export function keepFollowUpThroughRestart(
  sos: SosActor,
  storage: Storage,
  contacts: Contact[],
): void {
  bestEffort(() => restore(sos, storage, contacts));

  sos.subscribe((snapshot) => {
    const { attempt, contact } = snapshot.context;
    if (snapshot.matches('idle')) {
      bestEffort(() => storage.remove(KEY));
    } else if (attempt && contact) {
      bestEffort(() =>
        storage.write(KEY, writeDocument(VERSION, { ...attempt, contactId: contact.id })),
      );
    }
  });
}

function restore(sos: SosActor, storage: Storage, contacts: Contact[]): void {
  const text = storage.read(KEY);
  if (text === null) return;
  const stored = readDocument(text, VERSION, isFollowUp);
  if (!stored.ok) return;

  const { contactId, ...attempt } = stored.value;
  const contact = contactWithId(contacts, contactId);
  const isRecent = Date.now() - Date.parse(attempt.at) < STILL_RELEVANT_MS;
  if (contact && isRecent) sos.send({ type: 'RESTORE', contact, attempt });
}
