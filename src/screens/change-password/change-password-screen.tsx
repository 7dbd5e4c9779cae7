import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hashPassword } from '../../rules/password';
import { refuse } from '../../rules/result';
import { bestEffort } from '../../device/best-effort';
import { useApp } from '../../state/hooks';
import type { Saved } from '../../state/setup-store';
import { Message } from '../../ui/message';
import { DoneFooter } from '../shared/done-footer';
import { NewPassword } from '../shared/new-password';
import { Page, useBackToSettings } from '../shared/page';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { device, setupStore } = useApp();
  const back = useBackToSettings();
  const [isChanged, setIsChanged] = useState(false);

  async function save(password: string): Promise<Saved> {
    const salt = bestEffort(device.randomUuid);
    if (salt === undefined) return refuse('not_saved');
    const saved = setupStore.change({
      type: 'setPassword',
      password: hashPassword(password, salt),
    });
    setIsChanged(saved.ok);
    return saved;
  }

  if (!isChanged) return <NewPassword title={t('password.createNew')} back={back} save={save} />;
  return (
    <Page title={t('settings.changePassword')} back={back} footer={<DoneFooter />}>
      <Message tone="good">{t('settings.passwordChanged')}</Message>
    </Page>
  );
}
