import { assign, fromPromise, setup, type ActorRefFrom, type SnapshotFrom } from 'xstate';
import type { Translator } from '../i18n/translator';
import type { Contact } from '../rules/setup';
import { SECOND_TAP_MS } from '../rules/touch';
import { DIALER_PATIENCE_MS, type Calls } from './calls';
import { present } from './present';
import type { Speech } from './speech';

const LONGEST_SPEECH_MS = 3000;
const SILENT_WORDS_MS = 2000;
const HINT_MS = 3000;

interface Services {
  calls: Calls;
  speech: Speech;
  translator: Translator;
}

interface Context extends Services {
  contact: Contact | null;
  wasHintGiven: boolean;
}

type CallEvent = { type: 'CHOOSE'; contact: Contact } | { type: 'CALL' } | { type: 'CANCEL' };

/** An ordinary call, from the tap on a face to the dialer. */
export const callMachine = setup({
  types: { context: {} as Context, events: {} as CallEvent, input: {} as Services },
  guards: {
    hasNoLine: ({ context }) => !context.calls.hasLineFor(present(context.contact)),
    isInCall: ({ context }) => context.calls.isInCall(),
    isVoiceConfirmOn: ({ context }) => context.speech.isVoiceConfirmOn(),
    needsAnotherPress: ({ context }) => context.calls.needsAnotherPress(present(context.contact)),
  },
  actions: {
    sayWhoItIs: ({ context: { speech, translator, contact } }) => {
      speech.sayIfWanted(translator.t('call.question', { name: present(contact).name }));
    },
    sayHintOnce: ({ context: { speech, translator, wasHintGiven } }) => {
      if (!wasHintGiven) speech.say(translator.t('call.pressDial'));
    },
    returnToCall: ({ context }) => context.calls.returnToCall(),
    stopSpeaking: ({ context }) => context.speech.stop(),
  },
  actors: {
    sayCalling: fromPromise(({ input: { speech, translator, contact } }: { input: Context }) =>
      speech.say(translator.t('call.calling', { name: present(contact).name })),
    ),
    dial: fromPromise(({ input }: { input: Context }) =>
      input.calls.placeCall(present(input.contact)),
    ),
  },
}).createMachine({
  id: 'call',
  context: ({ input }) => ({ ...input, contact: null, wasHintGiven: false }),
  initial: 'idle',
  states: {
    idle: {
      entry: assign({ contact: null, wasHintGiven: false }),
      on: {
        CHOOSE: {
          target: 'confirming',
          actions: assign({ contact: ({ event }) => event.contact }),
        },
      },
    },
    confirming: {
      entry: 'sayWhoItIs',
      on: { CANCEL: 'cancelled' },
      initial: 'ignoringSecondTap',
      states: {
        ignoringSecondTap: { after: { [SECOND_TAP_MS]: 'ready' } },
        ready: { on: { CALL: '#call.confirmed' } },
      },
    },
    confirmed: {
      always: [
        // Someone who pressed Home during a call tries to get back to it this way.
        { guard: 'isInCall', target: 'cancelled', actions: 'returnToCall' },
        { guard: 'hasNoLine', target: 'noLine' },
        { guard: 'isVoiceConfirmOn', target: 'announcing' },
        { target: 'announced' },
      ],
    },
    announcing: {
      after: { [LONGEST_SPEECH_MS]: 'announced' },
      on: { CANCEL: 'cancelled' },
      initial: 'aloud',
      states: {
        aloud: {
          invoke: {
            src: 'sayCalling',
            input: ({ context }) => context,
            onDone: [
              { guard: ({ event }) => event.output, target: '#call.announced' },
              { target: 'inTextOnly' },
            ],
          },
        },
        inTextOnly: { after: { [SILENT_WORDS_MS]: '#call.announced' } },
      },
    },
    announced: {
      always: [{ guard: 'needsAnotherPress', target: 'hinting' }, { target: 'dialing' }],
    },
    hinting: {
      entry: ['sayHintOnce', assign({ wasHintGiven: true })],
      after: { [HINT_MS]: 'dialing' },
      on: { CANCEL: 'cancelled' },
    },
    dialing: {
      invoke: {
        src: 'dial',
        input: ({ context }) => context,
        onDone: [
          { guard: ({ event }) => event.output === 'refused', target: 'failed' },
          { guard: ({ event }) => event.output === 'no_line', target: 'noLine' },
          {
            guard: ({ event }) => event.output === 'dialer_opened',
            target: 'idle',
            actions: 'sayHintOnce',
          },
          { target: 'idle' },
        ],
      },
      on: { CANCEL: 'idle' },
      initial: 'waiting',
      states: {
        waiting: { after: { [DIALER_PATIENCE_MS]: 'overdue' } },
        overdue: {},
      },
    },
    cancelled: { entry: 'stopSpeaking', always: 'idle' },
    noLine: {
      entry: ({ context }) => context.speech.sayIfWanted(context.translator.t('call.noLine')),
      on: { CANCEL: 'cancelled' },
    },
    failed: {
      entry: ({ context }) => context.speech.sayIfWanted(context.translator.t('call.failed')),
      on: { CANCEL: 'cancelled' },
    },
  },
});

export type CallActor = ActorRefFrom<typeof callMachine>;

export type CallStage = 'confirming' | 'announcing' | 'hinting' | 'dialing' | 'noLine' | 'failed';

/** The machine's state, as far as the caller can see a difference. */
export function callStageOf(call: SnapshotFrom<typeof callMachine>): CallStage {
  if (call.matches({ dialing: 'overdue' })) return 'failed';
  const stages = ['announcing', 'hinting', 'dialing', 'noLine', 'failed'] as const;
  return stages.find((stage) => call.matches(stage)) ?? 'confirming';
}
