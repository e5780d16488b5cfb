import { createTextMatcher } from '../search';
import type { RemainingRow, RowCache, ScanRow } from './rows';
import type { ScanLedger } from './ScanLedger';
import type { TalliedScan, Tally } from './tally';
import type { TallyStore } from './TallyStore';

function createSearchPredicate(query: string): (tally: Tally) => boolean {
  const matchesText = createTextMatcher(query);
  return ({ code, description }) =>
    matchesText(code) || matchesText(description);
}

/**
 * Returns the current rows of one search, and continues where its last call
 * stopped. It stays valid across new scans, but not across other log records.
 */
type RowReader<Row> = () => Row[];
type RowReaderFactory<Row> = (query: string, limit: number) => RowReader<Row>;

/** Keeps the reader of the latest search, so that a scan does not repeat the search. */
export class IncrementalQuery<Row> {
  private readonly createReader: RowReaderFactory<Row>;
  private current: {
    query: string;
    limit: number;
    readRows: RowReader<Row>;
  } | null = null;

  constructor(createReader: RowReaderFactory<Row>) {
    this.createReader = createReader;
  }

  getRows(query: string, limit: number): Row[] {
    if (this.current?.query !== query || this.current.limit !== limit) {
      this.current = {
        query,
        limit,
        readRows: this.createReader(query, limit),
      };
    }
    return this.current.readRows();
  }

  invalidate(): void {
    this.current = null;
  }
}

/** Lists scans newest first. A new scan changes no earlier row, so each scan is visited once. */
export function createScanQuery(
  ledger: ScanLedger,
  rowCache: RowCache,
  isIncluded: (scan: TalliedScan) => boolean,
): IncrementalQuery<ScanRow> {
  return new IncrementalQuery((query, limit) => {
    const matchesQuery = createSearchPredicate(query);
    let rows: ScanRow[] = [];
    let visitedCount = 0;
    return () => {
      const newRows: ScanRow[] = [];
      let index = ledger.scans.length - 1;
      for (; index >= visitedCount && newRows.length < limit; index -= 1) {
        const scan = ledger.getScan(index);
        if (isIncluded(scan) && matchesQuery(scan.tally)) {
          newRows.push(rowCache.getScanRow(scan));
        }
      }
      visitedCount = ledger.scans.length;
      if (newRows.length > 0) {
        rows = newRows.concat(rows.slice(0, limit - newRows.length));
      }
      return rows;
    };
  });
}

function isRemaining(tally: Tally): boolean {
  return tally.count < tally.expectedQty;
}

/** Lists entries in list order. A new scan never reopens an entry, so each entry is visited once. */
export function createRemainingQuery(
  tallyStore: TallyStore,
  rowCache: RowCache,
): IncrementalQuery<RemainingRow> {
  return new IncrementalQuery((query, limit) => {
    const matchesQuery = createSearchPredicate(query);
    let tallies: Tally[] = [];
    let visitedCount = 0;
    return () => {
      tallies = tallies.filter(isRemaining);
      while (
        tallies.length < limit &&
        visitedCount < tallyStore.entries.length
      ) {
        const tally = tallyStore.getEntryTally(visitedCount);
        visitedCount += 1;
        if (isRemaining(tally) && matchesQuery(tally)) {
          tallies.push(tally);
        }
      }
      return tallies.map(tally => rowCache.getRemainingRow(tally));
    };
  });
}
