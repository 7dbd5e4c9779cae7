import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../device/device';
import {
  applyChange,
  withSettings,
  type Change,
  type ChangeCause,
  type Stamp,
} from '../rules/changes';
import { needsPassword, withLockTimes } from '../rules/lock';
import { accept, refuse, type Result } from '../rules/result';
import type { Lockout, Setup } from '../rules/setup';
import type { StoredCause } from '../rules/stored-document';
import { readStoredSetup, writeStoredSetup } from '../rules/stored-setup';
import { setupFrom, type SetupPlan } from '../rules/transfer';
import { bestEffort } from '../device/best-effort';
import { hasSetAside, setAside } from './set-aside';

const KEY = 'setup';

// A badly damaged file can read as empty. This mark tells that from a new install.
const MARK_KEY = 'was-set-up';

export type Refusal = ChangeCause | 'locked' | 'not_saved';
export type Saved = Result<Setup, Refusal>;

interface SetupState {
  /** Null before First Run, and while the stored setup is unreadable. */
  setup: Setup | null;
  unreadable: StoredCause | null;
}

interface Owner {
  isUnlocked(): boolean;
  onChanged(previous: Setup): void;
}

/** Owns the setup. Every change passes the lock rule, is written, and only then is published. */
export class SetupStore {
  readonly state: StoreApi<SetupState>;

  constructor(
    private readonly device: Device,
    private readonly owner: Owner,
  ) {
    this.state = createStore(() => this.load());
  }

  get setup(): Setup | null {
    return this.state.getState().setup;
  }

  change(change: Change): Saved {
    const { setup } = this;
    if (!setup) return refuse('locked');
    if (needsPassword(change, setup.settings.lockMode) && !this.owner.isUnlocked()) {
      return refuse('locked');
    }

    const changed = applyChange(setup, change, this.stamp());
    return changed.ok ? this.commit(changed.value) : changed;
  }

  /** Writes a whole setup and its password at once. Only a phone with no setup allows it locked. */
  replace(plan: SetupPlan): Saved {
    const { setup, unreadable } = this.state.getState();
    const isFirstRun = setup === null && unreadable === null;
    if (!isFirstRun && !this.owner.isUnlocked()) return refuse('locked');

    const saved = this.commit(setupFrom(plan, this.stamp()));
    if (saved.ok) bestEffort(() => this.device.storage.write(MARK_KEY, 'yes'));
    return saved;
  }

  /** A failure is not reported, because the lock machine holds the block in memory too. */
  saveLockout(lockout: Lockout): void {
    if (this.setup) this.write(withSettings(this.setup, lockout));
  }

  /** Makes way for First Run when the stored setup is unreadable. */
  startAgain(): Result<null, Refusal> {
    if (this.setup) return refuse('locked');
    try {
      // Storage that failed at the start may work now, and then the setup is not lost at all.
      if (this.load().unreadable) {
        setAside(this.device.storage, KEY);
        this.device.storage.remove(MARK_KEY);
      }
    } catch {
      return refuse('not_saved');
    }
    this.state.setState(this.load());
    return accept(null);
  }

  hasSetupSetAside(): boolean {
    return hasSetAside(this.device.storage, KEY);
  }

  private load(): SetupState {
    const { storage } = this.device;
    const text = bestEffort(() => storage.read(KEY));
    const isNewInstall = text === null && !bestEffort(() => storage.read(MARK_KEY));
    if (isNewInstall) return { setup: null, unreadable: null };

    const stored = readStoredSetup(text ?? '');
    if (!stored.ok) return { setup: null, unreadable: stored.cause };
    return { setup: stored.value, unreadable: null };
  }

  private commit(setup: Setup): Saved {
    const previous = this.setup;
    const saved = this.write(withLockTimes(setup, this.stamp().now));
    if (saved.ok && previous) this.owner.onChanged(previous);
    return saved;
  }

  private write(setup: Setup): Saved {
    try {
      this.device.storage.write(KEY, writeStoredSetup(setup));
    } catch {
      return refuse('not_saved');
    }
    this.state.setState({ setup });
    return accept(setup);
  }

  private stamp(): Stamp {
    return { now: new Date().toISOString(), newId: this.device.randomUuid };
  }
}
