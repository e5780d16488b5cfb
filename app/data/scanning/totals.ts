import { type ChecklistEntry, countUnits, type Mode } from '../checklist';
import type { ScanTotals } from '../scan';
import type { Tally } from './tally';

export function createInitialTotals(
  entries: readonly ChecklistEntry[],
): ScanTotals {
  const expectedUnitCount = countUnits(entries);
  return {
    entryCount: entries.length,
    expectedUnitCount,
    scannedUnitCount: 0,
    distinctCodeCount: 0,
    remainingUnitCount: expectedUnitCount,
    remainingEntryCount: entries.length,
    problemCount: 0,
    ignoredCodeCount: 0,
  };
}

/** Adds (`sign` 1) or subtracts (`sign` -1) the units that `tally` contributes to `totals`. */
export function addUnitsToTotals(
  totals: ScanTotals,
  mode: Mode,
  { count, expectedQty }: Tally,
  sign: 1 | -1,
): void {
  if (count === 0 || expectedQty === 0) {
    return;
  }
  const isComplete = count >= expectedQty;
  const fulfilledCount = isComplete ? expectedQty : count;
  // A duplicate serial number is not a further unit.
  totals.scannedUnitCount += sign * (mode === 'serial' ? 1 : count);
  totals.distinctCodeCount += sign;
  totals.remainingUnitCount -= sign * fulfilledCount;
  if (isComplete) {
    totals.remainingEntryCount -= sign;
  }
}
