import { setup, type ActorRefFrom } from 'xstate';

const IDLE_MS = 2 * 60 * 1000;
const SYSTEM_SCREEN_OPENS_WITHIN_MS = 5000;

interface Context {
  onGone: () => void;
}

type PresenceEvent =
  { type: 'TOUCHED' } | { type: 'LEFT' } | { type: 'ERRAND_STARTED' } | { type: 'ERRAND_ENDED' };

/**
 * Whether somebody is using the app. An errand is a picker or permission dialog that the app
 * opened itself: Android reports it as leaving, but the person has not gone.
 */
export const presenceMachine = setup({
  types: { context: {} as Context, events: {} as PresenceEvent, input: {} as Context },
}).createMachine({
  id: 'presence',
  context: ({ input }) => input,
  initial: 'here',
  on: { ERRAND_STARTED: '.onErrand' },
  states: {
    here: {
      after: { [IDLE_MS]: 'gone' },
      on: { TOUCHED: { target: 'here', reenter: true }, LEFT: 'gone' },
    },
    onErrand: {
      after: { [IDLE_MS]: 'gone' },
      on: { ERRAND_ENDED: 'here' },
      initial: 'opening',
      states: {
        opening: { after: { [SYSTEM_SCREEN_OPENS_WITHIN_MS]: 'open' } },
        // A touch on the app shows that the errand is over, even if the picker never answers.
        open: { on: { TOUCHED: '#presence.here' } },
      },
    },
    gone: {
      entry: ({ context }) => context.onGone(),
      on: { TOUCHED: 'here' },
    },
  },
});

export type PresenceActor = ActorRefFrom<typeof presenceMachine>;

export async function runErrand<Value>(
  presence: PresenceActor,
  errand: () => Promise<Value>,
): Promise<Value> {
  presence.send({ type: 'ERRAND_STARTED' });
  try {
    return await errand();
  } finally {
    presence.send({ type: 'ERRAND_ENDED' });
  }
}
