import type { Lifecycle } from '../../src/device/lifecycle';

type Listener = () => void;

export class FakeLifecycle implements Lifecycle {
  private leaveListener?: Listener;
  private returnListener?: Listener;
  private crashListener?: Listener;
  private backListeners: Listener[] = [];

  onLeave(listener: Listener): void {
    this.leaveListener = listener;
  }

  onReturn(listener: Listener): void {
    this.returnListener = listener;
  }

  onCrash(listener: Listener): void {
    this.crashListener = listener;
  }

  takeBackButton(listener: Listener): () => void {
    this.backListeners.push(listener);
    return () => {
      this.backListeners = this.backListeners.filter((other) => other !== listener);
    };
  }

  leave(): void {
    this.leaveListener?.();
  }

  comeBack(): void {
    this.returnListener?.();
  }

  crash(): void {
    this.crashListener?.();
  }

  /** Like Android, it leaves the app if nobody takes the button. */
  pressBack(): void {
    const listener = this.backListeners.at(-1);
    if (listener) listener();
    else this.leave();
  }
}
