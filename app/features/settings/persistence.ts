import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistState } from 'redux-persist';

import { DEFAULT_SETTINGS } from '@app/data/settings';
import { FORMAT_VERSION } from '@app/db/keys';
import type { SettingsStorage } from '@app/db/SettingsStorage';

import { mergeSettings, settingsReducer, type SettingsState } from './slice';

/** `saveChanges` must write the value of `settingsStorage`, and report a failure itself. */
export function createPersistedSettingsReducer(
  settingsStorage: SettingsStorage,
  saveChanges: () => Promise<void>,
): Reducer<SettingsState & { _persist: PersistState }> {
  return persistReducer<SettingsState>(
    {
      key: 'settings',
      version: FORMAT_VERSION,
      timeout: 0,
      storage: {
        getItem: async () => settingsStorage.getValue(),
        setItem: (_key, value) => {
          settingsStorage.setValue(value);
          return saveChanges();
        },
        removeItem: () =>
          Promise.reject(new Error('Settings are never purged.')),
      },
      stateReconciler: (storedState: SettingsState) => ({
        values: mergeSettings(DEFAULT_SETTINGS, storedState.values),
      }),
    },
    settingsReducer,
  );
}
