import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import type { IconName } from '../../ui/icon';
import { IconBadge } from '../../ui/marks';
import { Text, Title } from '../../ui/text';
import { space } from '../../ui/theme';
import { ScrollingPage } from '../shared/page';
import { FamilyPicture } from './family-picture';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const buttons = (
    <>
      <Button
        icon="deviceMobile"
        label={t('welcome.start')}
        onPress={() => router.navigate('/first-run')}
      />
      <Button
        kind="outlined"
        icon="qrCode"
        label={t('receive.title')}
        onPress={() => router.navigate('/receive')}
      />
    </>
  );

  return (
    <ScrollingPage footer={buttons}>
      <View style={styles.content}>
        <FamilyPicture />
        <Title centered>{t('welcome.title')}</Title>
        <Text centered ink="secondary">
          {t('welcome.message')}
        </Text>
        <View style={styles.promises}>
          <Assurance icon="clock" text={t('welcome.quick')} />
          <Assurance icon="wifiSlash" text={t('welcome.offline')} />
          <Assurance icon="shieldCheck" text={t('welcome.private')} />
        </View>
      </View>
    </ScrollingPage>
  );
}

function Assurance({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.assurance}>
      <IconBadge icon={icon} />
      <Text>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.medium },
  promises: { maxWidth: '100%', gap: 6 },
  assurance: { flexDirection: 'row', alignItems: 'center', gap: space.medium },
});
