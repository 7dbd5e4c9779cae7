import { useSelector } from '@xstate/react';
import { router, usePathname } from 'expo-router';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useApp, useHasSetup, useIsCallShowing, useIsSosShowing } from '../../state/hooks';
import { TapGuard } from '../../ui/tap-guard';
import { showDraft } from '../shared/open-editor';

/** Makes the moves between routes that no button makes, and guards each arrival from a second tap. */
export function RouteKeeper({ children }: PropsWithChildren): ReactElement {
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
