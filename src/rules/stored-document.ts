import { accept, refuse, type Result } from './result';

// Stored documents are checked by hand because joi is too slow to load before Home shows.

export type StoredCause = 'damaged' | 'newer';

type Check = (value: unknown) => boolean;

export const isText: Check = (value) => typeof value === 'string';
export const isFlag: Check = (value) => typeof value === 'boolean';
export const isTime: Check = (value) => typeof value === 'string' && !isNaN(Date.parse(value));

export function isWholeNumber(min: number, max = Infinity): Check {
  return (value) => Number.isInteger(value) && Number(value) >= min && Number(value) <= max;
}

export function isOneOf(options: readonly unknown[]): Check {
  return (value) => options.includes(value);
}

export function orNull(check: Check): Check {
  return (value) => value === null || check(value);
}

export function isListOf(check: Check): Check {
  return (value) => Array.isArray(value) && value.every(check);
}

export function hasFields<Shape>(
  checks: Record<keyof Shape, Check>,
): (value: unknown) => value is Shape {
  const fields = Object.keys(checks) as (keyof Shape)[];
  return (value): value is Shape => {
    if (typeof value !== 'object' || value === null) return false;
    return fields.every((field) => checks[field]((value as Shape)[field]));
  };
}

export function writeDocument(version: number, content: object): string {
  return JSON.stringify({ version, ...content });
}

export function readDocument<Content>(
  text: string,
  knownVersion: number,
  isSound: (content: unknown) => content is Content,
): Result<Content, StoredCause> {
  try {
    const { version, ...content } = JSON.parse(text);
    if (version > knownVersion) return refuse('newer');
    return version === knownVersion && isSound(content) ? accept(content) : refuse('damaged');
  } catch {
    return refuse('damaged');
  }
}
