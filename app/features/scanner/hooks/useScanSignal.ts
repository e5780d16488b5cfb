import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { hideToast, showToast } from '@app/components/ToastHost';
import { isCheckComplete } from '@app/data/scanTotals';
import { useOnChange } from '@app/hooks/useOnChange';
import { useAppSelector } from '@app/redux/hooks';

import type { ScanSignal } from '../components/camera/ScanFrameOutline';
import { formatScanOutcome } from '../components/scanMessages';
import { useSuccessFlash } from './useSuccessFlash';

/** Flashes, toasts and announces each scan, and returns what the panel should signal. */
export function useScanSignal(): ScanSignal {
  const lastScan = useAppSelector(state => state.scanner.lastScan);
  const hasProblem = useAppSelector(state => state.scanner.problem !== null);
  const isComplete = useAppSelector(state =>
    isCheckComplete(state.scanner.totals),
  );
  const { isFlashing, startFlash, stopFlash } = useSuccessFlash();

  useOnChange(lastScan, row => {
    if (row === null) {
      return;
    }
    if (row.result === 'ok') {
      startFlash();
    } else {
      stopFlash();
    }
    if (row.result === 'ok' || row.ignored) {
      AccessibilityInfo.announceForAccessibility(formatScanOutcome(row));
    } else {
      showToast('error', formatScanOutcome(row));
    }
  });
  useOnChange(isComplete, () => {
    if (isComplete) {
      showToast('success', 'Everything is in');
    }
  });
  useEffect(() => hideToast, []);

  if (isFlashing) {
    return 'success';
  }
  return hasProblem ? 'problem' : 'none';
}
