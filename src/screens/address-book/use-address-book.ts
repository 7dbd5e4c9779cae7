import { useEffect, useMemo, useState } from 'react';
import { createContactSearch } from '../../rules/address-book';
import type { DeviceContact } from '../../rules/device-contact';
import type { App } from '../../state/app';
import { withDeadline } from '../../device/best-effort';
import { useApp } from '../../state/hooks';

/** Why the list is empty. */
export type Emptiness = 'loading' | 'denied' | 'failed' | 'empty' | 'noMatch';

interface Book {
  people: DeviceContact[];
  whenNobodyIsFound: Emptiness;
}

/** Reads the phone's address book once, and gives the people who match the query. */
export function useAddressBook(query: string): {
  matches: DeviceContact[];
  emptiness: Emptiness | null;
} {
  const app = useApp();
  const [book, setBook] = useState<Book>({ people: [], whenNobodyIsFound: 'loading' });
  useEffect(() => {
    readBook(app).then(setBook);
  }, [app]);

  const search = useMemo(() => createContactSearch(book.people), [book]);
  const matches = useMemo(() => search(query), [search, query]);
  return { matches, emptiness: matches.length === 0 ? book.whenNobodyIsFound : null };
}

async function readBook(app: App): Promise<Book> {
  const answer = await app.askPermission('contacts');
  if (answer !== 'granted') return { people: [], whenNobodyIsFound: 'denied' };
  try {
    const people = await withDeadline(app.device.addressBook.list());
    return { people, whenNobodyIsFound: people.length === 0 ? 'empty' : 'noMatch' };
  } catch {
    return { people: [], whenNobodyIsFound: 'failed' };
  }
}
