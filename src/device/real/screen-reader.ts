import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '../feedback';

export class RealScreenReader implements ScreenReader {
  private isEnabled = false;

  constructor() {
    const remember = (isEnabled: boolean): void => {
      this.isEnabled = isEnabled;
    };
    AccessibilityInfo.isScreenReaderEnabled().then(remember, console.warn);
    AccessibilityInfo.addEventListener('screenReaderChanged', remember);
  }

  isOn(): boolean {
    return this.isEnabled;
  }

  announce(text: string): void {
    AccessibilityInfo.announceForAccessibility(text);
  }
}
