import { useSelector } from '@xstate/react';
import { createContext, use, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import type { Draft } from '../rules/draft';
import type { Contact, Setup } from '../rules/setup';
import { sosContactOf } from '../rules/slots';
import type { App } from './app';
import { bestEffort } from '../device/best-effort';
import { keepAwake } from './keep-awake';
import type { PhoneFacts } from './phone-watch';
import { present } from './present';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  return present(use(AppContext));
}

/** Null until First Run is over. */
export function useSetupIfAny(): Setup | null {
  return useStore(useApp().setupStore.state, (state) => state.setup);
}

export function useSetup(): Setup {
  return present(useSetupIfAny());
}

export function useHasSetup(): boolean {
  return useStore(useApp().setupStore.state, (state) => state.setup !== null);
}

export function useSosContact(): Contact | undefined {
  return useStore(useApp().setupStore.state, ({ setup }) =>
    setup ? sosContactOf(setup) : undefined,
  );
}

export function useIsUnlocked(): boolean {
  return useSelector(useApp().lock, (lock) => lock.matches('unlocked'));
}

export function useDraft(): Draft | null {
  return useStore(useApp().drafts.state, (state) => state.draft);
}

export function useMaySeeDraft(): boolean {
  const isUnlocked = useIsUnlocked();
  return useStore(
    useApp().drafts.state,
    ({ draft }) => draft !== null && (isUnlocked || !draft.isCaretakers),
  );
}

export function usePhoneFacts<Selected>(select: (facts: PhoneFacts) => Selected): Selected {
  return useStore(useApp().phoneWatch.state, select);
}

export function useKeepAwake(): void {
  const { display } = useApp().device;
  useEffect(() => keepAwake(display), [display]);
}

/** Takes the system's Back button from whatever was shown before this component. */
export function useBackButton(onBack: () => void): void {
  const { lifecycle } = useApp().device;
  const onPress = useEffectEvent(onBack);
  useEffect(() => bestEffort(() => lifecycle.takeBackButton(() => onPress())), [lifecycle]);
}

export function useIsCallShowing(): boolean {
  return useSelector(useApp().call, (call) => !call.matches('idle'));
}

export function useIsSosShowing(): boolean {
  return useSelector(useApp().sos, (sos) => !sos.matches('idle'));
}
