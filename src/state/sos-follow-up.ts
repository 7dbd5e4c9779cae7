import type { Storage } from '../device/storage';
import { contactWithId } from '../rules/slots';
import type { ActivityStore } from './activity-store';
import { bestEffort } from '../device/best-effort';
import type { SetupStore } from './setup-store';
import type { SosActor } from './sos-machine';

const KEY = 'sos-follow-up';
const STILL_RELEVANT_MS = 60 * 60 * 1000;

interface Services {
  activity: ActivityStore;
  setupStore: SetupStore;
  storage: Storage;
}

/** An old phone often kills the app during a call. "Still need help?" must be there afterwards. */
export function keepFollowUpThroughRestart(sos: SosActor, services: Services): void {
  const { storage } = services;
  let isMarked = bestEffort(() => storage.read(KEY) !== null) ?? false;
  if (isMarked) restoreFromLog(sos, services);

  sos.subscribe((snapshot) => {
    const isWaitingForCaller =
      snapshot.matches('handingOver') || snapshot.matches('askingIfHelped');
    if (isWaitingForCaller === isMarked) return;
    isMarked = isWaitingForCaller;
    bestEffort(() => (isWaitingForCaller ? storage.write(KEY, 'waiting') : storage.remove(KEY)));
  });
}

function restoreFromLog(sos: SosActor, { activity, setupStore }: Services): void {
  const event = activity.log.events.find(
    ({ type }) => type === 'sos_call' || type === 'sos_failed',
  );
  if (!event || Date.now() - Date.parse(event.at) > STILL_RELEVANT_MS) return;

  const contact = contactWithId(setupStore.setup?.contacts ?? [], event.contactId);
  if (!contact) return;
  sos.send({
    type: 'RESTORE',
    contact,
    attempt: { result: event.outcome ?? 'refused', at: event.at },
  });
}
