import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StoredCause } from '../../rules/stored-document';
import { useApp } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Message } from '../../ui/message';
import { Text, Title } from '../../ui/text';
import { space } from '../../ui/theme';
import { ScrollingPage } from '../shared/page';

export function RecoveryScreen({ cause }: { cause: StoredCause }): ReactElement {
  const { t } = useTranslation();
  const { setupStore } = useApp();
  const [hasFailed, setHasFailed] = useState(false);

  function startAgain(): void {
    const started = setupStore.startAgain();
    setHasFailed(!started.ok);
  }

  const footer = (
    <>
      {hasFailed && <Message tone="bad">{t('refusals.not_saved')}</Message>}
      <Button label={t('recovery.startAgain')} onPress={startAgain} />
    </>
  );

  return (
    <ScrollingPage footer={footer}>
      <View style={styles.content}>
        <Title>{t('recovery.title')}</Title>
        <Message tone="warning">{t(`recovery.${cause}`)}</Message>
        <Text ink="secondary">{t('recovery.kept')}</Text>
      </View>
    </ScrollingPage>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: space.large },
});
