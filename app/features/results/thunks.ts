import { formatNumber } from '@app/data/formatting';
import { MAX_NOTE_LENGTH } from '@app/data/limits';
import { OperatorError } from '@app/data/OperatorError';
import { createCsvReport } from '@app/data/reports/csvReport';
import { createScanLogReport } from '@app/data/reports/scanLogReport';
import { createTextReport } from '@app/data/reports/textReport';
import type { ResultLine } from '@app/data/session';
import { serializeSession } from '@app/db/headers';
import { readResultLines } from '@app/db/resultLines';
import { readSessionData } from '@app/db/sessionData';
import { requireFinishedSession } from '@app/features/history/slice';
import { runOperation } from '@app/features/storage/operations';
import { shareTextFile } from '@app/features/storage/sharing';
import { applyHeaderChanges } from '@app/features/storage/slice';
import type { AppThunk } from '@app/redux/types';

export type ReportKind = 'csv' | 'text' | 'scan_log';

export function loadResultLines(
  sessionId: string,
): AppThunk<Promise<ResultLine[]>> {
  return runOperation('read', (_dispatch, getState, { storage }) =>
    readResultLines(storage, requireFinishedSession(getState(), sessionId)),
  );
}

export function shareReport(
  sessionId: string,
  kind: ReportKind,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const report = await dispatch(
      runOperation('read', async (_dispatch, getState, { storage }) => {
        const session = requireFinishedSession(getState(), sessionId);
        if (kind === 'scan_log') {
          const { counter } = await readSessionData(storage, session);
          return createScanLogReport(session, counter.getEvents());
        }
        const createReport =
          kind === 'csv' ? createCsvReport : createTextReport;
        return createReport(session, await readResultLines(storage, session));
      }),
    );
    await dispatch(shareTextFile(report));
  };
}

export function saveSessionNote(
  sessionId: string,
  note: string,
): AppThunk<Promise<void>> {
  return runOperation('save', async (dispatch, getState, { storage }) => {
    const session = {
      ...requireFinishedSession(getState(), sessionId),
      note: note.trim(),
    };
    if (session.note.length > MAX_NOTE_LENGTH) {
      throw new OperatorError(
        'The note is too long',
        `Shorten it to ${formatNumber(MAX_NOTE_LENGTH)} characters.`,
      );
    }
    await storage.setItem(...serializeSession(session));
    dispatch(applyHeaderChanges({ sessions: [session] }));
  });
}
