import type { LogRecord } from '@app/data/scan';
import type { Session } from '@app/data/session';
import type { KeyValueStorage } from '@app/modules/storage';

import { type KeyValuePair, MAX_BATCH_KEY_COUNT } from './batches';
import {
  type Collection,
  readRowCount,
  readRows,
  serializeChunks,
  serializeRowCount,
  writeRows,
} from './chunks';
import { getLogPrefix } from './keys';
import { isLogRecord } from './rowGuards';

const RECORDS_PER_CHUNK = 50;
/** Leaves one key for a partly saved chunk and one for the record count. */
const MAX_RECORDS_PER_WRITE = (MAX_BATCH_KEY_COUNT - 2) * RECORDS_PER_CHUNK;

function getLogCollection(sessionId: string): Collection<LogRecord> {
  return {
    prefix: getLogPrefix(sessionId),
    rowsPerChunk: RECORDS_PER_CHUNK,
    isRow: isLogRecord,
  };
}

/** Writes the log of a session that has no header yet. */
export function writeLogRecords(
  storage: KeyValueStorage,
  sessionId: string,
  records: readonly LogRecord[],
): Promise<void> {
  return writeRows(storage, getLogCollection(sessionId), records);
}

export async function readLogRecords(
  storage: KeyValueStorage,
  session: Session,
): Promise<LogRecord[]> {
  const collection = getLogCollection(session.id);
  const recordCount =
    session.status === 'finished'
      ? session.logRecordCount
      : await readRowCount(storage, collection.prefix);
  return readRows(storage, collection, recordCount);
}

/** The append-only log of the session in progress. */
export class ScanLog {
  private readonly storage: KeyValueStorage;
  private readonly collection: Collection<LogRecord>;
  private readonly records: LogRecord[];
  private savedRecordCount: number;
  /** The chunk that ends at `savedRecordCount`, once this instance has saved one. */
  private lastSavedChunk: KeyValuePair | undefined;

  constructor(
    storage: KeyValueStorage,
    sessionId: string,
    savedRecords: readonly LogRecord[],
  ) {
    this.storage = storage;
    this.collection = getLogCollection(sessionId);
    this.records = savedRecords.slice();
    this.savedRecordCount = savedRecords.length;
  }

  /** Includes the unsaved records. */
  getRecords(): readonly LogRecord[] {
    return this.records;
  }

  appendRecord(record: LogRecord): void {
    this.records.push(record);
  }

  /**
   * Writes the chunks with unsaved records and the record count in one
   * transaction. The count is what reveals a missing last chunk.
   * Calls must not overlap.
   */
  async saveRecords(): Promise<void> {
    const targetCount = this.records.length;
    while (this.savedRecordCount < targetCount) {
      const end = Math.min(
        targetCount,
        this.savedRecordCount + MAX_RECORDS_PER_WRITE,
      );
      const chunks = this.serializeUnsavedChunks(end);
      const count = serializeRowCount(this.collection.prefix, end);
      await this.storage.setMany(Object.fromEntries(chunks.concat([count])));
      this.savedRecordCount = end;
      this.lastSavedChunk = chunks[chunks.length - 1];
    }
  }

  /** Extends the saved JSON where it can, because serializing a chunk is half the cost of a scan. */
  private serializeUnsavedChunks(end: number): KeyValuePair[] {
    const start = this.savedRecordCount;
    const chunkEnd = Math.ceil(start / RECORDS_PER_CHUNK) * RECORDS_PER_CHUNK;
    if (this.lastSavedChunk === undefined || end > chunkEnd) {
      return serializeChunks(this.collection, this.records, start, end);
    }
    const [key, savedJson] = this.lastSavedChunk;
    const addedJson = JSON.stringify(this.records.slice(start, end));
    return [[key, `${savedJson.slice(0, -1)},${addedJson.slice(1)}`]];
  }
}
