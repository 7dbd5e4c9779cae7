export interface Lifecycle {
  /** On Android this includes screen-off, permission dialogs, the camera and pickers. */
  onLeave(listener: () => void): void;
  /** Follows a leave. It is not called when the app starts. */
  onReturn(listener: () => void): void;
  /** An uncaught error that would otherwise close the app. */
  onCrash(listener: () => void): void;
  /** Gives the system's Back button to the newest listener, until the returned function is called. */
  takeBackButton(listener: () => void): () => void;
}
