import { assertEvent, assign, fromCallback, fromPromise, setup, type ActorRefFrom } from 'xstate';
import type { Display, Haptics } from '../device/feedback';
import type { Translator } from '../i18n/translator';
import type { CallResult } from '../rules/call-result';
import type { Contact } from '../rules/setup';
import type { ActivityStore } from './activity-store';
import { bestEffort } from '../device/best-effort';
import { DIALER_PATIENCE_MS, type Calls } from './calls';
import { keepAwake } from './keep-awake';
import { present } from './present';
import type { Speech } from './speech';

export const COUNTDOWN_SECONDS = 5;

// The system's call screen is slow to appear. Until it does, a frightened hand is still pressing.
const HANDOVER_MS = 3000;
const CANCELLED_NOTICE_MS = 6000;
const PRACTICE_ENDING_MS = 2000;

/** What is both said and shown when an SOS call did not go out. */
export const FAILURE_WORDS = {
  refused: 'call.failed',
  no_line: 'call.noLine',
  flight_mode: 'notices.flight_mode.title',
} as const;

interface Services {
  activity: ActivityStore;
  calls: Calls;
  display: Display;
  haptics: Haptics;
  speech: Speech;
  translator: Translator;
}

export interface SosAttempt {
  result: CallResult;
  at: string;
}

interface Context extends Services {
  contact: Contact | null;
  isPractice: boolean;
  needsAnotherPress: boolean;
  secondsLeft: number;
  attempt: SosAttempt | null;
}

type SosEvent =
  | { type: 'START'; contact: Contact }
  | { type: 'PRACTICE'; contact: Contact }
  | { type: 'CANCEL' }
  | { type: 'DISMISS' }
  | { type: 'RESTORE'; contact: Contact; attempt: SosAttempt };

function attemptNow(result: CallResult): SosAttempt {
  return { result, at: new Date().toISOString() };
}

/** SOS, from the press to "Still need help?". Only timers and the dialer move it on. */
export const sosMachine = setup({
  types: { context: {} as Context, events: {} as SosEvent, input: {} as Services },
  guards: {
    isAtZero: ({ context }) => context.secondsLeft === 0,
    isPractice: ({ context }) => context.isPractice,
    wasRefused: ({ context }) => present(context.attempt).result === 'refused',
  },
  actions: {
    prepare: assign(({ context, event }) => {
      assertEvent(event, ['START', 'PRACTICE']);
      return {
        contact: event.contact,
        isPractice: event.type === 'PRACTICE',
        needsAnotherPress: context.calls.needsAnotherPress(event.contact),
        secondsLeft: COUNTDOWN_SECONDS,
        attempt: null,
      };
    }),
    countDown: assign({ secondsLeft: ({ context }) => context.secondsLeft - 1 }),
    buzz: ({ context }) => bestEffort(() => context.haptics.tick()),
    announceSecond: ({ context: { speech, secondsLeft } }) => {
      // An earlier number would cut off the sentence that says who will be called.
      if (secondsLeft <= 2) speech.announce(String(secondsLeft));
    },
    sayWhoWillBeCalled: ({ context: { speech, translator, contact, isPractice } }) => {
      const sentences = [translator.t('sos.countdown', { name: present(contact).name })];
      if (isPractice) sentences.unshift(translator.t('sos.practice'));
      speech.sayIfWanted(sentences.join('. '));
    },
    sayHintIfNeeded: ({ context: { speech, translator, needsAnotherPress } }) => {
      if (needsAnotherPress) speech.say(translator.t('call.pressDial'));
    },
    sayAnySurprise: ({ context: { speech, translator, attempt, needsAnotherPress } }) => {
      const { result } = present(attempt);
      if (result === 'dialed') return;
      if (result !== 'dialer_opened') speech.say(translator.t(FAILURE_WORDS[result]));
      else if (!needsAnotherPress) speech.say(translator.t('call.pressDial'));
    },
    reportCancellation: ({ context: { speech, translator, activity, contact } }) => {
      speech.say(translator.t('sos.cancelled'));
      activity.record('sos_cancel', contact);
    },
    stopSpeaking: ({ context }) => context.speech.stop(),
  },
  actors: {
    keepAwake: fromCallback(({ input }: { input: Display }) => keepAwake(input)),
    dial: fromPromise(({ input }: { input: Context }) =>
      input.calls.placeSosCall(present(input.contact)),
    ),
  },
}).createMachine({
  id: 'sos',
  context: ({ input }) => ({
    ...input,
    contact: null,
    isPractice: false,
    needsAnotherPress: false,
    secondsLeft: COUNTDOWN_SECONDS,
    attempt: null,
  }),
  initial: 'idle',
  states: {
    idle: {
      on: {
        START: 'counting',
        PRACTICE: 'counting',
        RESTORE: {
          target: 'askingIfHelped',
          actions: assign(({ event }) => ({ contact: event.contact, attempt: event.attempt })),
        },
      },
      initial: 'quiet',
      states: {
        quiet: {},
        justCancelled: { entry: 'reportCancellation', after: { [CANCELLED_NOTICE_MS]: 'quiet' } },
      },
    },
    counting: {
      entry: ['prepare', 'sayWhoWillBeCalled'],
      invoke: { src: 'keepAwake', input: ({ context }) => context.display },
      on: {
        CANCEL: [
          { guard: 'isPractice', target: 'idle', actions: 'stopSpeaking' },
          { target: 'idle.justCancelled' },
        ],
      },
      initial: 'second',
      states: {
        second: {
          entry: 'buzz',
          always: { guard: 'isAtZero', target: 'finished' },
          after: {
            1000: { target: 'second', reenter: true, actions: ['countDown', 'announceSecond'] },
          },
        },
        finished: { type: 'final' },
      },
      onDone: [{ guard: 'isPractice', target: 'practiceOver' }, { target: 'dialing' }],
    },
    practiceOver: { after: { [PRACTICE_ENDING_MS]: 'idle' }, on: { CANCEL: 'idle' } },
    dialing: {
      entry: 'sayHintIfNeeded',
      invoke: {
        src: 'dial',
        input: ({ context }) => context,
        onDone: {
          target: 'handingOver',
          actions: assign({ attempt: ({ event }) => attemptNow(event.output) }),
        },
      },
      after: { [DIALER_PATIENCE_MS]: 'askingIfHelped' },
    },
    handingOver: {
      entry: 'sayAnySurprise',
      always: { guard: 'wasRefused', target: 'askingIfHelped' },
      after: { [HANDOVER_MS]: 'askingIfHelped' },
    },
    askingIfHelped: { on: { START: 'counting', DISMISS: 'idle' } },
  },
});

export type SosActor = ActorRefFrom<typeof sosMachine>;
