import { buf as crc32 } from 'crc-32';

/** CRC-32 as eight capital hex digits. It shows damage, not forgery. */
export function checksumOf(bytes: Uint8Array): string {
  const unsigned = crc32(bytes) >>> 0;
  return unsigned.toString(16).toUpperCase().padStart(8, '0');
}
