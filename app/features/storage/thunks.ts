import { NewerFormatError } from '@app/db/errors';
import { assertSupportedFormat } from '@app/db/formatVersion';
import { readHeaders } from '@app/db/headers';
import { loadSessionInProgress } from '@app/features/scanner/sessionLoading';
import type { AppThunk } from '@app/redux/types';

import { deleteItems } from './deletion';
import { removeUnusedKeys } from './operations';
import { applyHeaderChanges, setLaunchStatus } from './slice';

function loadStoredState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    dispatch(setLaunchStatus('loading'));
    try {
      await assertSupportedFormat(context.storage);
      await context.settingsStorage.loadValue();
      dispatch(applyHeaderChanges(await readHeaders(context.storage)));
    } catch (error) {
      const isNewerFormat = error instanceof NewerFormatError;
      dispatch(setLaunchStatus(isNewerFormat ? 'newer_format' : 'read_failed'));
      return;
    }
    await context.rehydrateSettings();
    await dispatch(loadSessionInProgress());
    dispatch(setLaunchStatus('ready'));
  };
}

/** Also serves as Retry. Never rejects, and writes nothing unless `launchStatus` becomes `ready`. */
export function launchApp(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storageQueue }) => {
    const isReady = (): boolean => getState().storage.launchStatus === 'ready';
    await storageQueue.runTask(async () => {
      if (!isReady()) {
        await dispatch(loadStoredState());
      }
    });
    if (isReady()) {
      await storageQueue.runTask(() => dispatch(removeUnusedKeys()));
    }
  };
}

/** Deletes the checklists and sessions that `damagedHeaderCount` counts. */
export function deleteDamagedItems(): AppThunk<Promise<void>> {
  return deleteItems(state => state.storage.damagedIds);
}
