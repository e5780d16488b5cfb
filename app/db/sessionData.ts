import type { ChecklistEntry, Mode } from '@app/data/checklist';
import type { LogRecord } from '@app/data/scan';
import { ScanCounter } from '@app/data/scanning/ScanCounter';
import type { Session } from '@app/data/session';
import type { KeyValueStorage } from '@app/modules/storage';

import { DamagedDataError } from './errors';
import { readEntries } from './revisions';
import { readLogRecords } from './scanLog';

/** Throws `DamagedDataError` when one of `records` cannot be applied. */
export function replayLog(
  mode: Mode,
  entries: readonly ChecklistEntry[],
  records: readonly LogRecord[],
): ScanCounter {
  const counter = new ScanCounter(mode, entries);
  try {
    records.forEach(record => counter.applyRecord(record));
  } catch (error) {
    throw new DamagedDataError(`The scan log cannot be replayed: ${error}`);
  }
  return counter;
}

export interface SessionData {
  records: readonly LogRecord[];
  /** The state after all of `records`. */
  counter: ScanCounter;
}

export async function readSessionData(
  storage: KeyValueStorage,
  session: Session,
): Promise<SessionData> {
  const entries = await readEntries(storage, session);
  const records = await readLogRecords(storage, session);
  return { records, counter: replayLog(session.mode, entries, records) };
}
