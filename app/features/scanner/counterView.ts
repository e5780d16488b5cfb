import type { ScanRow } from '@app/data/scanning/rows';
import type { ScanCounter } from '@app/data/scanning/ScanCounter';

import {
  INITIAL_SCANNER_STATE,
  type ScannerState,
  type ScanProblem,
} from './slice';

export type ScanListFilter = Pick<ScannerState, 'tab' | 'query' | 'rowLimit'>;

type CounterView = Pick<
  ScannerState,
  'totals' | 'canUndo' | 'scanRows' | 'remainingRows'
>;

/** Computes rows for the visible tab only. */
export function createCounterView(
  counter: ScanCounter,
  { tab, query, rowLimit }: ScanListFilter,
): CounterView {
  let { scanRows, remainingRows } = INITIAL_SCANNER_STATE;
  if (tab === 'recent') {
    scanRows = counter.getRecentRows(query, rowLimit);
  } else if (tab === 'problems') {
    scanRows = counter.getProblemRows(query, rowLimit);
  } else {
    remainingRows = counter.getRemainingRows(query, rowLimit);
  }
  return {
    totals: counter.getTotals(),
    canUndo: counter.getLastUndoableIndex() !== null,
    scanRows,
    remainingRows,
  };
}

/** Returns `null` when `row` is not a problem. */
export function createProblem(
  counter: ScanCounter,
  row: ScanRow,
): ScanProblem | null {
  if (row.result === 'ok' || row.undone || row.ignored) {
    return null;
  }
  return {
    row,
    firstScannedAt: counter.getFirstScanTime(row.code),
    nearMatch:
      row.result === 'not_on_list'
        ? counter.matcher.findNearMatch(row.code)
        : null,
  };
}

/** Brings `problem` up to date after a correction. */
export function refreshProblem(
  counter: ScanCounter,
  problem: ScanProblem | null,
): ScanProblem | null {
  if (problem === null) {
    return null;
  }
  const row = counter.getScanRow(problem.row.index);
  return row === problem.row ? problem : createProblem(counter, row);
}

/**
 * Returns the newest scan above the expected quantity for the code of the scan
 * at `eventIndex`. Raising an earlier scan's quantity can make only later ones over.
 */
export function findSurplusRow(
  counter: ScanCounter,
  eventIndex: number,
): ScanRow | undefined {
  const { code } = counter.getEvent(eventIndex);
  return counter.getProblemRows(code, Infinity).find(row => row.code === code);
}
