import { formatPhoneNumber } from '../../rules/stored-number';
import { keepLeftToRight } from '../../rules/text-direction';
import { useSetup } from '../../state/hooks';
import { useDirection } from '../../ui/direction';

/** A stored number as people in the phone's country write it. */
export function useFormattedNumber(stored: string): string {
  const { defaultRegion } = useSetup().settings;
  return keepLeftToRight(formatPhoneNumber(stored, defaultRegion), useDirection());
}
