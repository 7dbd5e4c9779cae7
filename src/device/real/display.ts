import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Display } from '../feedback';

let requestCount = 0;

export const display: Display = {
  keepAwake() {
    // A tag for each request, so that a screen that closes cannot end the next screen's request.
    requestCount += 1;
    const tag = `request-${requestCount}`;

    activateKeepAwakeAsync(tag).catch(console.warn);
    return () => {
      deactivateKeepAwake(tag).catch(console.warn);
    };
  },
};
