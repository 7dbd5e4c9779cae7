import {
  CALL_OUTCOMES,
  EVENT_TYPES,
  type ActivityEvent,
  type ActivityLog,
  type ActivitySummary,
} from './activity';
import type { Result } from './result';
import {
  hasFields,
  isFlag,
  isListOf,
  isOneOf,
  isText,
  isTime,
  orNull,
  readDocument,
  writeDocument,
  type StoredCause,
} from './stored-document';

const VERSION = 1;

const isEvent = hasFields<ActivityEvent>({
  id: isText,
  type: isOneOf(EVENT_TYPES),
  at: isTime,
  contactId: orNull(isText),
  contactName: orNull(isText),
  outcome: orNull(isOneOf(CALL_OUTCOMES)),
});

const isSummary = hasFields<ActivitySummary>({
  lastLaunchAt: orNull(isTime),
  lastCallAt: orNull(isTime),
  lastCallContactId: orNull(isText),
  lastCallName: orNull(isText),
  lastCallOutcome: orNull(isOneOf(CALL_OUTCOMES)),
  lastChargingAt: orNull(isTime),
});

const isSoundLog = hasFields<ActivityLog>({
  events: isListOf(isEvent),
  summary: isSummary,
  pluggedIn: orNull(isFlag),
});

export function readStoredLog(text: string): Result<ActivityLog, StoredCause> {
  return readDocument(text, VERSION, isSoundLog);
}

export function writeStoredLog(log: ActivityLog): string {
  return writeDocument(VERSION, log);
}
