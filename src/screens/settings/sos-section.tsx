import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sosContactOf } from '../../rules/slots';
import { useApp, useSetup } from '../../state/hooks';
import { Card, Section } from '../../ui/card';
import { IconBadge } from '../../ui/marks';
import { LinkRow } from '../../ui/row';
import { HelperRow, SecondPersonRow } from '../shared/helper-row';

export function SosSection(): ReactElement {
  const { t } = useTranslation();
  const { sos } = useApp();
  const contact = sosContactOf(useSetup());

  return (
    <Section title={t('common.sos')}>
      <Card>
        <HelperRow title={t('settings.sosContact')} contact={contact} route="/sos-contact" />
        {contact && <SecondPersonRow />}
        {contact && (
          <LinkRow
            leading={<IconBadge icon="siren" surface="bad" />}
            title={t('settings.practice')}
            detail={t('settings.practiceDetail')}
            onPress={() => sos.send({ type: 'PRACTICE', contact })}
          />
        )}
      </Card>
    </Section>
  );
}
