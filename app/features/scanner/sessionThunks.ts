import { v4 as createUuid } from 'uuid';

import type { ChecklistEntry } from '@app/data/checklist';
import { OperatorError } from '@app/data/OperatorError';
import type { LogRecord } from '@app/data/scan';
import { createRecountRecords } from '@app/data/scanning/recount';
import { countCategories, getVerdict } from '@app/data/scanning/results';
import {
  type FinishedSession,
  type InProgressSession,
  sessionSchema,
} from '@app/data/session';
import {
  getRootKeys,
  serializeNewSession,
  serializeSession,
} from '@app/db/headers';
import { writeResultLines } from '@app/db/resultLines';
import { getCurrentRevision, readEntries } from '@app/db/revisions';
import { readLogRecords, writeLogRecords } from '@app/db/scanLog';
import { replayLog } from '@app/db/sessionData';
import { replaceAtomically } from '@app/db/transactions';
import { requireChecklist } from '@app/features/checklists/slice';
import {
  requireFinishedSession,
  selectSessionInProgress,
} from '@app/features/history/slice';
import { updateSettings } from '@app/features/settings/slice';
import {
  removeUnusedKeys,
  runOperation,
} from '@app/features/storage/operations';
import { applyHeaderChanges } from '@app/features/storage/slice';
import type { AppThunk } from '@app/redux/types';

import type { ActiveSession } from './ActiveSession';
import { setScanListFilter } from './scanThunks';
import { activateSession, loadSessionInProgress } from './sessionLoading';

interface SessionOptions {
  checklistId: string;
  reference: string;
  checkedBy: string;
}

type SessionOrigin = Omit<
  InProgressSession,
  'id' | 'status' | 'startedAt' | 'finishedAt' | 'verdict' | 'note'
>;

/** Saves and activates a new session, and deletes the one in progress in the same transaction. */
function createSession(
  origin: SessionOrigin,
  entries: readonly ChecklistEntry[],
  records: readonly LogRecord[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    // Parsing removes the fields that a finished session as `origin` has in addition.
    const session = sessionSchema.parse({
      ...origin,
      id: createUuid(),
      status: 'in_progress',
      startedAt: Date.now(),
      finishedAt: null,
      verdict: null,
      note: '',
    });
    const counter = replayLog(session.mode, entries, records);
    const discardedId = selectSessionInProgress(getState())?.id;
    const deletedIds = {
      checklistIds: [],
      sessionIds: discardedId === undefined ? [] : [discardedId],
    };
    try {
      await writeLogRecords(storage, session.id, records);
      await replaceAtomically(
        storage,
        serializeNewSession(session, records.length),
        getRootKeys(deletedIds),
      );
      dispatch(applyHeaderChanges({ sessions: [session], deletedIds }));
      dispatch(activateSession(session.id, { counter, records }));
    } finally {
      if (discardedId !== undefined || records.length > 0) {
        await dispatch(removeUnusedKeys());
      }
    }
  };
}

/** Discards a session in progress. */
export function startSession(options: SessionOptions): AppThunk<Promise<void>> {
  const operation = runOperation(
    'save',
    async (dispatch, getState, { storage }) => {
      const checklist = requireChecklist(getState(), options.checklistId);
      const revision = getCurrentRevision(checklist);
      const origin: SessionOrigin = {
        ...revision,
        mode: checklist.mode,
        checklistSnapshotName: checklist.name,
        rejectedLineCount: checklist.rejectedLineCount,
        reference: options.reference.trim(),
        checkedBy: options.checkedBy.trim(),
        recountOf: null,
      };
      await dispatch(
        createSession(origin, await readEntries(storage, revision), []),
      );
      dispatch(updateSettings({ checkedBy: origin.checkedBy }));
    },
  );
  return (dispatch, _getState, { singleFlights }) =>
    singleFlights.startSession.runTask(JSON.stringify(options), () =>
      dispatch(operation),
    );
}

/** Starts a session on the entries of a finished one. Discards a session in progress. */
export function startRecount(sessionId: string): AppThunk<Promise<void>> {
  const operation = runOperation(
    'save',
    async (dispatch, getState, { storage }) => {
      const finished = requireFinishedSession(getState(), sessionId);
      const entries = await readEntries(storage, finished);
      const records = await readLogRecords(storage, finished);
      await dispatch(
        createSession(
          {
            ...finished,
            recountOf: { sessionId, startedAt: finished.startedAt },
          },
          entries,
          createRecountRecords(replayLog(finished.mode, entries, records)),
        ),
      );
      // The Recent tab leaves out carried scans, so it would be empty.
      const { remainingEntryCount } = getState().scanner.totals;
      dispatch(
        setScanListFilter({
          tab: remainingEntryCount > 0 ? 'remaining' : 'problems',
        }),
      );
    },
  );
  return (dispatch, _getState, { singleFlights }) =>
    singleFlights.startSession.runTask(sessionId, () => dispatch(operation));
}

function createNotOpenError(): OperatorError {
  return new OperatorError(
    'Could not finish',
    'This check is not open. Go back to the home screen and open it from History.',
  );
}

function writeResult(active: ActiveSession): AppThunk<Promise<string>> {
  return runOperation('save', async (dispatch, getState, { storage }) => {
    const session = selectSessionInProgress(getState());
    if (session?.id !== active.id) {
      throw createNotOpenError();
    }
    const lines = active.counter.getResultLines();
    const categoryCounts = countCategories(lines);
    const records = active.log.getRecords();
    const finished: FinishedSession = {
      ...session,
      status: 'finished',
      finishedAt: Date.now(),
      verdict: getVerdict(categoryCounts),
      categoryCounts,
      undoneScanCount: records.filter(record => record.type === 'undo').length,
      logRecordCount: records.length,
    };
    try {
      await active.log.saveRecords();
      await writeResultLines(storage, session.id, lines);
      await storage.setItem(...serializeSession(finished));
    } catch (error) {
      await dispatch(removeUnusedKeys());
      throw error;
    }
    dispatch(applyHeaderChanges({ sessions: [finished] }));
    await dispatch(loadSessionInProgress());
    return session.id;
  });
}

/**
 * Resolves to the id of the finished session. The result is the one that the
 * operator confirmed: the session accepts no scan until this has failed.
 */
export function finishSession(): AppThunk<Promise<string>> {
  return (dispatch, _getState, { sessionController, singleFlights }) =>
    singleFlights.finishSession.runTask('', async () => {
      const active = sessionController.getActiveSession();
      if (active === null) {
        throw createNotOpenError();
      }
      active.isFinishing = true;
      try {
        return await dispatch(writeResult(active));
      } finally {
        active.isFinishing = false;
      }
    });
}

/** Retries after `scanner.status` became `read_failed`. */
export function reloadSession(): AppThunk<Promise<void>> {
  return runOperation('read', loadSessionInProgress());
}
