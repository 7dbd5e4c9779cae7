import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useApp, useIsCallShowing, useIsSosShowing } from '../../state/hooks';
import { useFrame } from '../../ui/safe-frame';
import { CallScreen } from '../call/call-screen';
import { PlainCountdown } from '../sos/plain-countdown';
import { SosBar, useSosUnderSecondFinger } from '../sos/sos-bar';
import { SosScreen } from '../sos/sos-screen';
import { CrashBoundary } from './crash-boundary';
import { DrawingErrorCatcher } from './drawing-error-catcher';

/**
 * The call and SOS screens are not routes. They lie over the router for as long as their machines
 * say so, which means that no link opens them and no broken route takes SOS with it.
 */
export function Layers({ children: routes }: PropsWithChildren): ReactElement {
  const { presence } = useApp();
  const { top, bottom, side } = useFrame();
  const isCallShowing = useIsCallShowing();
  const isSosShowing = useIsSosShowing();
  const checkForSos = useSosUnderSecondFinger();

  function onTouchStart({ nativeEvent }: GestureResponderEvent): void {
    presence.send({ type: 'TOUCHED' });
    checkForSos(nativeEvent);
  }

  return (
    <View style={styles.fill} onTouchStart={onTouchStart}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { marginTop: top, marginBottom: bottom, marginHorizontal: side }]}
      >
        <Covered isCovered={isSosShowing}>
          <View style={styles.fill}>
            <CrashBoundary>
              <Covered isCovered={isCallShowing}>{routes}</Covered>
              {isCallShowing && <CallScreen />}
            </CrashBoundary>
          </View>
          <SosBar />
        </Covered>
      </KeyboardAvoidingView>
      {isSosShowing && (
        <DrawingErrorCatcher fallback={<PlainCountdown />}>
          <SosScreen />
        </DrawingErrorCatcher>
      )}
    </View>
  );
}

/** Keeps screen readers out of what another layer hides. */
function Covered({ isCovered, children }: PropsWithChildren<{ isCovered: boolean }>): ReactElement {
  return (
    <View collapsable={false} aria-hidden={isCovered} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
