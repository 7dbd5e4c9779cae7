import type { AndroidPhone } from '../../../modules/simple-phone';
import { bestEffort } from '../best-effort';

/** Long enough to find the system dialer's button. A call that starts later is another call. */
const CALL_START_LIMIT_MS = 60_000;

/**
 * Covers phones that ignore the request made with `placeCall`, and calls from the system dialer.
 * It follows events because the call screen covers the app, and Android then pauses its timers.
 */
export function routeNextCallToSpeaker(phone: AndroidPhone): void {
  const askedAt = Date.now();
  let isRouted = false;

  const subscription = phone.addListener('onCallState', ({ state }) => {
    if (state === 'OFFHOOK' && !isRouted) {
      onCallStart();
    } else if (state === 'IDLE' && isRouted) {
      onCallEnd();
    }
  });

  function onCallStart(): void {
    if (Date.now() - askedAt > CALL_START_LIMIT_MS) {
      subscription.remove();
      return;
    }
    isRouted = true;
    bestEffort(() => phone.setSpeakerOn(true));
  }

  function onCallEnd(): void {
    subscription.remove();
    bestEffort(() => phone.setSpeakerOn(false));
  }
}
