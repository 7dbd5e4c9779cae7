import { assign, setup, type ActorRefFrom } from 'xstate';

const IDLE_MS = 2 * 60 * 1000;
const SYSTEM_SCREEN_OPENS_WITHIN_MS = 5000;

interface Input {
  onGone: () => void;
}

interface Context extends Input {
  errandStartedAt: number;
}

type PresenceEvent =
  | { type: 'TOUCHED' }
  | { type: 'LEFT' }
  | { type: 'RETURNED' }
  | { type: 'ERRAND_STARTED' }
  | { type: 'ERRAND_ENDED' };

/**
 * Whether somebody is using the app. An errand is a picker or permission dialog that the app
 * opened itself: Android reports it as leaving, but the person has not gone.
 */
export const presenceMachine = setup({
  types: { context: {} as Context, events: {} as PresenceEvent, input: {} as Input },
  guards: {
    // Android pauses timers behind a picker, so only the clock knows how long it was open.
    tookTooLong: ({ context }) => {
      const elapsed = Date.now() - context.errandStartedAt;
      return elapsed < 0 || elapsed >= IDLE_MS;
    },
  },
}).createMachine({
  id: 'presence',
  context: ({ input }) => ({ ...input, errandStartedAt: 0 }),
  initial: 'here',
  on: { ERRAND_STARTED: '.onErrand' },
  states: {
    here: {
      after: { [IDLE_MS]: 'gone' },
      on: { TOUCHED: { target: 'here', reenter: true }, LEFT: 'gone' },
    },
    onErrand: {
      entry: assign({ errandStartedAt: () => Date.now() }),
      after: { [IDLE_MS]: 'gone' },
      on: {
        RETURNED: { guard: 'tookTooLong', target: 'gone' },
        ERRAND_ENDED: [{ guard: 'tookTooLong', target: 'gone' }, { target: 'here' }],
      },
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
