import type { LogRecord } from '@app/data/scan';
import type { ScanCounter } from '@app/data/scanning/ScanCounter';
import type { ScanInput } from '@app/data/scanning/scanRecord';
import { saveChanges } from '@app/features/storage/operations';
import type { AppThunk } from '@app/redux/types';

import type { ActiveSession } from './ActiveSession';
import {
  createCounterView,
  createProblem,
  findSurplusRow,
  refreshProblem,
} from './counterView';
import { playScanFeedback } from './feedback';
import { type ScannerState, updateScanner } from './slice';

/** Shows the state after a new log record in one dispatch, and queues its write. */
function publishRecord(
  { counter }: ActiveSession,
  changes: Partial<ScannerState>,
): AppThunk {
  return (dispatch, getState) => {
    // Queued first, so that a subscriber that throws cannot prevent the write.
    dispatch(saveChanges());
    const view = createCounterView(counter, getState().scanner);
    dispatch(updateScanner({ ...view, ...changes }));
  };
}

export function recordScan(
  session: ActiveSession,
  input: Omit<ScanInput, 'scannedAt'>,
): AppThunk {
  return (dispatch, getState) => {
    const { counter } = session;
    const record = counter.createScanRecord({
      ...input,
      scannedAt: Date.now(),
    });
    if (record === null) {
      return;
    }
    session.appendRecord(record);
    const row = counter.getScanRow(session.getScanCount() - 1);
    // An ignored code is neither counted nor a problem.
    if (!row.ignored) {
      dispatch(playScanFeedback(row.result === 'ok' ? 'success' : 'problem'));
    }
    dispatch(
      publishRecord(session, {
        lastScan: row,
        problem: createProblem(counter, row) ?? getState().scanner.problem,
        isLabelHeld: false,
      }),
    );
  };
}

/** Appends the record that `createRecord` returns, which is `null` when there is nothing to change. */
export function recordCorrection(
  createRecord: (counter: ScanCounter) => LogRecord | null,
): AppThunk {
  return (dispatch, getState, { sessionController }) => {
    const session = sessionController.getWritableSession();
    const record = session && createRecord(session.counter);
    if (session === null || record === null) {
      return;
    }
    const { counter } = session;
    const { ignoredCodes, problem } = getState().scanner;
    const previousUnitCount = counter.getTotals().scannedUnitCount;
    session.appendRecord(record);

    const changes: Partial<ScannerState> = {
      problem: refreshProblem(counter, problem),
      ignoredCodes: 'code' in record ? counter.getIgnoredCodes() : ignoredCodes,
    };
    const surplusRow =
      record.type === 'quantity' &&
      counter.getTotals().scannedUnitCount > previousUnitCount
        ? findSurplusRow(counter, record.eventIndex)
        : undefined;
    if (surplusRow !== undefined) {
      dispatch(playScanFeedback('problem'));
      changes.lastScan = surplusRow;
      changes.problem = createProblem(counter, surplusRow);
    }
    dispatch(publishRecord(session, changes));
  };
}
