import { useState } from 'react';
import type { PhotoSource } from '../../device/photos';
import { useApp } from '../../state/hooks';
import { useAttempt } from '../shared/use-attempt';

export interface PhotoActions {
  pick: (source: PhotoSource) => Promise<void>;
  importFrom: (deviceContactId: string) => Promise<void>;
  isCameraDenied: boolean;
  hasFailed: boolean;
}

export function usePhotoActions(): PhotoActions {
  const app = useApp();
  const { attempt, hasFailed } = useAttempt();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function pick(source: PhotoSource): Promise<void> {
    const isDenied = source === 'camera' && (await app.askPermission('camera')) !== 'granted';
    setIsCameraDenied(isDenied);
    if (!isDenied) await attempt(() => app.drafts.pickPhoto(source));
  }

  function importFrom(deviceContactId: string): Promise<void> {
    return attempt(() => app.drafts.importPhotoOf(deviceContactId));
  }

  return { pick, importFrom, isCameraDenied, hasFailed };
}
