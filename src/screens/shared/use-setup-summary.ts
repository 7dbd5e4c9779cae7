import { useTranslation } from 'react-i18next';
import type { TransferPayload } from '../../rules/setup';

/** Such as "7 contacts, Smart lock". */
export function useSetupSummary({ contacts, lockMode }: TransferPayload): string {
  const { t } = useTranslation();
  return t('share.summary', { count: contacts.length, lockMode: t(`lockModes.${lockMode}.name`) });
}
