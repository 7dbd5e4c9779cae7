import { getCountries, getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js/max';

const FALLBACK_REGION = 'US';

export function regions(): { code: string; callingCode: string }[] {
  return getCountries().map((code) => ({ code, callingCode: getCountryCallingCode(code) }));
}

/** The first candidate that has a numbering plan. Android gives the SIM's country in lower case. */
export function startingRegion(candidates: (string | null)[]): string {
  const codes = candidates.map((candidate) => candidate?.toUpperCase() ?? '');
  return codes.find((code) => isSupportedCountry(code)) ?? FALLBACK_REGION;
}
