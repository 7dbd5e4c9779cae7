import { LocaleProvider, Stack } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { useHasSetup, useIsUnlocked, useMaySeeDraft } from '../../state/hooks';
import { useDirection } from '../../ui/direction';
import { useTheme } from '../../ui/theme';
import { RouteKeeper } from './route-keeper';

/** No screen slides or swipes away: it is quicker on an old phone, and nothing moves by accident. */
export function PlainStack({ children }: PropsWithChildren): ReactElement {
  const contentStyle = { backgroundColor: useTheme().page };
  return (
    <Stack
      screenOptions={{ headerShown: false, animation: 'none', gestureEnabled: false, contentStyle }}
    >
      {children}
    </Stack>
  );
}

/** Says who may see which route. The router removes a screen as soon as its guard turns false. */
export function Routes(): ReactElement {
  const hasSetup = useHasSetup();
  const isUnlocked = useIsUnlocked();
  const maySeeDraft = useMaySeeDraft();

  return (
    <LocaleProvider direction={useDirection()}>
      <RouteKeeper>
        <PlainStack>
          <Stack.Screen name="index" />
          <Stack.Protected guard={hasSetup}>
            <Stack.Screen name="unlock" />
          </Stack.Protected>
          <Stack.Protected guard={maySeeDraft}>
            <Stack.Screen name="contact" />
          </Stack.Protected>
          <Stack.Protected guard={!hasSetup || isUnlocked}>
            <Stack.Screen name="first-run" />
            <Stack.Screen name="receive" />
          </Stack.Protected>
          <Stack.Protected guard={isUnlocked}>
            <Stack.Screen name="(caretaker)" />
          </Stack.Protected>
        </PlainStack>
      </RouteKeeper>
    </LocaleProvider>
  );
}
