import type { AndroidPhone, CallState } from '../../modules/simple-phone';

type CallStateListener = (event: { state: CallState }) => void;

export const sim1 = { id: 'sim-1', packageName: 'com.android.phone' };
export const sim2 = { id: 'sim-2', packageName: 'com.android.phone' };

export const SimState = { unknown: 0, absent: 1, ready: 5 };

export function fail(): never {
  throw new Error('The platform refused.');
}

/** The native module of a phone with one SIM on which all is well, except as given. */
export function fakeAndroidPhone(differences: Partial<AndroidPhone> = {}) {
  const listeners = new Set<CallStateListener>();

  return {
    hasCallPermission: () => true,
    isEmergencyNumber: (number: string) => ['112', '911', '999'].includes(number),
    hasDefaultPhoneAccount: () => true,
    phoneAccounts: () => [sim1],
    placeCall: jest.fn(),
    isInCall: () => false,
    showInCallScreen: jest.fn(),
    setSpeakerOn: jest.fn(),
    isVoiceCapable: () => true,
    simStates: () => [SimState.ready],
    simCountry: () => 'us',
    isFlightModeOn: () => false,
    ringerMode: () => 2,
    isHomeScreen: () => false,
    setHomeActivityEnabled: jest.fn(),
    openSettings: jest.fn(),
    preferredNumberIds: async () => [],
    addListener(_event: string, listener: CallStateListener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    reportCallStates(...states: CallState[]) {
      for (const state of states) {
        listeners.forEach((listener) => listener({ state }));
      }
    },
    ...differences,
  };
}
