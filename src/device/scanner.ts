import type { ComponentType } from 'react';

export interface ScannerProps {
  /** Called many times a second for as long as a QR code is in view. */
  onCode: (text: string) => void;
  /** The camera could not start. */
  onError: () => void;
}

/** A camera view that fills its parent. */
export type Scanner = ComponentType<ScannerProps>;
