import type { ScanTotals } from './scan';

/** Returns the counted share of the expected units, from 0 to 1. A surplus does not add to it. */
export function getCompletedFraction(totals: ScanTotals): number {
  return 1 - totals.remainingUnitCount / totals.expectedUnitCount;
}

/** Returns whether everything expected is counted and nothing is flagged, which is a pass. */
export function isCheckComplete(totals: ScanTotals): boolean {
  return totals.remainingUnitCount === 0 && totals.problemCount === 0;
}
