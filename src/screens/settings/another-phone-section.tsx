import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../ui/card';
import { RouteRow } from './route-row';

export function AnotherPhoneSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.anotherPhone')}>
      <Card>
        <RouteRow icon="qrCode" title={t('share.title')} route="/share" />
        <RouteRow icon="scan" title={t('receive.title')} route="/receive" />
        <RouteRow icon="fileArrowDown" title={t('backup.title')} route="/backup" />
      </Card>
    </Section>
  );
}
