const LONG_AGO = '2026-01-01T00:00:00.000Z';

export function contact(name, phoneE164, slotIndex) {
  return {
    id: `id of ${name}`,
    slotIndex,
    name,
    phoneE164,
    photoUri: null,
    deviceContactId: null,
    createdAt: LONG_AGO,
    updatedAt: LONG_AGO,
    lockedAt: LONG_AGO,
  };
}

export const mum = contact('Mum', '+12025550118', 0);
export const grandpa = contact('Grandpa', '+12025550123', 1);
export const dad = contact('Dad', '+12025550161', 3);
export const leoOnPageTwo = contact('Leo', '+12025550152', 10);
export const ambulance = contact('Ambulance', '911', 2);

/** People in the first `count` slots. */
export function crowd(count, nameOf = (slot) => `Friend ${slot + 1}`) {
  return Array.from({ length: count }, (_, slot) =>
    contact(nameOf(slot), `+1202555${String(100 + slot).padStart(4, '0')}`, slot),
  );
}

/** Thirty characters of three bytes each. */
export function longJapaneseName(slot) {
  const characters = Array.from({ length: 30 }, (_, index) => 0x4e00 + slot * 311 + index * 7);
  return String.fromCodePoint(...characters);
}

export function mobile(text) {
  return { text, kind: 'mobile', isPreferred: false };
}

export function landline(text) {
  return { text, kind: 'home', isPreferred: false };
}

/** Someone in the phone's own address book. */
export function acquaintance(name, ...numbers) {
  return { id: `device id of ${name}`, name, numbers, thumbnailUri: `picture of ${name}` };
}

export function acquaintances(count) {
  return Array.from({ length: count }, (_, index) =>
    acquaintance(`Person ${index + 1}`, mobile(`202-555-${String(100 + index).padStart(4, '0')}`)),
  );
}
