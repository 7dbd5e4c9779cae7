import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { bestEffort } from '../../device/best-effort';
import { useApp } from '../../state/hooks';
import { present } from '../../state/present';
import { Button } from '../../ui/button';
import { Message, Note } from '../../ui/message';
import { Page, useBackToSettings } from '../shared/page';
import { useAttempt } from '../shared/use-attempt';

/** "Use as home screen". The choice itself is made on a page of the system's settings. */
export function HomeButtonScreen(): ReactElement {
  const { t } = useTranslation();
  const homeScreen = present(useApp().device.homeScreen);
  const readIsChosen = (): boolean => bestEffort(() => homeScreen.isChosen()) ?? false;
  const [isChosen, setIsChosen] = useState(readIsChosen);
  const { attempt, hasFailed } = useAttempt();

  async function toggle(): Promise<void> {
    await attempt(() => (isChosen ? homeScreen.withdraw() : homeScreen.offer()));
    setIsChosen(readIsChosen());
  }

  const footer = (
    <>
      {hasFailed && <Message tone="bad">{t('common.didNotWork')}</Message>}
      <Button
        icon="house"
        label={isChosen ? t('homeScreen.stop') : t('homeScreen.title')}
        onPress={toggle}
      />
    </>
  );

  return (
    <Page
      title={t('homeScreen.title')}
      advice={isChosen ? t('homeScreen.isOn') : t('homeScreen.what')}
      back={useBackToSettings()}
      footer={footer}
    >
      <Note tone="warning" title={t('homeScreen.dialPad')}>
        {t('homeScreen.emergency')}
      </Note>
    </Page>
  );
}
