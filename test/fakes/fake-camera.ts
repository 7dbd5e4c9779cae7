import { useEffect } from 'react';
import type { Scanner, ScannerProps } from '../../src/device/scanner';

export class FakeCamera {
  /** The scanner that is on the screen, if any. */
  view: ScannerProps | null = null;

  open(view: ScannerProps): () => void {
    this.view = view;
    return () => {
      this.view = null;
    };
  }
}

export function scannerOn(camera: FakeCamera): Scanner {
  return function FakeScanner(view: ScannerProps): null {
    useEffect(() => camera.open(view), [view]);
    return null;
  };
}
