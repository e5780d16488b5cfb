import { getVerdict } from '@app/data/scanning/results';

import { DamagedDataError } from '../errors';
import { assertResultLinesMatch } from '../resultLines';
import { assertEntriesMatch, getCurrentRevision } from '../revisions';
import { replayLog } from '../sessionData';
import type { BackupItem, RevisionItem } from './format';

export type OwnerItem = Exclude<BackupItem, RevisionItem>;

/**
 * Throws `DamagedDataError` unless `item` agrees with itself and with `revision`.
 * The writer applies the same check, so that the reader accepts whatever it writes.
 */
export function assertItemIsConsistent(
  item: OwnerItem,
  revision: RevisionItem | null,
): void {
  const reference =
    item.type === 'checklist'
      ? getCurrentRevision(item.checklist)
      : item.session;
  if (
    revision?.revisionId !== reference.revisionId ||
    revision.checklistId !== reference.checklistId
  ) {
    throw new DamagedDataError(
      `Revision ${reference.revisionId} does not precede its ${item.type}.`,
    );
  }
  assertEntriesMatch(reference, revision.entries);
  if (item.type === 'checklist') {
    return;
  }

  const { session, records, resultLines } = item;
  replayLog(session.mode, revision.entries, records);
  if (session.status === 'finished') {
    assertResultLinesMatch(session, resultLines);
    if (
      records.length !== session.logRecordCount ||
      session.verdict !== getVerdict(session.categoryCounts)
    ) {
      throw new DamagedDataError(
        `Session ${session.id} has an inconsistent logRecordCount or verdict.`,
      );
    }
  }
}
