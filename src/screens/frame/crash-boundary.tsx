import type { PropsWithChildren, ReactElement } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../state/hooks';
import { CrashScreen } from './crash-screen';
import { DrawingErrorCatcher } from './drawing-error-catcher';

/** Shows the crash screen for an error in drawing, and for one that the phone reports as fatal. */
export function CrashBoundary({ children }: PropsWithChildren): ReactElement {
  const app = useApp();
  const { hasCrashed } = useStore(app.crash);
  if (hasCrashed) return <CrashScreen onRetry={() => app.crash.setState({ hasCrashed: false })} />;
  return <DrawingErrorCatcher onError={() => app.onCrash()}>{children}</DrawingErrorCatcher>;
}
