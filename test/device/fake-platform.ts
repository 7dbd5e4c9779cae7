import { AppState, type AppStateStatus, Platform } from 'react-native';

const appStateListeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  runOnAndroid({ apiLevel: 34 });
  appStateListeners.clear();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export function runOnAndroid({ apiLevel }: { apiLevel: number }) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

export function runOnIphone() {
  jest.replaceProperty(Platform, 'OS', 'ios');
}

export function reportAppStates(...states: AppStateStatus[]) {
  for (const state of states) {
    appStateListeners.forEach((listener) => listener(state));
  }
}
