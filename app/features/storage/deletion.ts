import { getRootKeys, type HeaderIds } from '@app/db/headers';
import { removeAtomically } from '@app/db/transactions';
import { loadSessionInProgress } from '@app/features/scanner/sessionLoading';
import type { AppThunk, RootState } from '@app/redux/types';

import { removeUnusedKeys, runOperation } from './operations';
import { applyHeaderChanges } from './slice';

/** Deletes all or none of the checklists and sessions that `selectIds` returns. */
export function deleteItems(
  selectIds: (state: RootState) => HeaderIds,
): AppThunk<Promise<void>> {
  return runOperation('delete', async (dispatch, getState, { storage }) => {
    const deletedIds = selectIds(getState());
    await removeAtomically(storage, getRootKeys(deletedIds));
    dispatch(applyHeaderChanges({ deletedIds }));
    await dispatch(loadSessionInProgress());
    await dispatch(removeUnusedKeys());
  });
}
