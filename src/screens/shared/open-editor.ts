import { router } from 'expo-router';
import type { App } from '../../state/app';

export function openEditor(app: App, slotIndex: number): void {
  app.drafts.open(slotIndex, app.isUnlocked());
  showDraft(app);
}

/** Goes to the Contact Editor, by way of Unlock where the lock rule wants the password. */
export function showDraft(app: App): void {
  const needsPassword = app.drafts.draft?.isCaretakers && !app.isUnlocked();
  router.navigate(needsPassword ? '/unlock?then=contact' : '/contact');
}
