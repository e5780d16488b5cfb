import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import type { KeyValueStorage } from '@app/modules/storage';

const MAX_VALUE_BYTES = 1_000_000;
const MAX_BATCH_KEY_COUNT = 998;
const MAX_BYTES_PER_CODE_UNIT = 3;

export interface StorageCall {
  type: 'read' | 'set' | 'remove';
  /** Empty for `getAllKeys`. */
  keys: string[];
}

/**
 * `fail` rejects a call without effect. The other two simulate the end of the
 * process before or after the call takes effect: no call settles from then on.
 */
export type StorageFault = 'fail' | 'stop_before' | 'stop_after';

function assertValueSize(key: string, value: string): void {
  if (
    value.length * MAX_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES &&
    utf8fromStringLoose(value).length > MAX_VALUE_BYTES
  ) {
    throw new Error(`The value of ${key} exceeds ${MAX_VALUE_BYTES} bytes.`);
  }
}

/** A storage with a phone's limits, in which concurrent calls complete in reverse order. */
export class InMemoryStorage implements KeyValueStorage {
  /** Every call so far, in the order of invocation. */
  readonly calls: StorageCall[] = [];
  /** While set, `setItem` and `setMany` fail, and removals succeed. */
  isFull = false;
  /** Selects the fault, if any, of each call. */
  selectFault: (call: StorageCall) => StorageFault | null = () => null;
  /** Called when a `stop_before` or `stop_after` fault occurs. */
  onStop: () => void = () => {};

  private readonly values: Map<string, string>;
  private readonly pendingCalls: (() => void)[] = [];
  private isSuspended = false;
  private isStopped = false;

  constructor(snapshot: Record<string, string> = {}) {
    this.values = new Map(Object.entries(snapshot));
  }

  /** Returns the stored data, from which a new instance simulates a relaunch. */
  getSnapshot(): Record<string, string> {
    return Object.fromEntries(this.values);
  }

  getWriteCalls(): StorageCall[] {
    return this.calls.filter(call => call.type !== 'read');
  }

  /** Keeps all calls pending until `resumeCalls`. */
  suspendCalls(): void {
    this.isSuspended = true;
  }

  resumeCalls(): void {
    this.isSuspended = false;
    this.completePendingCalls();
  }

  async getItem(key: string): Promise<string | null> {
    return (await this.getMany([key]))[key] ?? null;
  }

  setItem(key: string, value: string): Promise<void> {
    return this.setMany({ [key]: value });
  }

  removeItem(key: string): Promise<void> {
    return this.removeMany([key]);
  }

  getMany(keys: string[]): Promise<Record<string, string | null>> {
    return this.runCall({ type: 'read', keys }, () =>
      Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null])),
    );
  }

  setMany(entries: Record<string, string>): Promise<void> {
    const pairs = Object.entries(entries);
    return this.runCall({ type: 'set', keys: Object.keys(entries) }, () => {
      if (this.isFull) {
        throw new Error('The storage is full.');
      }
      pairs.forEach(([key, value]) => assertValueSize(key, value));
      pairs.forEach(([key, value]) => this.values.set(key, value));
    });
  }

  removeMany(keys: string[]): Promise<void> {
    return this.runCall({ type: 'remove', keys }, () => {
      keys.forEach(key => this.values.delete(key));
    });
  }

  getAllKeys(): Promise<string[]> {
    return this.runCall({ type: 'read', keys: [] }, () =>
      Array.from(this.values.keys()),
    );
  }

  private async runCall<Result>(
    call: StorageCall,
    execute: () => Result,
  ): Promise<Result> {
    this.calls.push(call);
    if (call.keys.length > MAX_BATCH_KEY_COUNT) {
      throw new Error(
        `A batch of ${call.keys.length} keys exceeds ${MAX_BATCH_KEY_COUNT}.`,
      );
    }
    await new Promise<void>(resolve => {
      this.pendingCalls.push(resolve);
      Promise.resolve().then(() => this.completePendingCalls());
    });

    const fault = this.isStopped ? 'stop_before' : this.selectFault(call);
    if (fault === null) {
      return execute();
    }
    if (fault === 'fail') {
      throw new Error(`Injected failure of a ${call.type} call.`);
    }
    if (fault === 'stop_after') {
      execute();
    }
    this.isStopped = true;
    this.onStop();
    return new Promise(() => {});
  }

  private completePendingCalls(): void {
    while (!this.isSuspended && this.pendingCalls.length > 0) {
      this.pendingCalls.pop()?.();
    }
  }
}
