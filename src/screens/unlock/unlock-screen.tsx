import { useSelector } from '@xstate/react';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApp, useBackButton, useIsUnlocked, useMaySeeDraft } from '../../state/hooks';
import { BigButton } from '../../ui/big-button';
import { useAnnouncement } from '../../ui/feedback';
import { Icon } from '../../ui/icon';
import { useIsShortScreen } from '../../ui/safe-frame';
import { Heading, Text, Title } from '../../ui/text';
import { space, targets, useTheme } from '../../ui/theme';
import { ScrollingPage } from '../shared/page';
import { PasswordPad } from '../shared/password-pad';
import { useHeightAboveSos } from '../sos/sos-bar';

// On the smallest phones the title gives way, so that the whole keypad shows above SOS.
const HEIGHT_WITH_TITLE = 450;

export function UnlockScreen(): ReactElement {
  const { t } = useTranslation();
  const { lock } = useApp();
  const { then } = useLocalSearchParams();
  const { inks } = useTheme();
  const isShort = useIsShortScreen();
  const hasRoomForTitle = useHeightAboveSos() >= HEIGHT_WITH_TITLE;
  const isUnlocked = useIsUnlocked();
  const maySeeDraft = useMaySeeDraft();
  const secondsBlocked = useSelector(lock, ({ context }) => context.lockout.unlockBlockedSeconds);
  const [wasWrong, setWasWrong] = useState(false);
  useBackButton(router.back);

  if (isUnlocked)
    return <Redirect href={then === 'contact' && maySeeDraft ? '/contact' : '/settings'} />;

  function tryPassword(password: string): void {
    lock.send({ type: 'TRY', password });

    setWasWrong(lock.getSnapshot().matches('locked'));
  }

  const Headline = isShort ? Heading : Title;
  return (
    <ScrollingPage>
      <View style={styles.content}>
        <BigButton
          kind="back"
          picture="arrowFatLeft"
          label={t('common.back')}
          height={targets.caller}
          onPress={router.back}
        />
        <View style={styles.words}>
          {hasRoomForTitle && (
            <View style={styles.title}>
              <Icon name="lock" color={inks.action} size={28} />
              <Headline>{t('unlock.title')}</Headline>
            </View>
          )}
          {secondsBlocked > 0 ? (
            <Blocked seconds={secondsBlocked} />
          ) : (
            <Prompt wasWrong={wasWrong} />
          )}
        </View>
        <PasswordPad
          submitLabel={t('unlock.submit')}
          submitIcon="lockOpen"
          onSubmit={tryPassword}
          onDigit={() => setWasWrong(false)}
          disabled={secondsBlocked > 0}
        />
      </View>
    </ScrollingPage>
  );
}

function Prompt({ wasWrong }: { wasWrong: boolean }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(wasWrong ? t('unlock.wrong') : null);
  return (
    <Text centered bold={wasWrong} ink={wasWrong ? 'bad' : 'secondary'}>
      {wasWrong ? t('unlock.wrong') : t('unlock.prompt')}
    </Text>
  );
}

function Blocked({ seconds }: { seconds: number }): ReactElement {
  const { t } = useTranslation();
  // A screen reader hears the wait once, not every second.
  const [secondsAtFirst] = useState(seconds);
  useAnnouncement(t('unlock.blocked', { count: secondsAtFirst }));
  return (
    <Text centered bold ink="bad">
      {t('unlock.blocked', { count: seconds })}
    </Text>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 6 },
  words: { flexGrow: 1, justifyContent: 'flex-end' },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.small },
});
