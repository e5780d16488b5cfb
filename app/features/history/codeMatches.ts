import type { LogRecord } from '@app/data/scan';
import { createTextMatcher } from '@app/data/search';

/** The scans of one code in one session. */
export interface CodeMatch {
  sessionId: string;
  code: string;
  /** The time of the first scan that `scanCount` counts. */
  scannedAt: number;
  /** Excludes undone scans, unless `undone` is set. */
  scanCount: number;
  /** Whether every scan of the code was undone. */
  undone: boolean;
}

/** Matches `query` as a case-insensitive substring of `code` or `rawCode`. */
export function findCodeMatches(
  sessionId: string,
  records: readonly LogRecord[],
  query: string,
): CodeMatch[] {
  const matchesQuery = createTextMatcher(query);
  const scans = records.filter(record => record.type === 'scan');
  const matchingCodes = new Set(
    scans
      .filter(
        ({ code, rawCode }) => matchesQuery(code) || matchesQuery(rawCode),
      )
      .map(scan => scan.code),
  );
  const undoneIndexes = new Set(
    records
      .filter(record => record.type === 'undo')
      .map(record => record.eventIndex),
  );

  const matches = new Map<string, CodeMatch>();
  scans.forEach(({ code, scannedAt }, eventIndex) => {
    if (!matchingCodes.has(code)) {
      return;
    }
    const undone = undoneIndexes.has(eventIndex);
    const match = matches.get(code);
    if (match === undefined || (match.undone && !undone)) {
      matches.set(code, { sessionId, code, scannedAt, scanCount: 1, undone });
    } else if (match.undone === undone) {
      match.scanCount += 1;
    }
  });
  return Array.from(matches.values());
}
