import type { CameraFrame } from '@app/data/scan';
import { selectSettings } from '@app/features/settings/slice';
import type { AppThunk } from '@app/redux/types';

import { createCounterView, type ScanListFilter } from './counterView';
import { playScanFeedback } from './feedback';
import { recordCorrection, recordScan } from './recording';
import { ROWS_PER_PAGE, type ScannerState, updateScanner } from './slice';

/** iOS reports no frame without a barcode, so a timeout also ends the hint. */
const LABEL_HELD_TIMEOUT_MS = 500;

function setLabelHeld(isLabelHeld: boolean): AppThunk {
  return (dispatch, getState, { sessionController }) => {
    clearTimeout(sessionController.labelHeldTimer);
    if (isLabelHeld) {
      sessionController.labelHeldTimer = setTimeout(
        () => dispatch(setLabelHeld(false)),
        LABEL_HELD_TIMEOUT_MS,
      );
    }
    if (isLabelHeld !== getState().scanner.isLabelHeld) {
      dispatch(updateScanner({ isLabelHeld }));
    }
  };
}

export function processCameraFrame(frame: CameraFrame): AppThunk {
  return (dispatch, getState, { sessionController }) => {
    const session = sessionController.getWritableSession();
    if (session === null) {
      return;
    }
    const { cameraFilter } = session;
    cameraFilter.setTapToScan(selectSettings(getState()).inputMode === 'tap');
    const { scan, isHeld } = cameraFilter.processFrame(frame);
    if (scan !== null) {
      const { code: value, symbology } = scan;
      dispatch(recordScan(session, { value, symbology, source: 'camera' }));
    } else {
      dispatch(setLabelHeld(isHeld));
    }
  };
}

/** The camera starts paused. */
export function setCameraPaused(
  isPaused: boolean,
  timestampMs = performance.now(),
): AppThunk {
  return (dispatch, _getState, { sessionController }) => {
    sessionController.setCameraPaused(isPaused, timestampMs);
    if (isPaused) {
      dispatch(setLabelHeld(false));
    }
  };
}

export function requestTapScan(): AppThunk {
  return (_dispatch, getState, { sessionController }) => {
    const cameraFilter = sessionController.getWritableSession()?.cameraFilter;
    cameraFilter?.setTapToScan(selectSettings(getState()).inputMode === 'tap');
    cameraFilter?.requestScan(performance.now());
  };
}

/** Plays the problem feedback when no session accepts the code, as during Finish. */
export function submitCode(
  value: string,
  source: 'manual' | 'keyboard',
): AppThunk {
  return (dispatch, _getState, { sessionController }) => {
    const session = sessionController.getWritableSession();
    dispatch(
      session === null
        ? playScanFeedback('problem')
        : recordScan(session, { value, symbology: null, source }),
    );
  };
}

export function undoLastScan(): AppThunk {
  return recordCorrection(counter => {
    const eventIndex = counter.getLastUndoableIndex();
    return eventIndex === null ? null : { type: 'undo', eventIndex };
  });
}

export function undoScan(eventIndex: number): AppThunk {
  return recordCorrection(counter =>
    counter.getEvent(eventIndex).undone ? null : { type: 'undo', eventIndex },
  );
}

/** Throws `RangeError` for a `quantity` that the session's mode does not allow. */
export function setScanQuantity(
  eventIndex: number,
  quantity: number,
): AppThunk {
  return recordCorrection(counter => {
    const event = counter.getEvent(eventIndex);
    return event.undone || event.quantity === quantity
      ? null
      : { type: 'quantity', eventIndex, quantity };
  });
}

/** `code` must be unlisted. */
export function ignoreCode(code: string): AppThunk {
  return recordCorrection(counter =>
    counter.isIgnored(code) ? null : { type: 'ignore', code },
  );
}

export function restoreCode(code: string): AppThunk {
  return recordCorrection(counter =>
    counter.isIgnored(code) ? { type: 'restore', code } : null,
  );
}

export function dismissProblem(): AppThunk {
  return dispatch => {
    dispatch(updateScanner({ problem: null }));
  };
}

function showRows(changes: Partial<ScanListFilter>): AppThunk {
  return (dispatch, getState, { sessionController }) => {
    const counter = sessionController.getActiveSession()?.counter;
    if (counter !== undefined) {
      const view = createCounterView(counter, {
        ...getState().scanner,
        ...changes,
      });
      dispatch(updateScanner({ ...changes, ...view }));
    }
  };
}

export function setScanListFilter(
  changes: Partial<Pick<ScannerState, 'tab' | 'query'>>,
): AppThunk {
  return showRows({ ...changes, rowLimit: ROWS_PER_PAGE });
}

/** Does nothing when the visible tab has no more rows. */
export function loadMoreScanRows(): AppThunk {
  return (dispatch, getState) => {
    const { remainingRows, rowLimit, scanRows } = getState().scanner;
    if (scanRows.length + remainingRows.length >= rowLimit) {
      dispatch(showRows({ rowLimit: rowLimit + ROWS_PER_PAGE }));
    }
  };
}
