import { Component, type ReactNode } from 'react';

interface DrawingErrorCatcherProps {
  fallback?: ReactNode;
  onError?: () => void;
  children: ReactNode;
}

// React catches drawing errors only in a class.
export class DrawingErrorCatcher extends Component<DrawingErrorCatcherProps> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  componentDidCatch(): void {
    this.props.onError?.();
  }

  render(): ReactNode {
    return this.state.hasFailed ? this.props.fallback : this.props.children;
  }
}
