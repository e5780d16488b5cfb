import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  DEFAULT_SETTINGS,
  type Settings,
  settingsSchema,
} from '@app/data/settings';

/** Nested, so that `values` keeps its identity when redux-persist copies the slice. */
export interface SettingsState {
  values: Settings;
}

const initialState: SettingsState = { values: DEFAULT_SETTINGS };

/** Returns `settings` unchanged when `changes` would make them invalid. */
export function mergeSettings(
  settings: Settings,
  changes: Partial<Settings>,
): Settings {
  return settingsSchema.safeParse({ ...settings, ...changes }).data ?? settings;
}

const slice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings(state, { payload }: PayloadAction<Partial<Settings>>) {
      state.values = mergeSettings(state.values, payload);
    },
  },
});

export const settingsReducer = slice.reducer;
export const { updateSettings } = slice.actions;

export function selectSettings(state: { settings: SettingsState }): Settings {
  return state.settings.values;
}
