import { createContext, use, useEffect } from 'react';

/** How the controls reach the phone without knowing it. */
export interface Feedback {
  onPress(): void;
  onType(): void;
  announce(text: string): void;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error('Controls must be inside FeedbackContext');
  return feedback;
}

/** Tells a screen reader the text when it appears or changes. */
export function useAnnouncement(text: string | null): void {
  const { announce } = useFeedback();
  useEffect(() => {
    if (text) announce(text);
  }, [announce, text]);
}
