import { CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ScannerProps } from '../scanner';

/** Decodes inside the app. The library's `launchScanner` would use Google Play services. */
export function CameraScanner({ onCode, onError }: ScannerProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      // On Android, `data` is tidied for display and `raw` is the exact text.
      onBarcodeScanned={({ data, raw }) => onCode(raw ?? data)}
      onMountError={() => onError()}
    />
  );
}
