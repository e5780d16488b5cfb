import { useCallback, useRef, useState } from 'react';

import { showToast } from '@app/components/ToastHost';
import type { ChecklistEntry, Mode } from '@app/data/checklist';
import {
  addScannedCode,
  resolveScannedCode,
} from '@app/data/lists/addScannedCode';
import type { ScannedValue } from '@app/data/scanning/CodeMatcher';
import type { ProblemText } from '@app/features/scanner/components/ProblemBanner';
import { playScanFeedback } from '@app/features/scanner/feedback';
import { useSuccessFlash } from '@app/features/scanner/hooks/useSuccessFlash';
import { useAppDispatch } from '@app/redux/hooks';

import { useParseOptions } from './useParseOptions';

type AddedEntry = Pick<ChecklistEntry, 'code' | 'expectedQty'>;

interface ScanAppender {
  /** The entries that were added or raised, newest first. */
  addedEntries: AddedEntry[];
  /** Includes the scans that were refused. */
  scanCount: number;
  problem: ProblemText | null;
  isFlashing: boolean;
  addScan(scannedValue: ScannedValue): void;
  dismissProblem(): void;
}

/** Adds scanned codes to the editor's text, with the Scanner's feedback. Memoize `onChangeText`. */
export function useScanAppender(
  mode: Mode,
  initialText: string,
  onChangeText: (text: string) => void,
): ScanAppender {
  const dispatch = useAppDispatch();
  const options = useParseOptions(mode);
  const { isFlashing, startFlash, stopFlash } = useSuccessFlash();
  // A ref, because two scans can arrive before the next render.
  const text = useRef(initialText);
  const [addedEntries, setAddedEntries] = useState<AddedEntry[]>([]);
  const [scanCount, setScanCount] = useState(0);
  const [problem, setProblem] = useState<ProblemText | null>(null);

  const addScan = useCallback(
    (scannedValue: ScannedValue) => {
      const code = resolveScannedCode(text.current, scannedValue, options);
      if (code === '') {
        return;
      }
      setScanCount(count => count + 1);
      const addition = addScannedCode(text.current, code, options);
      if (addition.outcome === 'duplicate' || addition.outcome === 'refused') {
        const title =
          addition.outcome === 'duplicate'
            ? 'Already on the list'
            : 'Not added';
        dispatch(playScanFeedback('problem'));
        stopFlash();
        setProblem({ title, code, detail: addition.reason });
        showToast('error', title);
        return;
      }
      dispatch(playScanFeedback('success'));
      startFlash();
      text.current = addition.text;
      onChangeText(addition.text);
      setAddedEntries(entries => [
        { code, expectedQty: addition.quantity },
        ...entries.filter(entry => entry.code !== code),
      ]);
    },
    [dispatch, onChangeText, options, startFlash, stopFlash],
  );

  return {
    addedEntries,
    problem,
    isFlashing,
    scanCount,
    addScan,
    dismissProblem: () => setProblem(null),
  };
}
