import type { ChecklistEntry, Mode } from '../checklist';
import type { LogRecord, ScanEvent, ScanRecord, ScanTotals } from '../scan';
import type { ResultLine } from '../session';
import { CodeMatcher } from './CodeMatcher';
import { EntryIndex } from './EntryIndex';
import { createResultLines } from './resultLines';
import {
  createRemainingQuery,
  createScanQuery,
  type IncrementalQuery,
} from './rowQueries';
import {
  createScanEvent,
  type RemainingRow,
  RowCache,
  type ScanRow,
} from './rows';
import { ScanLedger } from './ScanLedger';
import { createScanRecord, type ScanInput } from './scanRecord';
import { isProblem, type TalliedScan } from './tally';
import { TallyStore } from './TallyStore';

function isRecent(scan: TalliedScan): boolean {
  return !scan.isUndone && scan.record.carried !== true;
}

/**
 * The state of one session, derived from its entries and its scan log.
 * A scan and the row getters after it cost the same at any list and log size.
 * Callers must not mutate the rows or row arrays that they receive.
 */
export class ScanCounter {
  readonly matcher: CodeMatcher;
  private readonly mode: Mode;
  private readonly tallyStore: TallyStore;
  private readonly ledger: ScanLedger;
  private readonly rowCache: RowCache;
  private readonly recentQuery: IncrementalQuery<ScanRow>;
  private readonly problemQuery: IncrementalQuery<ScanRow>;
  private readonly remainingQuery: IncrementalQuery<RemainingRow>;

  /** The codes of `entries` must be unique. */
  constructor(mode: Mode, entries: readonly ChecklistEntry[]) {
    const entryIndex = new EntryIndex(entries);
    this.mode = mode;
    this.matcher = new CodeMatcher(mode, entryIndex);
    this.tallyStore = new TallyStore(entries, entryIndex);
    this.ledger = new ScanLedger(mode, this.tallyStore);
    this.rowCache = new RowCache(mode);
    this.recentQuery = createScanQuery(this.ledger, this.rowCache, isRecent);
    this.problemQuery = createScanQuery(this.ledger, this.rowCache, isProblem);
    this.remainingQuery = createRemainingQuery(this.tallyStore, this.rowCache);
  }

  /** Matches the value without counting it. Returns `null` for a blank value. */
  createScanRecord(input: ScanInput): ScanRecord | null {
    return createScanRecord(this.matcher, input);
  }

  /** The only mutation. It throws, and changes nothing, when `record` cannot apply. */
  applyRecord(record: LogRecord): void {
    this.ledger.applyRecord(record);
    if (record.type !== 'scan') {
      this.recentQuery.invalidate();
      this.problemQuery.invalidate();
      this.remainingQuery.invalidate();
    }
  }

  getTotals(): ScanTotals {
    return { ...this.ledger.totals };
  }

  getEvent(index: number): ScanEvent {
    return createScanEvent(this.mode, this.ledger.getScan(index));
  }

  /** Returns every scan, undone ones included, oldest first. */
  getEvents(): ScanEvent[] {
    return this.ledger.scans.map(scan => createScanEvent(this.mode, scan));
  }

  /** Returns the index of the newest scan that is neither undone nor carried. */
  getLastUndoableIndex(): number | null {
    for (let index = this.ledger.scans.length - 1; index >= 0; index -= 1) {
      if (isRecent(this.ledger.getScan(index))) {
        return index;
      }
    }
    return null;
  }

  getScanRow(index: number): ScanRow {
    return this.rowCache.getScanRow(this.ledger.getScan(index));
  }

  /** Newest first, without undone and carried scans. */
  getRecentRows(query: string, limit: number): ScanRow[] {
    return this.recentQuery.getRows(query, limit);
  }

  /** Newest first, carried scans included. */
  getProblemRows(query: string, limit: number): ScanRow[] {
    return this.problemQuery.getRows(query, limit);
  }

  /** The entries below their expected quantity, in list order. */
  getRemainingRows(query: string, limit: number): RemainingRow[] {
    return this.remainingQuery.getRows(query, limit);
  }

  getIgnoredCodes(): string[] {
    return Array.from(this.ledger.ignoredCodes);
  }

  /** `code` is a recorded code or a value as it was scanned. */
  isIgnored(code: string): boolean {
    const { ignoredCodes } = this.ledger;
    return (
      ignoredCodes.has(code) ||
      ignoredCodes.has(this.matcher.getUnlistedCode(code))
    );
  }

  /** Returns `scannedAt` of the oldest scan of `code` that is not undone. */
  getFirstScanTime(code: string): number | null {
    return this.tallyStore.getTally(code).scans[0]?.record.scannedAt ?? null;
  }

  /** The entries in list order, then the unlisted codes in scan order. */
  getResultLines(): ResultLine[] {
    return createResultLines(this.mode, this.tallyStore.getAllTallies());
  }
}
