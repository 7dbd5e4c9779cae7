import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Permission } from '../../device/permissions';
import { useApp } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Message } from '../../ui/message';
import { useAttempt } from './use-attempt';

/** Says how to allow a denied permission, and leads to where that is done. */
export function PermissionHelp({
  permission,
}: {
  permission: Exclude<Permission, 'call'>;
}): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useApp().device;
  const { attempt, hasFailed } = useAttempt();
  return (
    <>
      <Message tone="warning">{t(`permissions.${permission}`)}</Message>
      <Button
        kind="outlined"
        icon="gear"
        label={t('common.openPhoneSettings')}
        onPress={() => attempt(() => systemSettings.open('app'))}
      />
      {hasFailed && <Message tone="bad">{t('common.didNotWork')}</Message>}
    </>
  );
}
