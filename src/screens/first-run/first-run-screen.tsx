import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EMPTY_PAYLOAD } from '../../rules/transfer';
import { useApp } from '../../state/hooks';
import { completeFromThisPhone } from '../../state/install-setup';
import { InstallSetup } from '../shared/install-setup';

/** A new phone's setup is an empty one, installed the same way as a copied one. */
export function FirstRunScreen(): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const [emptySetup] = useState(() => completeFromThisPhone(app, EMPTY_PAYLOAD));
  return (
    <InstallSetup incoming={emptySetup} back={{ label: t('common.back'), onPress: router.back }} />
  );
}
