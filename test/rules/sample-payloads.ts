import * as fc from 'fast-check';

import { shortenName } from '../../src/rules/name';
import { LOCK_MODES } from '../../src/rules/setup';

const FIRST_NAMES =
  'Anna Ben Carla Dev Ella Finn Gina Hugo Iris Jonathan Kim Leo Margaret Noor Omar Pia Rosalind';
const LAST_NAMES = 'Okafor Smith García Nguyen Kowalski Brown Haddad Rossi Müller Patel Johnson';

export function payloadWith(names, changes = {}) {
  return {
    v: 1,
    lockMode: 'smart',
    pageCount: Math.max(1, Math.ceil(names.length / 10)),
    voiceConfirm: true,
    sosSlot: 0,
    contacts: names.map((name, slot) => ({ s: slot, n: name, p: numberFor(slot) })),
    ...changes,
  };
}

export function ordinaryNames(count) {
  const first = FIRST_NAMES.split(' ');
  const last = LAST_NAMES.split(' ');
  return Array.from(
    { length: count },
    (_, index) => `${first[index % first.length]} ${last[index % last.length]}`,
  );
}

/** Thirty random kanji each, which compress as badly as any real names could. */
export function longJapaneseNames(count) {
  const unit = fc.integer({ min: 0x4e00, max: 0x9faf }).map((code) => String.fromCodePoint(code));
  const name = fc.string({ unit, minLength: 30, maxLength: 30 });
  return fc.sample(fc.noBias(name), { seed: 1, numRuns: count });
}

/** Scattered, so that the numbers compress no better than a real family's. */
function numberFor(slot) {
  const digits = String((slot * 73_939_133 + 12_345_678) % 100_000_000).padStart(8, '0');
  return `+336${digits}`;
}

const anyName = fc
  .string({ unit: 'grapheme', minLength: 1, maxLength: 30, size: 'max' })
  .map(shortenName)
  .filter((name) => name !== '');

const anyNumber = fc.oneof(
  fc.nat(1000).map(numberFor),
  fc.constantFrom('112', '15', '#7119', '116117', '+12025550112,,4321#', '+493023125200;17'),
);

export function anyPayload(maxContacts) {
  const contact = fc.record({ s: fc.nat(49), n: anyName, p: anyNumber });
  return fc
    .record({
      lockMode: fc.constantFrom(...LOCK_MODES),
      voiceConfirm: fc.boolean(),
      contacts: fc.uniqueArray(contact, {
        selector: ({ s }) => s,
        maxLength: maxContacts,
        size: 'max',
      }),
    })
    .map((drawn) => ({
      v: 1,
      pageCount: 5,
      sosSlot: drawn.contacts[0]?.s ?? null,
      secondSlot: drawn.contacts[1]?.s,
      ...drawn,
    }));
}
