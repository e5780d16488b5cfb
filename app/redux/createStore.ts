import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { SettingsStorage } from '@app/db/SettingsStorage';
import { TaskQueue } from '@app/db/TaskQueue';
import { checklistsReducer } from '@app/features/checklists/slice';
import { historyReducer } from '@app/features/history/slice';
import { SessionController } from '@app/features/scanner/SessionController';
import { scannerReducer } from '@app/features/scanner/slice';
import { createPersistedSettingsReducer } from '@app/features/settings/persistence';
import { selectSettings } from '@app/features/settings/slice';
import { saveChanges } from '@app/features/storage/operations';
import { storageReducer } from '@app/features/storage/slice';
import type { Services } from '@app/modules/services';

import { SingleFlight } from './SingleFlight';
import type { AppStore, ThunkContext } from './types';

/** Writes each change of the settings at once, instead of on redux-persist's timer. */
async function startPersistor(store: AppStore): Promise<void> {
  const persistor = await new Promise<ReturnType<typeof persistStore>>(
    resolve => {
      const result = persistStore(store, null, () => resolve(result));
    },
  );
  let flushedSettings = selectSettings(store.getState());
  store.subscribe(() => {
    const settings = selectSettings(store.getState());
    if (settings !== flushedSettings) {
      flushedSettings = settings;
      persistor.flush();
    }
  });
  persistor.flush();
}

/** The store touches the storage only once `launchApp` is dispatched. */
export function createStore(services: Services): AppStore {
  const { files, haptics, sound, storage } = services;
  const settingsStorage = new SettingsStorage(storage);
  const context: ThunkContext = {
    files,
    haptics,
    sound,
    storage,
    sessionController: new SessionController(
      storage,
      () => selectSettings(store.getState()).cooldownMs,
    ),
    settingsStorage,
    storageQueue: new TaskQueue(),
    singleFlights: {
      saveChecklist: new SingleFlight(),
      startSession: new SingleFlight(),
      finishSession: new SingleFlight(),
    },
    rehydrateSettings: () => startPersistor(store),
  };

  const store: AppStore = configureStore({
    reducer: {
      checklists: checklistsReducer,
      history: historyReducer,
      scanner: scannerReducer,
      settings: createPersistedSettingsReducer(settingsStorage, () =>
        store.dispatch(saveChanges()),
      ),
      storage: storageReducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // These development checks traverse every header on each scan.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
