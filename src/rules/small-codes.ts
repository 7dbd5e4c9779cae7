import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { base32 } from 'rfc4648';

import { checksumOf } from './checksum';
import { MAX_PAYLOAD_BYTES, readPayloadJson, writePayloadJson } from './payload-json';
import type { TransferPayload } from './setup';
import { readSetupCode, type SetupCode } from './setup-code';

/**
 * QR version 11 at level M holds 366 characters if all are capitals, digits or a few marks, which
 * is why the data is in base32. The heading takes up to 21.
 */
const MAX_DATA_PER_PART = 340;

/** `SP1:checksum:number/total:data`. The checksum is of all the data, and so names the setup. */
const PART = /^SP1:([0-9A-F]{8}):([1-9]\d{0,2})\/([1-9]\d{0,2}):([A-Z2-7]+)$/;

interface Part {
  checksum: string;
  number: number;
  total: number;
  data: string;
}

/** Every part seen so far, of whichever setup. */
export type ScanProgress = readonly Part[];

export const NO_PARTS: ScanProgress = [];

export type ScannedCode =
  | { kind: 'setup'; payload: TransferPayload }
  | { kind: 'part'; progress: ScanProgress; have: number; total: number }
  | { kind: 'invalid' };

export function writeSmallCodes(payload: TransferPayload): SetupCode[] {
  const packed = deflateSync(strToU8(writePayloadJson(payload)), { level: 9 });
  const checksum = checksumOf(packed);
  const allData = base32.stringify(packed, { pad: false });
  const total = Math.ceil(allData.length / MAX_DATA_PER_PART);
  const dataPerPart = Math.ceil(allData.length / total);

  return Array.from({ length: total }, (_, index) => {
    const data = allData.slice(index * dataPerPart, (index + 1) * dataPerPart);
    return { text: `SP1:${checksum}:${index + 1}/${total}:${data}`, errorCorrection: 'M' };
  });
}

/** Reads whatever the camera sees: a whole setup code, one small code, or something else. */
export function readScannedCode(progress: ScanProgress, text: string): ScannedCode {
  const part = parsePart(text);
  if (part) return addPart(progress, part);

  const code = readSetupCode(text);
  return code.ok ? { kind: 'setup', payload: code.value } : { kind: 'invalid' };
}

function parsePart(text: string): Part | undefined {
  const match = PART.exec(text.trim());
  if (!match) return undefined;

  const [, checksum, number, total, data] = match;
  const part = { checksum, number: Number(number), total: Number(total), data };
  return part.number <= part.total && data.length <= MAX_DATA_PER_PART ? part : undefined;
}

function addPart(earlier: ScanProgress, part: Part): ScannedCode {
  // The newest reading of a part wins, so the next round mends a misread one.
  const others = earlier.filter((seen) => !isSameSetup(seen, part) || seen.number !== part.number);
  const progress = [...others, part];
  const parts = progress.filter((seen) => isSameSetup(seen, part));
  if (parts.length < part.total) {
    return { kind: 'part', progress, have: parts.length, total: part.total };
  }

  const payload = joinParts(parts);
  return payload ? { kind: 'setup', payload } : { kind: 'invalid' };
}

function isSameSetup(first: Part, second: Part): boolean {
  return first.checksum === second.checksum && first.total === second.total;
}

function joinParts(parts: Part[]): TransferPayload | undefined {
  const inOrder = [...parts].sort((first, second) => first.number - second.number);
  const allData = inOrder.map((part) => part.data).join('');
  try {
    const packed = base32.parse(allData, { loose: true });
    if (checksumOf(packed) !== parts[0].checksum) return undefined;

    // fflate drops what does not fit, so one spare byte shows that the limit was passed.
    const json = inflateSync(packed, { out: new Uint8Array(MAX_PAYLOAD_BYTES + 1) });
    return json.length > MAX_PAYLOAD_BYTES ? undefined : readPayloadJson(strFromU8(json));
  } catch {
    return undefined;
  }
}
