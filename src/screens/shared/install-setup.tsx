import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Backup } from '../../rules/backup-file';
import { useApp } from '../../state/hooks';
import { installSetup } from '../../state/install-setup';
import type { Saved } from '../../state/setup-store';
import { NewPassword } from './new-password';
import type { WayBack } from './page';

/** The last step of First Run and of copying: the password, the one write, and on to Settings. */
export function InstallSetup({
  incoming,
  back,
}: {
  incoming: Backup;
  back: WayBack;
}): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const [isFirstRun] = useState(app.setupStore.setup === null);

  function goOn(): void {
    const mustAskToCall = isFirstRun && app.phoneWatch.readStatus().callPermission === false;
    if (mustAskToCall) router.replace('/call-permission');
    else router.dismissTo('/settings');
  }

  async function save(password: string): Promise<Saved> {
    const saved = await installSetup(app, incoming, password);
    if (saved.ok && app.isUnlocked()) goOn();
    return saved;
  }

  return (
    <NewPassword
      title={isFirstRun ? t('password.create') : t('password.createNew')}
      back={back}
      save={save}
    />
  );
}
