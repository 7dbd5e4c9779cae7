import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Backup } from '../../rules/backup-file';
import { formatPhoneNumber } from '../../rules/stored-number';
import { useSetupIfAny } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Face } from '../../ui/face';
import { useAnnouncement } from '../../ui/feedback';
import { ROW_PICTURE_SIZE, SosBadge } from '../../ui/marks';
import { Note } from '../../ui/message';
import { FactRow } from '../../ui/row';
import { space } from '../../ui/theme';
import { InstallSetup } from '../shared/install-setup';
import { Page, type WayBack } from '../shared/page';
import { useSetupSummary } from '../shared/use-setup-summary';

/** Shows all that a code or a file holds. Nothing changes until the new password is set. */
export function IncomingSetup({
  incoming,
  back,
}: {
  incoming: Backup;
  back: WayBack;
}): ReactElement {
  const { t } = useTranslation();
  const current = useSetupIfAny();
  const summary = useSetupSummary(incoming.payload);
  const [isAccepted, setIsAccepted] = useState(false);
  useAnnouncement(summary);

  if (isAccepted) {
    return (
      <InstallSetup
        incoming={incoming}
        back={{ label: t('common.back'), onPress: () => setIsAccepted(false) }}
      />
    );
  }
  return (
    <Page
      title={summary}
      advice={incoming.photos.size > 0 ? t('receive.withPhotos') : t('receive.noPhotos')}
      back={back}
    >
      <People incoming={incoming} />
      <View style={styles.question}>
        {current ? (
          <Note tone="warning" title={t('receive.question')}>
            {t('receive.removes', { count: current.contacts.length })}
          </Note>
        ) : (
          <Note tone="soft">{t('receive.nextPassword')}</Note>
        )}
        <Button
          label={current ? t('receive.replace') : t('receive.use')}
          onPress={() => setIsAccepted(true)}
        />
        {current && <Button kind="outlined" label={t('receive.keep')} onPress={router.back} />}
      </View>
    </Page>
  );
}

function People({ incoming: { payload, defaultRegion } }: { incoming: Backup }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      {payload.contacts.map(({ s: slotIndex, n: name, p: number }) => (
        <FactRow
          key={slotIndex}
          leading={
            <Face name={name} photoUrl={null} colorIndex={slotIndex} size={ROW_PICTURE_SIZE} />
          }
          title={name}
          detail={formatPhoneNumber(number, defaultRegion)}
          value={slotIndex === payload.secondSlot && t('settings.secondPerson')}
          mark={slotIndex === payload.sosSlot && <SosBadge label={t('common.sos')} />}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  question: { marginTop: 'auto', gap: space.small },
});
