import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActivityEvent, EventType } from '../../rules/activity';
import type { IconName } from '../../ui/icon';
import { IconBadge } from '../../ui/marks';
import { FactRow } from '../../ui/row';
import type { SurfaceName } from '../../ui/theme';

const badges: Record<EventType, { icon: IconName; surface: SurfaceName }> = {
  launch: { icon: 'deviceMobile', surface: 'soft' },
  call: { icon: 'phone', surface: 'good' },
  sos_call: { icon: 'siren', surface: 'sos' },
  sos_failed: { icon: 'warning', surface: 'sos' },
  sos_cancel: { icon: 'xCircle', surface: 'bad' },
  charging_start: { icon: 'batteryCharging', surface: 'warning' },
  settings_change: { icon: 'gear', surface: 'soft' },
};

export function EventBadge({ type }: { type: EventType }): ReactElement {
  return <IconBadge {...badges[type]} />;
}

export function EventRow({ event, time }: { event: ActivityEvent; time: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <FactRow leading={<EventBadge type={event.type} />} title={wordsFor(event, t)} value={time} />
  );
}

function wordsFor({ type, contactName, outcome }: ActivityEvent, t: TFunction): string {
  const name = contactName ?? '';
  const isCall = type === 'call' || type === 'sos_call';
  if (!isCall) return t(`activity.${type}`, { name });
  return t(`activity.${type}.${outcome ?? 'dialer_opened'}`, { name });
}
