// Rows are checked without zod, which takes several times as long as parsing
// them on Hermes.
import type { ChecklistEntry } from '@app/data/checklist';
import type { LogRecord } from '@app/data/scan';
import type { ResultLine } from '@app/data/session';

export type RowGuard<Row> = (value: unknown) => value is Row;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isIntegerFrom(value: unknown, minimum: number): boolean {
  return typeof value === 'number' && value >= minimum && value % 1 === 0;
}

export function isString(value: unknown): value is string {
  return typeof value === 'string';
}

export function isArrayOf<Row>(
  value: unknown,
  isRow: RowGuard<Row>,
): value is Row[] {
  return Array.isArray(value) && value.every(isRow);
}

export function isChecklistEntry(value: unknown): value is ChecklistEntry {
  return (
    isObject(value) &&
    typeof value.code === 'string' &&
    isIntegerFrom(value.expectedQty, 1) &&
    typeof value.lineNo === 'number' &&
    (value.description === undefined || typeof value.description === 'string')
  );
}

export function isLogRecord(value: unknown): value is LogRecord {
  if (!isObject(value)) {
    return false;
  }
  switch (value.type) {
    case 'scan':
      return (
        typeof value.code === 'string' &&
        (value.rawCode === undefined || typeof value.rawCode === 'string') &&
        (value.symbology === null || typeof value.symbology === 'string') &&
        (value.source === 'camera' ||
          value.source === 'manual' ||
          value.source === 'keyboard') &&
        isIntegerFrom(value.quantity, 1) &&
        typeof value.scannedAt === 'number'
      );
    case 'undo':
      return isIntegerFrom(value.eventIndex, 0);
    case 'quantity':
      return (
        isIntegerFrom(value.eventIndex, 0) && isIntegerFrom(value.quantity, 1)
      );
    case 'ignore':
    case 'restore':
      return typeof value.code === 'string';
    default:
      return false;
  }
}

/** `assertResultLinesMatch` checks the value of `category`. */
export function isResultLine(value: unknown): value is ResultLine {
  return (
    isObject(value) &&
    typeof value.code === 'string' &&
    typeof value.expected === 'number' &&
    typeof value.counted === 'number' &&
    typeof value.diff === 'number' &&
    typeof value.category === 'string' &&
    (value.description === undefined || typeof value.description === 'string')
  );
}
