import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { languages } from '../../i18n/languages';
import { useApp, useSetup } from '../../state/hooks';
import { Card, Section } from '../../ui/card';
import { IconBadge } from '../../ui/marks';
import { Message } from '../../ui/message';
import { ChoiceRow, LinkRow } from '../../ui/row';
import { useAttempt } from '../shared/use-attempt';
import { useChange } from '../shared/use-change';
import { RouteRow } from './route-row';

export function ThisPhoneSection(): ReactElement {
  const { t, i18n } = useTranslation();
  const { homeScreen, systemSettings } = useApp().device;
  const { voiceConfirm, defaultRegion } = useSetup().settings;
  const { change, refusal } = useChange();
  const { attempt, hasFailed } = useAttempt();

  return (
    <Section title={t('settings.thisPhone')}>
      {refusal && <Message tone="bad">{refusal}</Message>}
      <Card>
        <ChoiceRow
          role="switch"
          leading={<IconBadge icon="speakerHigh" />}
          title={t('settings.voice')}
          detail={voiceConfirm ? t('common.on') : t('common.off')}
          checked={voiceConfirm}
          onPress={() =>
            change({ type: 'setPreferences', preferences: { voiceConfirm: !voiceConfirm } })
          }
        />
        <RouteRow icon="clock" title={t('settings.activity')} route="/activity" />
        <RouteRow icon="key" title={t('settings.changePassword')} route="/change-password" />
        <RouteRow
          icon="translate"
          title={t('language.title')}
          value={languages[i18n.language].name}
          route="/language"
        />
        <RouteRow
          icon="globe"
          title={t('country.title')}
          value={t(`countries.${defaultRegion}`)}
          route="/country"
        />
        {homeScreen && <RouteRow icon="house" title={t('homeScreen.title')} route="/home-screen" />}
        <LinkRow
          leading={<IconBadge icon="gear" />}
          title={t('common.openPhoneSettings')}
          onPress={() => attempt(() => systemSettings.open('all'))}
        />
      </Card>
      {hasFailed && <Message tone="bad">{t('common.didNotWork')}</Message>}
    </Section>
  );
}
