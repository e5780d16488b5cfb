import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { ScanTotals } from '@app/data/scan';
import type { NearMatch } from '@app/data/scanning/CodeMatcher';
import type { RemainingRow, ScanRow } from '@app/data/scanning/rows';
import { createInitialTotals } from '@app/data/scanning/totals';

export const ROWS_PER_PAGE = 50;

export type ScanListTab = 'recent' | 'remaining' | 'problems';

export interface ScanProblem {
  row: ScanRow;
  /** When the code was first counted. */
  firstScannedAt: number | null;
  nearMatch: NearMatch | null;
}

/** What the Scanner displays, copied from the session's counter. */
export interface ScannerState {
  status: 'idle' | 'ready' | 'damaged' | 'read_failed';
  totals: ScanTotals;
  canUndo: boolean;
  /** Whether a label that has been counted is still in view. */
  isLabelHeld: boolean;
  tab: ScanListTab;
  query: string;
  rowLimit: number;
  /** The rows of the Recent or the Problems tab. */
  scanRows: ScanRow[];
  remainingRows: RemainingRow[];
  ignoredCodes: string[];
  /** A new object for each scan, and for a quantity change that causes a surplus. */
  lastScan: ScanRow | null;
  /** Stays until it is dismissed, replaced or no longer a problem. */
  problem: ScanProblem | null;
}

export const INITIAL_SCANNER_STATE: ScannerState = {
  status: 'idle',
  totals: createInitialTotals([]),
  canUndo: false,
  isLabelHeld: false,
  tab: 'recent',
  query: '',
  rowLimit: ROWS_PER_PAGE,
  scanRows: [],
  remainingRows: [],
  ignoredCodes: [],
  lastScan: null,
  problem: null,
};

export const updateScanner =
  createAction<Partial<ScannerState>>('scanner/update');

/** A plain reducer, because Immer would traverse and freeze the rows on each scan. */
export function scannerReducer(
  state: ScannerState = INITIAL_SCANNER_STATE,
  action: UnknownAction,
): ScannerState {
  return updateScanner.match(action) ? { ...state, ...action.payload } : state;
}
