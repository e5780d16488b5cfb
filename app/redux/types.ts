import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { Checklist } from '@app/data/checklist';
import type { SettingsStorage } from '@app/db/SettingsStorage';
import type { TaskQueue } from '@app/db/TaskQueue';
import type { ChecklistsState } from '@app/features/checklists/slice';
import type { HistoryState } from '@app/features/history/slice';
import type { SessionController } from '@app/features/scanner/SessionController';
import type { ScannerState } from '@app/features/scanner/slice';
import type { SettingsState } from '@app/features/settings/slice';
import type { StorageState } from '@app/features/storage/slice';
import type { Services } from '@app/modules/services';

import type { SingleFlight } from './SingleFlight';

export interface RootState {
  checklists: ChecklistsState;
  history: HistoryState;
  scanner: ScannerState;
  settings: SettingsState;
  storage: StorageState;
}

/** The third argument of every thunk. */
export interface ThunkContext extends Omit<Services, 'camera' | 'keepAwake'> {
  sessionController: SessionController;
  settingsStorage: SettingsStorage;
  /** Every access to `storage` runs as a task of this queue. */
  storageQueue: TaskQueue;
  /** The operations that a double tap must not repeat. */
  singleFlights: {
    saveChecklist: SingleFlight<Checklist>;
    startSession: SingleFlight<void>;
    finishSession: SingleFlight<string>;
  };
  /** Starts redux-persist on the value that `settingsStorage` has loaded. */
  rehydrateSettings(): Promise<void>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;

export type AppStore = { dispatch: AppDispatch } & Store<RootState>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;
