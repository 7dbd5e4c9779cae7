import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApp, useBackButton } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Title } from '../../ui/text';
import { space } from '../../ui/theme';
import { ScrollingPage } from '../shared/page';
import { AnotherPhoneSection } from './another-phone-section';
import { LockModeSection } from './lock-mode-section';
import { PeopleSection } from './people-section';
import { ReadinessCard } from './readiness-card';
import { SosSection } from './sos-section';
import { SosWarning } from '../shared/sos-warning';
import { ThisPhoneSection } from './this-phone-section';

/** Memoized, because the router draws a screen again whenever another opens over it. */
export const SettingsScreen = memo(function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { lock } = useApp();
  // Locking is all it takes: the router then removes every caretaker's screen.
  const exit = (): void => lock.send({ type: 'LOCK' });
  useBackButton(exit);

  return (
    <ScrollingPage>
      <View style={styles.header}>
        <Title>{t('settings.title')}</Title>
        <Button kind="soft" icon="lock" label={t('settings.exit')} onPress={exit} />
      </View>
      <ReadinessCard />
      <SosWarning />
      <PeopleSection />
      <LockModeSection />
      <SosSection />
      <ThisPhoneSection />
      <AnotherPhoneSection />
    </ScrollingPage>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.small,
  },
});
