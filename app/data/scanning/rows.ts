import type { Mode } from '../checklist';
import type { ScanEvent, ScanResult } from '../scan';
import { isListed, type TalliedScan, type Tally } from './tally';

export interface ScanRow extends ScanEvent {
  description?: string;
  /** 0 for an unlisted code. */
  expectedQty: number;
  /** The code's count up to and including this scan. */
  countAfterScan: number;
}

export interface RemainingRow {
  code: string;
  description?: string;
  expectedQty: number;
  counted: number;
}

function classifyScan(
  mode: Mode,
  { tally, countAfterScan }: TalliedScan,
): ScanResult {
  if (!isListed(tally)) {
    return 'not_on_list';
  }
  if (countAfterScan <= tally.expectedQty) {
    return 'ok';
  }
  return mode === 'serial' ? 'duplicate' : 'over';
}

export function createScanEvent(mode: Mode, scan: TalliedScan): ScanEvent {
  const { record } = scan;
  return {
    index: scan.index,
    code: record.code,
    rawCode: record.rawCode,
    symbology: record.symbology,
    source: record.source,
    quantity: scan.quantity,
    scannedAt: record.scannedAt,
    carried: record.carried,
    result: classifyScan(mode, scan),
    undone: scan.isUndone,
    ignored: scan.tally.isIgnored,
  };
}

/** Creates immutable rows, and returns the same object while a row is unchanged. */
export class RowCache {
  private readonly mode: Mode;
  private readonly scanRows = new Map<TalliedScan, ScanRow>();
  private readonly remainingRows = new Map<Tally, RemainingRow>();

  constructor(mode: Mode) {
    this.mode = mode;
  }

  getScanRow(scan: TalliedScan): ScanRow {
    const cachedRow = this.scanRows.get(scan);
    if (
      cachedRow?.countAfterScan === scan.countAfterScan &&
      cachedRow.quantity === scan.quantity &&
      cachedRow.undone === scan.isUndone &&
      cachedRow.ignored === scan.tally.isIgnored
    ) {
      return cachedRow;
    }
    const row = Object.assign(createScanEvent(this.mode, scan), {
      description: scan.tally.description,
      expectedQty: scan.tally.expectedQty,
      countAfterScan: scan.countAfterScan,
    });
    this.scanRows.set(scan, row);
    return row;
  }

  getRemainingRow(tally: Tally): RemainingRow {
    const cachedRow = this.remainingRows.get(tally);
    if (cachedRow?.counted === tally.count) {
      return cachedRow;
    }
    const { code, description, expectedQty, count } = tally;
    const row = { code, description, expectedQty, counted: count };
    this.remainingRows.set(tally, row);
    return row;
  }
}
