import { collectGarbage } from '@app/db/garbageCollection';
import type { StoredHeaders } from '@app/db/headers';
import { selectChecklists } from '@app/features/checklists/slice';
import { selectSessions } from '@app/features/history/slice';
import type { AppThunk, RootState } from '@app/redux/types';

import { type FailureKind, translateErrors } from './operatorErrors';
import { reportChangesSaved, reportFailedWrite } from './slice';

export function selectStoredHeaders(state: RootState): StoredHeaders {
  return {
    checklists: selectChecklists(state),
    sessions: selectSessions(state),
    damagedIds: state.storage.damagedIds,
  };
}

/** Resolves once all earlier scans and settings are saved or flagged as unsaved. Never rejects. */
export function saveChanges(): AppThunk<Promise<void>> {
  return (dispatch, getState, context) =>
    context.storageQueue.runTask(async () => {
      try {
        await context.sessionController.getActiveSession()?.log.saveRecords();
        await context.settingsStorage.saveValue();
      } catch {
        dispatch(reportFailedWrite());
        return;
      }
      if (getState().storage.hasUnsavedChanges) {
        dispatch(reportChangesSaved());
      }
    });
}

/**
 * Runs `operation` with exclusive access to the storage and the headers, and
 * rejects only with `OperatorError`. An operation changes the Redux state only
 * after its commit, and must not throw from then on.
 */
export function runOperation<Result>(
  kind: FailureKind,
  operation: AppThunk<Promise<Result>>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { storageQueue }) => {
    const result = await translateErrors(kind, () =>
      storageQueue.runTask(async () => {
        const { launchStatus } = getState().storage;
        if (launchStatus !== 'ready') {
          throw new Error(`launchStatus is ${launchStatus}, not ready.`);
        }
        return dispatch(operation);
      }),
    );
    // A successful write or deletion suggests that there is free space again.
    if (kind !== 'read' && getState().storage.hasUnsavedChanges) {
      await dispatch(saveChanges());
    }
    return result;
  };
}

/** For use within an operation. Never rejects: the next launch removes what is left. */
export function removeUnusedKeys(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { storage }) =>
    collectGarbage(storage, selectStoredHeaders(getState())).catch(() => {});
}
