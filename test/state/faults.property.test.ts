import * as fc from 'fast-check';
import { readStoredSetup } from '../../src/rules/stored-setup';
import { anyStory, play } from './story';
import { PASSWORD } from '../support/phone';

const INTERRUPTIONS = ['pressCancel', 'leave', 'restart'];

// Every property gets the same stories, so each is played once.
const histories = new Map();

function historyOf(story) {
  const key = fc.stringify(story);
  if (!histories.has(key)) histories.set(key, play(story));
  return histories.get(key);
}

/** Checks each entry of the given kinds in 1,000 stories, with all that came before and after it. */
async function forEvery(kinds, check) {
  let checked = 0;
  const property = fc.asyncProperty(anyStory, async (story) => {
    const history = await historyOf(story);
    history.forEach((entry, index) => {
      if (!kinds.includes(entry.what)) return;
      check(entry, history.slice(0, index), history.slice(index + 1));
      checked += 1;
    });
  });
  await fc.assert(property, { numRuns: 1000, seed: 112 });
  expect(checked).toBeGreaterThan(200);
}

function sinceLast(kinds, entries) {
  return entries.slice(entries.findLastIndex(({ what }) => kinds.includes(what)) + 1);
}

function only(kind, entries) {
  return entries.filter(({ what }) => what === kind);
}

test('no call dials without a confirmation of its own, so none dials twice', () =>
  forEvery(['callDial'], (dial, earlier) => {
    const recent = sinceLast([...INTERRUPTIONS, 'pressSos', 'callDial'], earlier);
    const [tap] = only('tapFace', recent).filter(({ detail }) => detail.phoneE164 === dial.detail);

    expect(only('pressCall', recent).at(-1).at - tap.at).toBeGreaterThanOrEqual(600);
  }));

test('no SOS dials without a whole countdown of its own, so none dials twice', () =>
  forEvery(['sosDial'], (dial, earlier) => {
    const presses = only('pressSos', sinceLast([...INTERRUPTIONS, 'sosDial'], earlier));

    expect(presses.map(({ at }) => dial.at - at)).toContain(5000);
  }));

test('nothing dials late or unseen', () =>
  forEvery(['callDial', 'sosDial'], (dial, earlier) => {
    const press = only(dial.what === 'callDial' ? 'pressCall' : 'pressSos', earlier).at(-1);

    expect(dial.at - press.at).toBeLessThanOrEqual(6000);
    expect(dial.isAway).toBe(false);
  }));

test('an uncancelled SOS always reaches the dialer', () =>
  forEvery(['pressSos'], (press, _, later) => {
    if (!press.wasSosButtonShowing) return;
    const ending = later.find(({ what }) => what === 'sosDial' || INTERRUPTIONS.includes(what));

    expect(ending.at - press.at).toBeLessThanOrEqual(5000);
  }));

test('nothing locked changes without the password', () =>
  forEvery(['change', 'replaceSetup'], ({ before, after }, earlier) => {
    const tries = only('enterPassword', sinceLast(['leave', 'restart'], earlier));
    if (tries.some(({ detail }) => detail === PASSWORD)) return;
    const { lockMode, pageCount, passwordHash } = before.settings;

    expect(after.settings).toMatchObject({ lockMode, pageCount, passwordHash });
    if (lockMode === 'smart')
      expect(after.contacts).toEqual(expect.arrayContaining(before.contacts));
    if (lockMode === 'full') expect(after.contacts).toEqual(before.contacts);
  }));

test('what the app shows was saved, and reads back', () =>
  forEvery(['change', 'replaceSetup', 'enterPassword', 'restart'], ({ after, storedText }) => {
    expect(readStoredSetup(storedText)).toEqual({ ok: true, value: after });
  }));
