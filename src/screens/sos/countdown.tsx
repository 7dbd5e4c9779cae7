import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Contact } from '../../rules/setup';
import { useApp, useBackButton } from '../../state/hooks';
import { BigButton } from '../../ui/big-button';
import { FitText, useFittedHeight } from '../../ui/fit-text';
import { Icon } from '../../ui/icon';
import { useCallerWidth, useFrame, useIsShortScreen } from '../../ui/safe-frame';
import { TapGuard, useIsSettled } from '../../ui/tap-guard';
import { radii, space, targets, textSizes, useTheme } from '../../ui/theme';
import { CountdownPhoto } from './countdown-photo';

// Cancel keeps this far from where SOS was, so that a second press cannot land on it.
export const CANCEL_DISTANCE = 32;

export function useCancelHeight(): number {
  return useIsShortScreen() ? targets.caller : targets.sos;
}

interface CountdownProps {
  contact: Contact;
  secondsLeft: number;
  isPractice: boolean;
  needsAnotherPress: boolean;
}

export function Countdown({
  contact,
  secondsLeft,
  isPractice,
  needsAnotherPress,
}: CountdownProps): ReactElement {
  const { t } = useTranslation();
  const { device, sos } = useApp();
  const { background, text } = useTheme().surfaces.sos;
  const frame = useFrame();
  const width = useCallerWidth();
  const isShort = useIsShortScreen();
  const cancel = (): void => sos.send({ type: 'CANCEL' });
  // Android's Back button lies just below SOS, where a second press can slip.
  const isSettled = useIsSettled('countdown');
  useBackButton(() => {
    if (isSettled) cancel();
  });

  const title = t('call.calling', { name: contact.name });
  const titleBox = { width, height: isShort ? 70 : 110 };
  const speakerPromise = device.system === 'android' ? t('sos.onSpeaker') : '';
  const detail = needsAnotherPress ? t('sos.thenPressDial') : speakerPromise;
  const detailBox = { width, height: 46 };
  const wordsHeight =
    useFittedHeight(title, titleBox, textSizes.callerButton) +
    useFittedHeight(detail, detailBox, textSizes.caller) +
    space.large;
  const cancelHeight = useCancelHeight();
  const controlsHeight = wordsHeight + cancelHeight + CANCEL_DISTANCE + targets.sos;

  return (
    <TapGuard
      showing="countdown"
      style={[StyleSheet.absoluteFill, styles.screen, { backgroundColor: background }]}
    >
      <CountdownPhoto
        contact={contact}
        secondsLeft={secondsLeft}
        height={frame.top + frame.height - controlsHeight}
      />
      <View style={{ width }}>
        <View style={[styles.words, { height: wordsHeight }]}>
          <FitText
            role="heading"
            bold
            centered
            color={text}
            box={titleBox}
            size={textSizes.callerButton}
          >
            {title}
          </FitText>
          <FitText centered color={text} box={detailBox} size={textSizes.caller}>
            {detail}
          </FitText>
        </View>
        <View style={{ height: cancelHeight + CANCEL_DISTANCE }}>
          {secondsLeft > 0 && (
            <BigButton
              kind="onSos"
              picture="xCircle"
              label={t('common.cancel')}
              height={cancelHeight}
              onPress={cancel}
            />
          )}
        </View>
        <StatusStrip isPractice={isPractice} />
      </View>
    </TapGuard>
  );
}

/** Lies where the SOS button was, and does nothing when pressed. */
function StatusStrip({ isPractice }: { isPractice: boolean }): ReactElement {
  const { t } = useTranslation();
  const { background, text } = useTheme().surfaces[isPractice ? 'warning' : 'sos'];
  const box = { width: useCallerWidth() - 72, height: targets.caller };
  return (
    <View style={[styles.strip, { backgroundColor: background }]}>
      <Icon name={isPractice ? 'info' : 'siren'} color={text} size={32} />
      <FitText bold color={text} box={box} size={textSizes.caller}>
        {isPractice ? t('sos.practice') : t('sos.started')}
      </FitText>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center' },
  words: { justifyContent: 'center' },
  strip: {
    height: targets.sos,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.medium,
    paddingHorizontal: space.medium,
    borderRadius: radii.large,
  },
});
