import { formatPhoneNumber } from '../../rules/stored-number';
import { useSetup } from '../../state/hooks';

/** A stored number as people in the phone's country write it. */
export function useFormattedNumber(stored: string): string {
  const { defaultRegion } = useSetup().settings;
  return formatPhoneNumber(stored, defaultRegion);
}
