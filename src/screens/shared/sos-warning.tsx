import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp, useSosContact } from '../../state/hooks';
import { Note } from '../../ui/message';

/** What would make SOS need one more press, and that no setting of this app can change. */
export function SosWarning(): ReactElement | null {
  const { t } = useTranslation();
  const { calls, device } = useApp();
  const contact = useSosContact();

  if (device.system === 'ios') return <Note tone="soft">{t('readiness.iPhone')}</Note>;
  if (!contact || !calls.isEmergencyNumber(contact)) return null;
  return <Note tone="warning">{t('readiness.emergencyNumber')}</Note>;
}
