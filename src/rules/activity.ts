const MAX_EVENTS = 500;
const EVENTS_SHOWN = 50;
const LAUNCH_GAP_MS = 5 * 60 * 1000;

export const EVENT_TYPES = [
  'launch',
  'call',
  'sos_call',
  'sos_cancel',
  'sos_failed',
  'charging_start',
  'settings_change',
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const CALL_OUTCOMES = ['dialed', 'dialer_opened'] as const;
export type CallOutcome = (typeof CALL_OUTCOMES)[number];

export interface ActivityEvent {
  id: string;
  type: EventType;
  at: string;
  contactId: string | null;
  /** Kept here because the contact may be deleted. */
  contactName: string | null;
  outcome: CallOutcome | null;
}

/** Stored beside the events, so that trimming them loses no "last" time. */
export interface ActivitySummary {
  lastLaunchAt: string | null;
  lastCallAt: string | null;
  lastCallContactId: string | null;
  lastCallName: string | null;
  lastCallOutcome: CallOutcome | null;
  lastChargingAt: string | null;
}

export interface ActivityLog {
  /** Newest first, in the order that they happened, whatever the clock said. */
  events: ActivityEvent[];
  summary: ActivitySummary;
  /** As last seen, so that a restart on the charger is not a new charging start. */
  pluggedIn: boolean | null;
}

export const EMPTY_LOG: ActivityLog = {
  events: [],
  summary: {
    lastLaunchAt: null,
    lastCallAt: null,
    lastCallContactId: null,
    lastCallName: null,
    lastCallOutcome: null,
    lastChargingAt: null,
  },
  pluggedIn: null,
};

export function withEvent(log: ActivityLog, event: ActivityEvent): ActivityLog {
  const events = [event].concat(log.events.slice(0, MAX_EVENTS - 1));
  return { ...log, events, summary: summaryAfter(log.summary, event) };
}

function summaryAfter(summary: ActivitySummary, event: ActivityEvent): ActivitySummary {
  switch (event.type) {
    case 'launch':
      return { ...summary, lastLaunchAt: event.at };
    case 'charging_start':
      return { ...summary, lastChargingAt: event.at };
    case 'call':
    case 'sos_call':
      return {
        ...summary,
        lastCallAt: event.at,
        lastCallContactId: event.contactId,
        lastCallName: event.contactName,
        lastCallOutcome: event.outcome,
      };
    default:
      return summary;
  }
}

export function isLaunchDue({ lastLaunchAt }: ActivitySummary, now: string): boolean {
  if (lastLaunchAt === null) return true;
  const elapsed = Date.parse(now) - Date.parse(lastLaunchAt);
  const wasClockSetBack = elapsed < 0;
  return wasClockSetBack || elapsed >= LAUNCH_GAP_MS;
}

/** The events that the Activity Log shows, in runs that share a day in the phone's time zone. */
export function latestByDay({ events }: ActivityLog): ActivityEvent[][] {
  const days: ActivityEvent[][] = [];
  let currentDay = '';
  for (const event of events.slice(0, EVENTS_SHOWN)) {
    const day = new Date(event.at).toDateString();
    if (day !== currentDay) days.push([]);
    days[days.length - 1].push(event);
    currentDay = day;
  }
  return days;
}
