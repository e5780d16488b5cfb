import { countCategories, getVerdict } from '@app/data/scanning/results';
import { ScanCounter } from '@app/data/scanning/ScanCounter';

/** Each item is a code, or `[code, expectedQty, description]`. */
export function createEntries(items) {
  return items.map((item, index) => {
    const [code, expectedQty = 1, description] = [item].flat();
    return { code, expectedQty, description, lineNo: index + 1 };
  });
}

export function createCounter(mode, items, records = []) {
  const counter = new ScanCounter(mode, createEntries(items));
  records.forEach(record => counter.applyRecord(record));
  return counter;
}

/** Types each value. A scan's `scannedAt` is 1000 times its index. */
export function enterCodes(counter, ...values) {
  for (const value of values) {
    const scannedAt = counter.getEvents().length * 1000;
    counter.applyRecord(
      counter.createScanRecord({
        value,
        symbology: null,
        source: 'manual',
        scannedAt,
      }),
    );
  }
  return counter;
}

export function undoScan(counter, eventIndex) {
  counter.applyRecord({ type: 'undo', eventIndex });
}

export function setQuantity(counter, eventIndex, quantity) {
  counter.applyRecord({ type: 'quantity', eventIndex, quantity });
}

export function getActiveResults(counter) {
  return counter
    .getEvents()
    .filter(event => !event.undone)
    .map(event => event.result);
}

/** Returns `[code, category, expected, counted]` for each result line. */
export function getLineSummaries(counter) {
  return counter
    .getResultLines()
    .map(line => [line.code, line.category, line.expected, line.counted]);
}

export function getCounterVerdict(counter) {
  return getVerdict(countCategories(counter.getResultLines()));
}
