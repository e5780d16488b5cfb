import { trimCode } from '@app/data/codeText';
import type { ProgressListener } from '@app/data/progress';
import type { Session } from '@app/data/session';
import { convertDamageToNull } from '@app/db/errors';
import { runOperation } from '@app/features/storage/operations';
import { createProgressReporter } from '@app/features/storage/progressReporter';
import type { AppThunk } from '@app/redux/types';

import { type CodeMatch, findCodeMatches } from './codeMatches';
import { selectSessionById, selectSessions } from './slice';

const MAX_MATCH_COUNT = 200;
/** Bounds the memory of a search, unless one log is larger. */
const MAX_RECORDS_PER_GROUP = 2_000;
/** A shorter log counts as this long, which bounds the number of concurrent reads. */
const MIN_RECORDS_PER_LOG = 50;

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

/** Groups consecutive sessions whose logs are read at once, because a storage call's latency exceeds its work. */
function splitIntoReadGroups(sessions: readonly Session[]): Session[][] {
  const groups: Session[][] = [];
  let recordCount = Infinity;
  for (const session of sessions) {
    const sessionRecordCount =
      session.status === 'finished'
        ? Math.max(session.logRecordCount, MIN_RECORDS_PER_LOG)
        : Infinity;
    recordCount += sessionRecordCount;
    if (recordCount > MAX_RECORDS_PER_GROUP) {
      groups.push([]);
      recordCount = sessionRecordCount;
    }
    groups[groups.length - 1]?.push(session);
  }
  return groups;
}

/** Resolves to the matches of each session: `null` for a damaged log, and none for a deleted session. */
function searchSessions(
  sessions: readonly Session[],
  query: string,
): AppThunk<Promise<(CodeMatch[] | null)[]>> {
  return runOperation('read', (_dispatch, getState, { sessionController }) =>
    Promise.all(
      sessions.map(async ({ id }) => {
        const session = selectSessionById(getState(), id);
        const records =
          session === undefined
            ? []
            : await convertDamageToNull(
                sessionController.readLogRecords(session),
              );
        return records && findCodeMatches(id, records, query);
      }),
    ),
  );
}

/** Searches a few logs at a time, newest session first. Resolves early once `signal` is aborted. */
export function searchScannedCode(
  search: CodeSearchRequest,
): AppThunk<Promise<CodeSearchSummary>> {
  return async (dispatch, getState) => {
    const query = trimCode(search.query);
    const groups = splitIntoReadGroups(
      query === '' ? [] : selectSessions(getState()),
    );
    const reportProgress = createProgressReporter(search.onProgress);
    let damagedSessionCount = getState().storage.damagedIds.sessionIds.length;
    let matchCount = 0;

    for (const [index, sessions] of groups.entries()) {
      for (const matches of await dispatch(searchSessions(sessions, query))) {
        if (search.signal.aborted) {
          return { damagedSessionCount, isTruncated: false };
        }
        if (matches === null) {
          damagedSessionCount += 1;
        }
        for (const match of matches ?? []) {
          if (matchCount === MAX_MATCH_COUNT) {
            return { damagedSessionCount, isTruncated: true };
          }
          matchCount += 1;
          search.onMatch(match);
        }
      }
      await reportProgress((index + 1) / groups.length);
    }
    return { damagedSessionCount, isTruncated: false };
  };
}
