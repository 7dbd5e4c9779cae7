import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../device/device';
import {
  EMPTY_LOG,
  isLaunchDue,
  withEvent,
  type ActivityLog,
  type CallOutcome,
  type EventType,
} from '../rules/activity';
import type { Contact } from '../rules/setup';
import { readStoredLog, writeStoredLog } from '../rules/stored-log';
import { bestEffort } from '../device/best-effort';
import { hasSetAside, setAside } from './set-aside';

const KEY = 'activity';

export interface ActivityState {
  log: ActivityLog;
  /** False while the newest events are in memory only. */
  isSaved: boolean;
}

/** Owns the activity log. Nothing here throws, so logging can never stop a call. */
export class ActivityStore {
  private loadedState: StoreApi<ActivityState> | null = null;
  private isStoredLogUnreadable = false;

  constructor(private readonly device: Device) {}

  /** The log is read on first use, so Home does not wait for it. */
  get state(): StoreApi<ActivityState> {
    this.loadedState ??= createStore<ActivityState>(() => ({ log: this.load(), isSaved: true }));
    return this.loadedState;
  }

  get log(): ActivityLog {
    return this.state.getState().log;
  }

  record(
    type: EventType,
    contact: Contact | null = null,
    outcome: CallOutcome | null = null,
  ): void {
    const at = new Date().toISOString();
    const id = bestEffort(this.device.randomUuid) ?? at;
    const contactId = contact?.id ?? null;
    const contactName = contact?.name ?? null;
    this.save(withEvent(this.log, { id, type, at, contactId, contactName, outcome }));
  }

  recordLaunch(): void {
    if (isLaunchDue(this.log.summary, new Date().toISOString())) this.record('launch');
  }

  recordPower(pluggedIn: boolean): void {
    const wasPluggedIn = this.log.pluggedIn;
    if (pluggedIn === wasPluggedIn) return;
    this.save({ ...this.log, pluggedIn });
    if (pluggedIn && wasPluggedIn === false) this.record('charging_start');
  }

  hasLogSetAside(): boolean {
    return bestEffort(() => hasSetAside(this.device.storage, KEY)) ?? false;
  }

  private load(): ActivityLog {
    const text = bestEffort(() => this.device.storage.read(KEY));
    if (text === null) return EMPTY_LOG;

    const stored = readStoredLog(text ?? '');
    this.isStoredLogUnreadable = !stored.ok;
    return stored.ok ? stored.value : EMPTY_LOG;
  }

  private save(log: ActivityLog): void {
    this.state.setState({ log, isSaved: this.write(log) });
  }

  private write(log: ActivityLog): boolean {
    try {
      if (this.isStoredLogUnreadable) setAside(this.device.storage, KEY);
      this.isStoredLogUnreadable = false;
      this.device.storage.write(KEY, writeStoredLog(log));
      return true;
    } catch {
      return false;
    }
  }
}
