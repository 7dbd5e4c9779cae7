/** For a step that the task at hand can do without. Gives null if the step throws. */
export function attempt<Answer>(step: () => Answer): Answer | null {
  try {
    return step();
  } catch {
    return null;
  }
}
