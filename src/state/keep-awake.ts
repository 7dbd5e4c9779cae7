import type { Display } from '../device/feedback';
import { bestEffort } from '../device/best-effort';

/** Keeps the screen on until the returned function is called, if the phone lets it. */
export function keepAwake(display: Display): () => void {
  const release = bestEffort(() => display.keepAwake());
  return () => {
    if (release) bestEffort(release);
  };
}
