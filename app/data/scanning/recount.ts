import type { LogRecord, ScanEvent, ScanRecord } from '../scan';
import type { ScanCounter } from './ScanCounter';

function createCarriedRecord(event: ScanEvent): ScanRecord {
  const { code, rawCode, symbology, source, quantity, scannedAt } = event;
  return {
    type: 'scan',
    code,
    rawCode,
    symbology,
    source,
    quantity,
    scannedAt,
    carried: true,
  };
}

/**
 * Returns the log that a recount starts with: the ignored codes, and every scan
 * that is not undone, except those of short and over lines.
 */
export function createRecountRecords(
  finishedCounter: ScanCounter,
): LogRecord[] {
  const resetCodes = new Set(
    finishedCounter
      .getResultLines()
      .filter(({ category }) => category === 'short' || category === 'over')
      .map(line => line.code),
  );
  const scanRecords = finishedCounter
    .getEvents()
    .filter(event => !event.undone && !resetCodes.has(event.code))
    .map<LogRecord>(createCarriedRecord);
  const ignoreRecords = finishedCounter
    .getIgnoredCodes()
    .map<LogRecord>(code => ({ type: 'ignore', code }));
  return scanRecords.concat(ignoreRecords);
}
