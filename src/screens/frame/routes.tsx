import { useSelector } from '@xstate/react';
import { LocaleProvider, router, Stack, usePathname } from 'expo-router';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import {
  useApp,
  useHasSetup,
  useIsCallShowing,
  useIsSosShowing,
  useIsUnlocked,
  useMaySeeDraft,
} from '../../state/hooks';
import { useDirection } from '../../ui/direction';
import { TapGuard } from '../../ui/tap-guard';
import { useTheme } from '../../ui/theme';
import { showDraft } from '../shared/open-editor';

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

function RouteKeeper({ children }: PropsWithChildren): ReactElement {
  const pathname = usePathname();
  const isCallShowing = useIsCallShowing();
  const isSosShowing = useIsSosShowing();
  useFinishStarting();
  useReturnHome();
  return (
    <TapGuard showing={isCallShowing || isSosShowing ? 'nothing' : pathname}>{children}</TapGuard>
  );
}

function useFinishStarting(): void {
  const app = useApp();
  useEffect(() => {
    // The timer lets the first screen be drawn first.
    const timer = setTimeout(() => {
      if (app.drafts.recover()) showDraft(app);
      app.finishStarting();
    });
    return () => clearTimeout(timer);
  }, [app]);
}

/** Whoever comes next, or comes back from an SOS, finds Home. */
function useReturnHome(): void {
  const app = useApp();
  const isGone = useSelector(app.presence, (presence) => presence.matches('gone'));
  const isRealSos = useSelector(
    app.sos,
    (sos) => sos.matches('counting') && !sos.context.isPractice,
  );
  const shouldBeHome = useHasSetup() && (isGone || isRealSos);

  useEffect(() => {
    // Relocking has already removed any guarded screen, so only a caller's can be left.
    if (shouldBeHome && router.canGoBack()) router.dismissTo('/');
  }, [shouldBeHome]);
}
