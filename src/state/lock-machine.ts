import { assertEvent, assign, setup, type ActorRefFrom } from 'xstate';
import { afterWaiting, afterWrongPassword, NO_LOCKOUT } from '../rules/lockout';
import { isRightPassword } from '../rules/password';
import type { Lockout } from '../rules/setup';
import type { SetupStore } from './setup-store';

interface Services {
  setupStore: SetupStore;
}

interface Context extends Services {
  lockout: Lockout;
}

type LockEvent = { type: 'TRY'; password: string } | { type: 'LOCK' };

/** Being unlocked lives here, in memory only. The password is the one way in. */
export const lockMachine = setup({
  types: { context: {} as Context, events: {} as LockEvent, input: {} as Services },
  guards: {
    isBlocked: ({ context }) => context.lockout.unlockBlockedSeconds > 0,
    isBlockOver: ({ context }) => context.lockout.unlockBlockedSeconds === 0,
    isRightPassword: ({ context, event }) => {
      assertEvent(event, 'TRY');
      const settings = context.setupStore.setup?.settings;
      return settings !== undefined && isRightPassword(event.password, settings);
    },
  },
  actions: {
    countWrongTry: assign({
      lockout: ({ context }) => afterWrongPassword(context.lockout, Date.now()),
    }),
    countSecond: assign({ lockout: ({ context }) => afterWaiting(context.lockout, 1, Date.now()) }),
    forgetWrongTries: assign({ lockout: NO_LOCKOUT }),
    saveLockout: ({ context }) => context.setupStore.saveLockout(context.lockout),
  },
}).createMachine({
  id: 'lock',
  context: ({ input: { setupStore } }) => ({
    setupStore,
    lockout: afterWaiting(setupStore.setup?.settings ?? NO_LOCKOUT, 0, Date.now()),
  }),
  initial: 'locked',
  states: {
    locked: {
      always: { guard: 'isBlocked', target: 'blocked' },
      on: {
        TRY: [
          {
            guard: 'isRightPassword',
            target: 'unlocked',
            actions: ['forgetWrongTries', 'saveLockout'],
          },
          { actions: ['countWrongTry', 'saveLockout'] },
        ],
      },
    },
    blocked: {
      always: { guard: 'isBlockOver', target: 'locked' },
      after: {
        1000: { target: 'blocked', reenter: true, actions: ['countSecond', 'saveLockout'] },
      },
    },
    unlocked: { on: { LOCK: 'locked' } },
  },
});

export type LockActor = ActorRefFrom<typeof lockMachine>;
