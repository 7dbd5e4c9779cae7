import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../state/hooks';
import { CrashScreen } from './crash-screen';

/** Shows the crash screen for an error in drawing, and for one that the phone reports as fatal. */
export function CrashBoundary({ children }: PropsWithChildren): ReactElement {
  const app = useApp();
  const { hasCrashed } = useStore(app.crash);
  if (hasCrashed) return <CrashScreen onRetry={() => app.crash.setState({ hasCrashed: false })} />;
  return <DrawingErrorCatcher onError={() => app.onCrash()}>{children}</DrawingErrorCatcher>;
}

// React catches drawing errors only in a class.
class DrawingErrorCatcher extends Component<PropsWithChildren<{ onError: () => void }>> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  componentDidCatch(): void {
    this.props.onError();
  }

  render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}
