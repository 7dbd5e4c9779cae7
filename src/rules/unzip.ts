import { unzipSync, type UnzipFileInfo } from 'fflate';

import { accept, refuse, type Result } from './result';

/**
 * Unpacks the files whose names have the prefix, by name, from whichever folder they are in. No
 * memory is taken until their declared sizes are known to be within the limit.
 */
export function unzipFiles(
  zip: Uint8Array,
  prefix: string,
  maxBytes: number,
): Result<Map<string, Uint8Array>, 'too_large' | 'unreadable'> {
  function isWanted(entry: UnzipFileInfo): boolean {
    return fileNameOf(entry.name).startsWith(prefix);
  }

  try {
    const entries = listEntries(zip).filter(isWanted);
    if (declaredBytesOf(entries) > maxBytes) return refuse('too_large');

    const unpacked = Object.entries(unzipSync(zip, { filter: isWanted }));
    const files = new Map(unpacked.map(([path, bytes]) => [fileNameOf(path), bytes]));
    const hasNameTwice = files.size < entries.length;
    return hasNameTwice ? refuse('unreadable') : accept(files);
  } catch {
    return refuse('unreadable');
  }
}

/** fflate lists a zip by offering each entry to a filter. */
function listEntries(zip: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(zip, {
    filter: (entry) => {
      entries.push(entry);
      return false;
    },
  });
  return entries;
}

/** An entry that is not compressed is copied at its packed size, whatever else it declares. */
function declaredBytesOf(entries: UnzipFileInfo[]): number {
  return entries.reduce((sum, entry) => sum + Math.max(entry.size, entry.originalSize), 0);
}

/** Some Windows tools part folders with a backslash. */
function fileNameOf(path: string): string {
  const folderEnd = Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\'));
  return path.slice(folderEnd + 1);
}
