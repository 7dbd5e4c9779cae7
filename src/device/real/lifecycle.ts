import { AppState, BackHandler } from 'react-native';

import type { Lifecycle } from '../lifecycle';

// iOS also reports `inactive`, for its call prompt and the control centre. That is not leaving.
export const lifecycle: Lifecycle = {
  onLeave(listener) {
    AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        listener();
      }
    });
  },

  onReturn(listener) {
    let hasLeft = false;
    AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        hasLeft = true;
      } else if (state === 'active' && hasLeft) {
        hasLeft = false;
        listener();
      }
    });
  },

  onCrash(listener) {
    const report = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      // React Native closes the app, and SOS with it, for an error that is reported as fatal.
      report(error, false);
      if (isFatal) {
        listener();
      }
    });
  },

  takeBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
