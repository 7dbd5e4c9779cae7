import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSosContact } from '../../state/hooks';
import { BigButton } from '../../ui/big-button';
import { useAnnouncement } from '../../ui/feedback';
import { FitText } from '../../ui/fit-text';
import { useCallerWidth } from '../../ui/safe-frame';
import { TapGuard } from '../../ui/tap-guard';
import { space, targets, textSizes } from '../../ui/theme';

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const width = useCallerWidth();
  const hasSos = useSosContact() !== undefined;
  useAnnouncement(t('crash.title'));

  return (
    <TapGuard showing="crash" style={styles.screen}>
      <View style={styles.words}>
        <FitText
          role="heading"
          bold
          centered
          box={{ width, height: 170 }}
          size={textSizes.callerTitle}
        >
          {t('crash.title')}
        </FitText>
        {hasSos && (
          <FitText centered ink="secondary" box={{ width, height: 90 }} size={textSizes.caller}>
            {t('crash.sosWorks')}
          </FitText>
        )}
      </View>
      <BigButton
        kind="back"
        picture="house"
        label={t('crash.retry')}
        height={targets.sos}
        onPress={onRetry}
      />
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  screen: { paddingHorizontal: space.medium },
  words: { flex: 1, justifyContent: 'center', gap: space.medium },
});
