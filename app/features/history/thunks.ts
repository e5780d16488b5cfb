import { trimCode } from '@app/data/codeText';
import type { ProgressListener } from '@app/data/progress';
import type { LogRecord } from '@app/data/scan';
import { convertDamageToNull } from '@app/db/errors';
import { deleteItems } from '@app/features/storage/deletion';
import { runOperation } from '@app/features/storage/operations';
import { createProgressReporter } from '@app/features/storage/progressReporter';
import type { AppThunk } from '@app/redux/types';

import { type CodeMatch, findCodeMatches } from './codeMatches';
import { selectSessionById, selectSessions } from './slice';

const MAX_MATCH_COUNT = 200;

interface CodeSearchRequest {
  query: string;
  signal: AbortSignal;
  onProgress: ProgressListener;
  onMatch(match: CodeMatch): void;
}

export interface CodeSearchSummary {
  /** Sessions that could not be searched. */
  damagedSessionCount: number;
  isTruncated: boolean;
}

export function deleteSession(sessionId: string): AppThunk<Promise<void>> {
  return deleteItems(() => ({ checklistIds: [], sessionIds: [sessionId] }));
}

/** Resolves to `null` for a damaged log, and to no records for a deleted session. */
function loadLogRecords(
  sessionId: string,
): AppThunk<Promise<readonly LogRecord[] | null>> {
  return runOperation('read', async (_dispatch, getState, context) => {
    const session = selectSessionById(getState(), sessionId);
    return session === undefined
      ? []
      : convertDamageToNull(context.sessionController.readLogRecords(session));
  });
}

/** Searches one log at a time, newest session first. Resolves early once `signal` is aborted. */
export function searchScannedCode(
  search: CodeSearchRequest,
): AppThunk<Promise<CodeSearchSummary>> {
  return async (dispatch, getState) => {
    const query = trimCode(search.query);
    const sessions = query === '' ? [] : selectSessions(getState());
    const reportProgress = createProgressReporter(search.onProgress);
    let damagedSessionCount = getState().storage.damagedIds.sessionIds.length;
    let matchCount = 0;

    for (const [index, { id }] of sessions.entries()) {
      const records = await dispatch(loadLogRecords(id));
      if (search.signal.aborted) {
        break;
      }
      if (records === null) {
        damagedSessionCount += 1;
      }
      for (const match of findCodeMatches(id, records ?? [], query)) {
        if (matchCount === MAX_MATCH_COUNT) {
          return { damagedSessionCount, isTruncated: true };
        }
        matchCount += 1;
        search.onMatch(match);
      }
      await reportProgress((index + 1) / sessions.length);
    }
    return { damagedSessionCount, isTruncated: false };
  };
}
