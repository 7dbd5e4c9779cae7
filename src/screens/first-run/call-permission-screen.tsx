import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApp, useBackButton } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text, Title } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { ScrollingPage } from '../shared/page';

export function CallPermissionScreen(): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const { background, text } = useTheme().surfaces.call;

  function goOn(): void {
    if (app.isUnlocked()) router.replace('/settings');
  }

  async function ask(): Promise<void> {
    await app.askPermission('call');
    goOn();
  }

  useBackButton(goOn);
  const buttons = (
    <>
      <Button icon="phone" label={t('callPermission.allow')} onPress={ask} />
      <Button kind="outlined" label={t('callPermission.later')} onPress={goOn} />
    </>
  );

  return (
    <ScrollingPage footer={buttons}>
      <View style={styles.content}>
        <View style={[styles.picture, { backgroundColor: background }]}>
          <Icon name="phone" color={text} size={72} />
        </View>
        <Title centered>{t('callPermission.title')}</Title>
        <Text centered ink="secondary">
          {t('callPermission.why')}
        </Text>
      </View>
    </ScrollingPage>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.large },
  picture: { padding: space.section, borderRadius: 60 },
});
