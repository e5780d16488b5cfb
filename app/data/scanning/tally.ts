import type { ChecklistEntry } from '../checklist';
import type { ScanRecord } from '../scan';

/** The mutable count of one listed or unlisted code. */
export interface Tally {
  readonly code: string;
  readonly description: string | undefined;
  /** 0 for an unlisted code. */
  readonly expectedQty: number;
  /** The scans that are not undone, oldest first. */
  readonly scans: TalliedScan[];
  /** The sum of `quantity` over `scans`. */
  count: number;
  isIgnored: boolean;
}

/** The mutable state of one scan. */
export interface TalliedScan {
  readonly index: number;
  readonly record: ScanRecord;
  readonly tally: Tally;
  quantity: number;
  /** The code's count up to and including this scan. An undone scan keeps its last value. */
  countAfterScan: number;
  isUndone: boolean;
}

export function createTally({
  code,
  description,
  expectedQty,
}: Omit<ChecklistEntry, 'lineNo'>): Tally {
  return {
    code,
    description,
    expectedQty,
    scans: [],
    count: 0,
    isIgnored: false,
  };
}

export function isListed(tally: Tally): boolean {
  return tally.expectedQty > 0;
}

/** Whether `scan` is a duplicate, over or not-on-list scan that affects the verdict. */
export function isProblem(scan: TalliedScan): boolean {
  return (
    scan.countAfterScan > scan.tally.expectedQty &&
    !scan.isUndone &&
    !scan.tally.isIgnored
  );
}
