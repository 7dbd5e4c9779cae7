import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LOCK_MODES } from '../../rules/setup';
import { useSetup } from '../../state/hooks';
import { Card, Section } from '../../ui/card';
import { Message } from '../../ui/message';
import { ChoiceRow } from '../../ui/row';
import { useChange } from '../shared/use-change';

export function LockModeSection(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useSetup();
  const { change, refusal } = useChange();

  return (
    <Section title={t('settings.lockMode')}>
      <Card>
        {LOCK_MODES.map((lockMode) => (
          <ChoiceRow
            key={lockMode}
            role="radio"
            title={t(`lockModes.${lockMode}.name`)}
            detail={t(`lockModes.${lockMode}.detail`)}
            checked={lockMode === settings.lockMode}
            onPress={() => change({ type: 'setPreferences', preferences: { lockMode } })}
          />
        ))}
      </Card>
      {refusal && <Message tone="bad">{refusal}</Message>}
    </Section>
  );
}
