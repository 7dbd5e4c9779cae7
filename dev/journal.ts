import { createStore } from 'zustand/vanilla';

/** What the stand-ins did, newest first. */
export const journal = createStore(() => ({ lines: [] as string[] }));

export function report(line: string): void {
  journal.setState(({ lines }) => ({ lines: [line, ...lines] }));
}
