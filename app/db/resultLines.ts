import { countCategories } from '@app/data/scanning/results';
import type { FinishedSession, ResultLine } from '@app/data/session';
import type { KeyValueStorage } from '@app/modules/storage';

import { type Collection, readRows, ROWS_PER_CHUNK, writeRows } from './chunks';
import { DamagedDataError } from './errors';
import { getResultsPrefix } from './keys';
import { isResultLine } from './rowGuards';

function getResultCollection(sessionId: string): Collection<ResultLine> {
  return {
    prefix: getResultsPrefix(sessionId),
    rowsPerChunk: ROWS_PER_CHUNK,
    isRow: isResultLine,
  };
}

export function assertResultLinesMatch(
  session: FinishedSession,
  lines: readonly ResultLine[],
): void {
  const expectedCounts = new Map(Object.entries(session.categoryCounts));
  for (const [category, count] of Object.entries(countCategories(lines))) {
    if (count !== expectedCounts.get(category)) {
      throw new DamagedDataError(
        `Session ${session.id} has ${count} result lines of category ${category}, unlike its header.`,
      );
    }
  }
}

export function writeResultLines(
  storage: KeyValueStorage,
  sessionId: string,
  lines: readonly ResultLine[],
): Promise<void> {
  return writeRows(storage, getResultCollection(sessionId), lines);
}

export async function readResultLines(
  storage: KeyValueStorage,
  session: FinishedSession,
): Promise<ResultLine[]> {
  const lineCount = Object.values(session.categoryCounts).reduce(
    (sum, count) => sum + count,
  );
  const collection = getResultCollection(session.id);
  const lines = await readRows(storage, collection, lineCount);
  assertResultLinesMatch(session, lines);
  return lines;
}
