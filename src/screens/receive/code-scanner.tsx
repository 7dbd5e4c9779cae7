import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PermissionAnswer } from '../../device/permissions';
import type { TransferPayload } from '../../rules/setup';
import { NO_PARTS, readScannedCode } from '../../rules/small-codes';
import { useApp, useKeepAwake } from '../../state/hooks';
import { Message } from '../../ui/message';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { radii, useTheme } from '../../ui/theme';
import { PermissionHelp } from '../shared/permission-help';

interface CodeScannerProps {
  onSetup: (payload: TransferPayload) => void;
}

export function CodeScanner({ onSetup }: CodeScannerProps): ReactElement | null {
  const app = useApp();
  const [answer, setAnswer] = useState<PermissionAnswer | null>(null);
  useEffect(() => {
    app.askPermission('camera').then(setAnswer);
  }, [app]);

  if (answer === null) return null;
  return answer === 'granted' ? (
    <Viewfinder onSetup={onSetup} />
  ) : (
    <PermissionHelp permission="camera" />
  );
}

function Viewfinder({ onSetup }: CodeScannerProps): ReactElement {
  const { t } = useTranslation();
  const { device, presence } = useApp();
  const { line } = useTheme();
  // The camera reports faster than the screen is drawn, so what it has seen is not React state.
  const collected = useRef(NO_PARTS);
  const lastText = useRef<string | null>(null);
  const [parts, setParts] = useState<{ number: number; total: number } | null>(null);
  const [wasInvalid, setWasInvalid] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  useKeepAwake();

  function onCode(text: string): void {
    if (text === lastText.current) return;
    lastText.current = text;

    const scanned = readScannedCode(collected.current, text);
    setWasInvalid(scanned.kind === 'invalid');
    if (scanned.kind === 'setup') onSetup(scanned.payload);
    if (scanned.kind !== 'part') return;

    // Holding the camera on new parts is not being idle.
    if (scanned.have !== parts?.number) presence.send({ type: 'TOUCHED' });
    collected.current = scanned.progress;
    setParts({ number: scanned.have, total: scanned.total });
  }

  if (hasCameraFailed) return <Message tone="bad">{t('receive.cameraFailed')}</Message>;
  return (
    <>
      {wasInvalid && <Message tone="bad">{t('receive.invalid')}</Message>}
      {parts && <ProgressBar label={t('common.position', parts)} {...parts} />}
      <View style={[styles.viewfinder, { backgroundColor: line }]}>
        <device.Scanner onCode={onCode} onError={() => setHasCameraFailed(true)} />
      </View>
      {parts && (
        <Text centered ink="secondary">
          {t('receive.keepScanning')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flexGrow: 1, minHeight: 220, borderRadius: radii.medium, overflow: 'hidden' },
});
