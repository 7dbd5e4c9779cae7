import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Contact } from '../../rules/setup';
import { secondContactOf, sosContactOf } from '../../rules/slots';
import { useApp, useBackButton, useSetup } from '../../state/hooks';
import type { SosAttempt } from '../../state/sos-machine';
import { BigButton } from '../../ui/big-button';
import { useAnnouncement } from '../../ui/feedback';
import { FitText } from '../../ui/fit-text';
import { useCallerWidth, useFrame, useIsShortScreen } from '../../ui/safe-frame';
import { TapGuard } from '../../ui/tap-guard';
import { space, targets, textSizes, useTheme } from '../../ui/theme';
import { usePortrait } from '../shared/contact-face';
import { CANCEL_DISTANCE, useCancelHeight } from './countdown';
import { SosBar, useHeightAboveSos } from './sos-bar';
import { WhatHappened } from './what-happened';

const BUTTON_SHARE_OF_SCREEN = 0.18;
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
  const backHeight = useCancelHeight();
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
        {/* Back covers all of Cancel's place, so a second press on a call button cannot cancel. */}
        <View style={styles.back}>
          <BigButton
            kind="back"
            picture="arrowFatLeft"
            label={t('common.back')}
            height={backHeight}
            onPress={dismiss}
          />
        </View>
      </TapGuard>
      <SosBar />
    </View>
  );
}

function CallButton({ contact, label }: { contact: Contact; label: string }): ReactElement {
  const app = useApp();
  const share = Math.floor(useHeightAboveSos() * BUTTON_SHARE_OF_SCREEN);
  const height = Math.max(targets.caller, Math.min(TALLEST_BUTTON, share));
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
  back: { marginTop: CANCEL_DISTANCE - space.medium - space.small },
  words: { flex: 1, justifyContent: 'center' },
});
