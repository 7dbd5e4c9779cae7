import emergencyNumbers from './emergency-numbers.json';

/** Three or four digits, perhaps after # or *, or one of Europe's 116 helplines. */
const SHORT_EVERYWHERE = /^(?:[#*]?\d{3,4}|116\d{3})$/;

/** Only those of two or five digits. */
const EMERGENCY_NUMBERS_BY_REGION = new Map(Object.entries(emergencyNumbers));

export function isShortNumber(text: string, region: string): boolean {
  const regional = EMERGENCY_NUMBERS_BY_REGION.get(region) ?? [];
  return SHORT_EVERYWHERE.test(text) || regional.includes(text);
}

export function isShortNumberAnywhere(text: string): boolean {
  const regional = Object.values(emergencyNumbers).flat();
  return SHORT_EVERYWHERE.test(text) || regional.includes(text);
}
