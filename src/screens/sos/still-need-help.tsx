import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canTryCall } from '../../rules/phone-status';
import type { Contact } from '../../rules/setup';
import { secondContactOf, sosContactOf } from '../../rules/slots';
import { useApp, useBackButton, usePhoneFacts, useSetup } from '../../state/hooks';
import type { SosAttempt } from '../../state/sos-machine';
import { BigButton } from '../../ui/big-button';
import { useAnnouncement } from '../../ui/feedback';
import { FitText } from '../../ui/fit-text';
import { useCallerWidth, useFrame, useIsShortScreen } from '../../ui/safe-frame';
import { TapGuard } from '../../ui/tap-guard';
import { space, targets, textSizes, useTheme } from '../../ui/theme';
import { usePortrait } from '../shared/contact-face';
import { NoticeBanner } from '../shared/notice-banner';
import { useTimeFormat } from '../shared/use-date-format';
import { useFormattedNumber } from '../shared/use-formatted-number';
import { SosBar, useHeightAboveSos } from './sos-bar';

const TALLEST_BUTTON = 156;

interface StillNeedHelpProps {
  /** Whoever was called last. */
  contact: Contact;
  /** Null when the dialer never said what happened. */
  attempt: SosAttempt | null;
}

export function StillNeedHelp({ contact, attempt }: StillNeedHelpProps): ReactElement {
  const { t } = useTranslation();
  const { sos } = useApp();
  const setup = useSetup();
  const { top, bottom, side } = useFrame();
  const titleBox = { width: useCallerWidth(), height: useIsShortScreen() ? 50 : 110 };
  const dismiss = (): void => sos.send({ type: 'DISMISS' });
  useBackButton(dismiss);
  useAnnouncement(t('sos.stillNeedHelp'));

  const helpers = [secondContactOf(setup), sosContactOf(setup)];
  const other = helpers.find((helper) => helper && helper.id !== contact.id);
  const look = {
    backgroundColor: useTheme().page,
    paddingTop: top,
    paddingBottom: bottom,
    paddingHorizontal: side,
  };

  return (
    <View style={[StyleSheet.absoluteFill, look]}>
      <TapGuard showing="question" style={styles.content}>
        <View style={styles.words}>
          <FitText role="heading" bold centered box={titleBox} size={textSizes.callerTitle}>
            {t('sos.stillNeedHelp')}
          </FitText>
          <WhatHappened contact={contact} attempt={attempt} />
        </View>
        <CallButton contact={contact} label={t('sos.callAgain')} />
        {other && <CallButton contact={other} label={t('sos.callSecond', { name: other.name })} />}
        <BigButton
          kind="back"
          picture="arrowFatLeft"
          label={t('common.back')}
          height={targets.caller}
          onPress={dismiss}
        />
      </TapGuard>
      <SosBar />
    </View>
  );
}

/** Says only what the app knows. It cannot know whether anyone answered. */
function WhatHappened({ contact, attempt }: StillNeedHelpProps): ReactElement {
  const { t } = useTranslation();
  const timeFormat = useTimeFormat();
  const status = usePhoneFacts((facts) => facts.status);
  const number = useFormattedNumber(contact.phoneE164);
  const width = useCallerWidth();
  const box = { width, height: useIsShortScreen() ? 68 : 90 };

  if (status.inCall)
    return <NoticeBanner notice="in_call" box={{ width, height: targets.caller }} />;

  function sentenceFor({ result, at }: SosAttempt): string {
    if (!canTryCall(contact.phoneE164, status)) return t('call.noLine');
    if (result === 'refused') return t('call.failed');
    const facts = { name: contact.name, time: timeFormat.format(new Date(at)) };
    return result === 'dialed' ? t('sos.dialed', facts) : t('sos.dialerOpened', facts);
  }

  const mustDialByHand = attempt === null || attempt.result === 'refused';
  return (
    <>
      {attempt && (
        <FitText centered ink="secondary" box={box} size={26}>
          {sentenceFor(attempt)}
        </FitText>
      )}
      {mustDialByHand && (
        <FitText bold centered box={{ width, height: 46 }} size={36}>
          {number}
        </FitText>
      )}
    </>
  );
}

function CallButton({ contact, label }: { contact: Contact; label: string }): ReactElement {
  const app = useApp();
  const fifthOfScreen = Math.floor(useHeightAboveSos() / 5);
  const height = Math.max(targets.caller, Math.min(TALLEST_BUTTON, fifthOfScreen));
  const face = { ...usePortrait(contact), size: Math.floor(height * 0.62) };
  return (
    <BigButton
      kind="call"
      picture={face}
      label={label}
      height={height}
      onPress={() => app.startSos(contact)}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: space.small, paddingHorizontal: space.medium },
  words: { flex: 1, justifyContent: 'center' },
});
