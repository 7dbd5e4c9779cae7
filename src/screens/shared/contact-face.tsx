import type { ReactElement } from 'react';
import type { Contact } from '../../rules/setup';
import { useApp } from '../../state/hooks';
import { Face, type Portrait } from '../../ui/face';
import { ROW_PICTURE_SIZE } from '../../ui/marks';

export function usePortrait(contact: Pick<Contact, 'name' | 'photoUri' | 'slotIndex'>): Portrait {
  const photoUrl = useApp().photos.uriOf(contact.photoUri);
  return { name: contact.name, photoUrl, colorIndex: contact.slotIndex };
}

/** A contact's face, at the size of a row. */
export function ContactFace({ contact }: { contact: Contact }): ReactElement {
  return <Face {...usePortrait(contact)} size={ROW_PICTURE_SIZE} />;
}
