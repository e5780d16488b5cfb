import { DamagedDataError } from '@app/db/errors';
import { readSessionData, type SessionData } from '@app/db/sessionData';
import { selectSessionInProgress } from '@app/features/history/slice';
import type { AppThunk } from '@app/redux/types';

import { createCounterView } from './counterView';
import { INITIAL_SCANNER_STATE, updateScanner } from './slice';

export function activateSession(
  sessionId: string,
  data: SessionData,
): AppThunk {
  return (dispatch, _getState, { sessionController }) => {
    sessionController.openSession(sessionId, data);
    dispatch(
      updateScanner({
        ...INITIAL_SCANNER_STATE,
        ...createCounterView(data.counter, INITIAL_SCANNER_STATE),
        status: 'ready',
        ignoredCodes: data.counter.getIgnoredCodes(),
      }),
    );
  };
}

/**
 * Makes the active session agree with the headers: loads the session in
 * progress, or closes one that has ended. For use within a task of the storage
 * queue. Never rejects; `scanner.status` reports a failure.
 */
export function loadSessionInProgress(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { sessionController, storage }) => {
    const session = selectSessionInProgress(getState());
    if (session === undefined) {
      sessionController.closeSession();
      dispatch(updateScanner(INITIAL_SCANNER_STATE));
    } else if (session.id !== sessionController.getActiveSession()?.id) {
      sessionController.closeSession();
      try {
        const data = await readSessionData(storage, session);
        dispatch(activateSession(session.id, data));
      } catch (error) {
        const status =
          error instanceof DamagedDataError ? 'damaged' : 'read_failed';
        dispatch(updateScanner({ ...INITIAL_SCANNER_STATE, status }));
      }
    }
  };
}
