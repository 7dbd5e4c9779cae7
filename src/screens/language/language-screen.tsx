import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { languages } from '../../i18n/languages';
import { useSetup } from '../../state/hooks';
import { Card } from '../../ui/card';
import { ChoiceRow } from '../../ui/row';
import { DoneFooter } from '../shared/done-footer';
import { Page, useBackToSettings } from '../shared/page';
import { useChange } from '../shared/use-change';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useSetup();
  const { change, refusal } = useChange();

  function choice(language: string | null, title: string): ReactElement {
    return (
      <ChoiceRow
        key={language}
        role="radio"
        title={title}
        checked={language === settings.language}
        onPress={() => change({ type: 'setPreferences', preferences: { language } })}
      />
    );
  }

  return (
    <Page
      title={t('language.title')}
      back={useBackToSettings()}
      footer={<DoneFooter refusal={refusal} />}
    >
      <Card>
        {choice(null, t('language.followPhone'))}
        {Object.entries(languages).map(([language, { name }]) => choice(language, name))}
      </Card>
    </Page>
  );
}
