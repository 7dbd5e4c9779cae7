import { useSelector } from '@xstate/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { callStageOf } from '../../state/call-machine';
import { useApp, useBackButton } from '../../state/hooks';
import { BigButton } from '../../ui/big-button';
import { useIsShortScreen } from '../../ui/safe-frame';
import { TapGuard } from '../../ui/tap-guard';
import { space, targets, useTheme } from '../../ui/theme';
import { useHeightAboveSos } from '../sos/sos-bar';
import { CallStatus } from './call-status';
import { Callee } from './callee';

/** Call Confirm and what follows it. The face stays put, and nothing can be pressed where Call was. */
export function CallScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { call } = useApp();
  const { page } = useTheme();
  const contact = useSelector(call, (snapshot) => snapshot.context.contact);
  const stage = useSelector(call, callStageOf);
  const height = useHeightAboveSos();
  const isShort = useIsShortScreen();
  const cancel = (): void => call.send({ type: 'CANCEL' });
  useBackButton(cancel);
  if (!contact) return null;

  const gap = isShort ? space.small : 20;
  const backHeight = isShort ? targets.caller : targets.sos;
  const distanceFromSos = isShort ? 0 : gap;
  const calleeHeight = height - targets.call - backHeight - 2 * gap - distanceFromSos;
  const isCalling = stage === 'announcing' || stage === 'hinting' || stage === 'dialing';

  return (
    <TapGuard
      showing="call"
      style={[StyleSheet.absoluteFill, styles.screen, { gap, backgroundColor: page }]}
    >
      <Callee contact={contact} isCalling={isCalling} height={calleeHeight} />
      {stage === 'confirming' ? (
        <BigButton
          kind="call"
          picture="phone"
          label={t('call.call')}
          height={targets.call}
          onPress={() => call.send({ type: 'CALL' })}
        />
      ) : (
        <View style={styles.status}>
          <CallStatus stage={stage} contact={contact} />
        </View>
      )}
      {stage !== 'dialing' && (
        <BigButton
          kind="back"
          picture={isCalling ? 'xCircle' : 'arrowFatLeft'}
          label={isCalling ? t('common.cancel') : t('common.back')}
          height={backHeight}
          onPress={cancel}
        />
      )}
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  screen: { paddingHorizontal: space.medium },
  status: { height: targets.call, alignItems: 'center', justifyContent: 'center' },
});
