import { Asset } from 'expo-asset';
import type { DeviceContact, DeviceNumber } from '../src/rules/device-contact';

function person(name: string, drawing: number | null, ...numbers: string[]): DeviceContact {
  const kinds: DeviceNumber['kind'][] = ['mobile', 'work'];
  return {
    id: name,
    name,
    numbers: numbers.map((text, index) => ({ text, kind: kinds[index], isPreferred: false })),
    thumbnailUri: drawing === null ? null : Asset.fromModule(drawing).uri,
  };
}

/** In the order of their slots. The numbers are from the range that is kept for fiction. */
export const sampleFamily = [
  person('Mum', require('../assets/faces/mum.png'), '(202) 555-0118'),
  person('Grandpa', require('../assets/faces/grandpa.png'), '(202) 555-0123'),
  person('Anna', require('../assets/faces/anna.png'), '(202) 555-0145'),
  person('Dad', require('../assets/faces/dad.png'), '(202) 555-0161', '(202) 555-0162'),
  person('Grandmother', require('../assets/faces/grandmother.png'), '(202) 555-0184'),
  person('Mrs Reid', null, '(202) 555-0133'),
  person('Dr Okafor', require('../assets/faces/dr-okafor.png'), '(202) 555-0127'),
  person('Leo', require('../assets/faces/leo.png'), '(202) 555-0152'),
  person('School', null, '(202) 555-0170'),
  person('Samira', require('../assets/faces/samira.png'), '(202) 555-0196'),
];

export const sampleAddressBook = [
  ...sampleFamily,
  person('Dentist', null, '555-0194'),
  person('Eva Lind', null),
].sort((first, second) => first.name.localeCompare(second.name));

const drawings = sampleFamily.flatMap(({ thumbnailUri }) => thumbnailUri ?? []);
let picturesTaken = 0;

/** What the stand-in camera and gallery give: each drawing in turn. */
export function nextDrawing(): string {
  picturesTaken += 1;
  return drawings[picturesTaken % drawings.length];
}
