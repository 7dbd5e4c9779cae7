import * as fc from 'fast-check';
import { hashPassword } from '../../src/rules/password';
import { EMPTY_PAYLOAD } from '../../src/rules/transfer';
import { App } from '../../src/state/app';
import { grandpa, mum } from '../support/people';
import { neverAnswers, PASSWORD, phoneWith, throws } from '../support/phone';

const otherPassword = hashPassword(PASSWORD, 'another salt');
const newcomer = { name: 'Anna', phoneE164: '+12025550145', photoUri: null, deviceContactId: null };
const emptyPlan = {
  payload: EMPTY_PAYLOAD,
  password: otherPassword,
  defaultRegion: 'US',
  language: null,
  photoFileBySlot: new Map(),
};

const changes = [
  { type: 'addContacts', contacts: [{ ...newcomer, slotIndex: 5 }] },
  { type: 'addContacts', contacts: [{ ...newcomer, slotIndex: mum.slotIndex }] },
  { type: 'editContact', id: mum.id, details: newcomer },
  { type: 'moveContact', id: grandpa.id, slotIndex: 0 },
  { type: 'deleteContact', id: grandpa.id },
  { type: 'setPageCount', pageCount: 2 },
  { type: 'setPreferences', preferences: { lockMode: 'off' } },
  { type: 'setPassword', password: otherPassword },
];

const deviceCalls = [
  'battery.read',
  'dialer.answer',
  'dialer.needsAnotherPress',
  'display.keepAwake',
  'haptics.tick',
  'phoneState.read',
  'storage.write',
  'voice.speak',
  'voice.stop',
];
const faults = [
  ...deviceCalls.map((call) => [call, throws]),
  ...['battery.read', 'dialer.answer', 'voice.speak'].map((call) => [call, neverAnswers]),
  ['dialer.needsAnotherPress', () => true],
];

function step(weight, what, details = [null]) {
  return {
    weight,
    arbitrary: fc.record({ what: fc.constant(what), detail: fc.constantFrom(...details) }),
  };
}

const anyStep = fc.oneof(
  step(16, 'wait', [1, 599, 600, 1000, 2000, 3000, 4999, 10_000, 61_000]),
  step(8, 'tapFace', [mum, grandpa]),
  step(10, 'pressCall'),
  step(3, 'pressSos'),
  step(1, 'practiceSos'),
  step(3, 'pressCancel'),
  step(1, 'leave'),
  step(3, 'comeBack'),
  step(1, 'restart'),
  step(1, 'moveClock', [-86_400_000, -30_000, 30_000, 86_400_000]),
  step(3, 'breakDevice', faults),
  step(3, 'enterPassword', [PASSWORD, '0000']),
  step(5, 'change', changes),
  step(1, 'replaceSetup'),
);

export const anyStory = fc.record({
  lockMode: fc.constantFrom('off', 'smart', 'full'),
  voiceConfirm: fc.boolean(),
  steps: fc.array(anyStep, { minLength: 5, maxLength: 30, size: 'max' }),
});

const POSSIBLE_WHILE_AWAY = ['wait', 'comeBack', 'restart', 'moveClock', 'breakDevice'];

/** The app without screens on a fake phone. Each method but `run` is a step of a story. */
class Player {
  history = [];
  isAway = false;

  constructor(settings) {
    this.phone = phoneWith({ contacts: [mum, grandpa], sosContact: mum, ...settings });
    // A dial is noted even when the dialer's answer is broken.
    this.phone.dialer.answer = async () => 'dialed';
    this.phone.dialer.dial = (number, { speaker }) => {
      this.note(speaker ? 'sosDial' : 'callDial', number);
      return this.phone.dialer.answer();
    };
    this.start();
  }

  note(what, detail) {
    const entry = { what, detail, at: performance.now(), isAway: this.isAway };
    this.history.push(entry);
    return entry;
  }

  async run({ what, detail }) {
    const isPossible = this.isAway ? POSSIBLE_WHILE_AWAY.includes(what) : what !== 'comeBack';
    if (!isPossible) return;

    const entry = this.note(what, detail);
    const sos = this.app.sos.getSnapshot();
    entry.wasSosButtonShowing = sos.matches('idle') || sos.matches('askingIfHelped');
    entry.before = this.app.setupStore.setup;
    await this[what](detail);
    entry.after = this.app.setupStore.setup;
    entry.storedText = this.phone.storage.read('setup');
  }

  start() {
    this.isAway = false;
    this.app = new App(this.phone);
    this.app.finishStarting();
  }

  kill() {
    const { call, lock, phoneWatch, presence, sos } = this.app;
    for (const part of [call, lock, phoneWatch, presence, sos]) part.stop();
  }

  restart() {
    this.kill();
    this.start();
  }

  wait(milliseconds) {
    return jest.advanceTimersByTimeAsync(milliseconds);
  }

  tapFace(contact) {
    this.app.call.send({ type: 'CHOOSE', contact });
  }

  pressCall() {
    this.app.call.send({ type: 'CALL' });
  }

  pressSos() {
    this.app.startSos(mum);
  }

  practiceSos() {
    this.app.sos.send({ type: 'PRACTICE', contact: mum });
  }

  pressCancel() {
    this.app.call.send({ type: 'CANCEL' });
    this.app.sos.send({ type: 'CANCEL' });
    this.app.sos.send({ type: 'DISMISS' });
  }

  leave() {
    this.isAway = true;
    this.phone.lifecycle.leave();
  }

  comeBack() {
    this.isAway = false;
    this.phone.lifecycle.comeBack();
  }

  moveClock(milliseconds) {
    jest.setSystemTime(Date.now() + milliseconds);
  }

  breakDevice([deviceCall, fault]) {
    const [service, method] = deviceCall.split('.');
    this.phone[service][method] = fault;
  }

  enterPassword(password) {
    this.app.lock.send({ type: 'TRY', password });
  }

  change(change) {
    this.app.setupStore.change(change);
  }

  replaceSetup() {
    this.app.setupStore.replace(emptyPlan);
  }
}

/** Plays a story, waits for what it started, and gives every step and dial in order. */
export async function play({ steps, ...settings }) {
  jest.useFakeTimers({ now: new Date(2027, 0, 5) });
  const player = new Player(settings);
  for (const next of [...steps, { what: 'wait', detail: 10_000 }]) await player.run(next);
  player.kill();
  return player.history;
}
