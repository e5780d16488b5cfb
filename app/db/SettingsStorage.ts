import type { KeyValueStorage } from '@app/modules/storage';

import { FORMAT_VERSION, FORMAT_VERSION_KEY, SETTINGS_KEY } from './keys';

/**
 * Buffers the value that redux-persist reads and writes. Given the storage
 * itself, redux-persist would overwrite the settings after a failed read, and
 * would neither order nor retry its writes.
 */
export class SettingsStorage {
  private readonly storage: KeyValueStorage;
  private value: string | null = null;
  private savedValue: string | null = null;

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  async loadValue(): Promise<void> {
    this.savedValue = await this.storage.getItem(SETTINGS_KEY);
    this.value = this.savedValue;
  }

  getValue(): string | null {
    return this.value;
  }

  setValue(value: string): void {
    this.value = value;
  }

  /** Calls must not overlap. The call at the first launch also stores the format version. */
  async saveValue(): Promise<void> {
    const { value } = this;
    if (value !== null && value !== this.savedValue) {
      await this.storage.setMany({
        [FORMAT_VERSION_KEY]: String(FORMAT_VERSION),
        [SETTINGS_KEY]: value,
      });
      this.savedValue = value;
    }
  }
}
