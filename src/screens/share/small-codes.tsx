import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TransferPayload } from '../../rules/setup';
import { writeSmallCodes } from '../../rules/small-codes';
import { Text } from '../../ui/text';
import { CodeCard } from './code-card';

// Under three a second, for old cameras and for people who are sensitive to flashing.
const TURN_MS = 350;

export function SmallCodes({ payload }: { payload: TransferPayload }): ReactElement {
  const { t } = useTranslation();
  const codes = useMemo(() => writeSmallCodes(payload), [payload]);
  const [turn, setTurn] = useState(0);

  // Timed from each drawing, so that a slow phone still gives every code its full turn.
  useEffect(() => {
    const timer = setTimeout(() => setTurn(turn + 1), TURN_MS);
    return () => clearTimeout(timer);
  }, [turn]);

  const shownIndex = turn % codes.length;
  return (
    <>
      <CodeCard payload={payload} codes={codes.slice(0, turn + 1)} shownIndex={shownIndex} />
      <Text bold centered>
        {t('common.position', { number: shownIndex + 1, total: codes.length })}
      </Text>
    </>
  );
}
