import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { IconName } from '../../ui/icon';
import { IconBadge } from '../../ui/marks';
import { LinkRow } from '../../ui/row';

interface RouteRowProps {
  icon: IconName;
  title: string;
  value?: string;
  route: string;
}

export function RouteRow({ icon, route, ...words }: RouteRowProps): ReactElement {
  return (
    <LinkRow
      {...words}
      leading={<IconBadge icon={icon} />}
      onPress={() => router.navigate(route)}
    />
  );
}
