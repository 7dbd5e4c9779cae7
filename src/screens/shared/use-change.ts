import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Change } from '../../rules/changes';
import type { Setup } from '../../rules/setup';
import { lastFilledSlot, pageOf } from '../../rules/slots';
import { useApp, useSetup } from '../../state/hooks';
import type { Refusal } from '../../state/setup-store';

interface Changer {
  /** Says whether the change was saved. */
  change: (change: Change) => boolean;
  /** Why the last change was not saved, in words. */
  refusal: string | null;
}

export function useChange(): Changer {
  const { t } = useTranslation();
  const { setupStore } = useApp();
  const setup = useSetup();
  const [refused, setRefused] = useState<{ cause: Refusal; setup: Setup } | null>(null);

  function change(wanted: Change): boolean {
    const saved = setupStore.change(wanted);
    setRefused(saved.ok ? null : { cause: saved.cause, setup });
    return saved.ok;
  }

  // A refusal is about one setup. Once that has changed, its cause may be gone.
  if (refused?.setup !== setup) return { change, refusal: null };
  const page = pageOf(lastFilledSlot(setup.contacts));
  return { change, refusal: t(`refusals.${refused.cause}`, { page }) };
}
