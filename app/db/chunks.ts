import { z } from 'zod';

import type { KeyValueStorage } from '@app/modules/storage';

import { type KeyValuePair, readInBatches, splitArray } from './batches';
import { DamagedDataError } from './errors';
import { parseJson } from './json';
import { getChunkKey, getCountKey } from './keys';
import { isArrayOf, type RowGuard } from './rowGuards';

/**
 * Keeps a chunk of entries or result lines below 1 MB even when JSON escapes
 * every character of the longest code and description to six bytes.
 */
export const ROWS_PER_CHUNK = 400;
/** Bounds the serialization work between two returns to the event loop. */
const CHUNKS_PER_WRITE = 25;

const countSchema = z.object({ rowCount: z.int().min(0) });

/** An array stored as JSON chunks under the keys `<prefix>:0`, `<prefix>:1`, … */
export interface Collection<Row> {
  prefix: string;
  rowsPerChunk: number;
  isRow: RowGuard<Row>;
}

/** Serializes the chunks that hold `rows` from `startIndex` up to `endIndex`. */
export function serializeChunks<Row>(
  { prefix, rowsPerChunk }: Collection<Row>,
  rows: readonly Row[],
  startIndex: number,
  endIndex: number,
): KeyValuePair[] {
  const firstChunkIndex = Math.floor(startIndex / rowsPerChunk);
  const chunkRows = rows.slice(firstChunkIndex * rowsPerChunk, endIndex);
  return splitArray(chunkRows, rowsPerChunk).map((chunk, offset) => [
    getChunkKey(prefix, firstChunkIndex + offset),
    JSON.stringify(chunk),
  ]);
}

/** Not atomic: the rows become visible with the header that is written after them. */
export async function writeRows<Row>(
  storage: KeyValueStorage,
  collection: Collection<Row>,
  rows: readonly Row[],
): Promise<void> {
  const rowsPerWrite = collection.rowsPerChunk * CHUNKS_PER_WRITE;
  for (let start = 0; start < rows.length; start += rowsPerWrite) {
    const pairs = serializeChunks(
      collection,
      rows,
      start,
      start + rowsPerWrite,
    );
    await storage.setMany(Object.fromEntries(pairs));
  }
}

/** Returns exactly `rowCount` valid rows, or throws `DamagedDataError`. */
export async function readRows<Row>(
  storage: KeyValueStorage,
  { prefix, rowsPerChunk, isRow }: Collection<Row>,
  rowCount: number,
): Promise<Row[]> {
  const rows: Row[] = [];
  const keys = Array.from(
    { length: Math.ceil(rowCount / rowsPerChunk) },
    (_, chunkIndex) => getChunkKey(prefix, chunkIndex),
  );
  await readInBatches(storage, keys, (key, value) => {
    const chunk = parseJson(value);
    const expectedLength = Math.min(rowsPerChunk, rowCount - rows.length);
    if (!isArrayOf(chunk, isRow) || chunk.length !== expectedLength) {
      throw new DamagedDataError(
        `${key} does not hold ${expectedLength} valid rows.`,
      );
    }
    rows.push(...chunk);
  });
  return rows;
}

/** For a collection whose row count is not part of a header. */
export function serializeRowCount(
  prefix: string,
  rowCount: number,
): KeyValuePair {
  return [getCountKey(prefix), JSON.stringify({ rowCount })];
}

export async function readRowCount(
  storage: KeyValueStorage,
  prefix: string,
): Promise<number> {
  const key = getCountKey(prefix);
  const { data } = countSchema.safeParse(parseJson(await storage.getItem(key)));
  if (data === undefined) {
    throw new DamagedDataError(`${key} does not hold a row count.`);
  }
  return data.rowCount;
}
