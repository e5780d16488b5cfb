import { useCallback } from 'react';

import { useOverlays } from '@app/components/overlays/useOverlays';
import type { Mode } from '@app/data/checklist';
import { formatDayAndTime, toMidSentenceDate } from '@app/data/dates';
import { joinDetails } from '@app/data/formatting';
import type { ScanRow } from '@app/data/scanning/rows';
import { useAppDispatch } from '@app/redux/hooks';

import { ignoreCode, restoreCode, undoScan } from '../scanThunks';

/** Returns a memoized function that shows the action menu of a scan. */
export function useScanRowActions(
  mode: Mode,
  onEditQuantity: (row: ScanRow) => void,
): (row: ScanRow) => void {
  const dispatch = useAppDispatch();
  const { showActionMenu, showDialog } = useOverlays();

  return useCallback(
    row => {
      function confirmIgnore(): void {
        showDialog({
          title: 'Ignore this code?',
          message: `${row.code} will not fail this check. Use this for a model or product barcode that is on every carton. The report lists it, and you can restore it under Problems until you finish.`,
          buttons: [
            { label: 'Cancel', variant: 'neutral' },
            {
              label: 'Ignore code',
              onPress: () => dispatch(ignoreCode(row.code)),
            },
          ],
        });
      }

      showActionMenu({
        title: row.code,
        message: joinDetails(
          `Scanned ${toMidSentenceDate(formatDayAndTime(row.scannedAt))}`,
          row.description,
        ),
        actions: [
          mode === 'quantity' && {
            label: 'Change quantity',
            icon: 'pencil',
            onSelect: () => onEditQuantity(row),
          },
          row.result === 'not_on_list' &&
            !row.ignored && {
              label: 'Ignore this code in this check',
              icon: 'eye-off',
              onSelect: confirmIgnore,
            },
          row.ignored && {
            label: 'Restore this code',
            icon: 'eye',
            onSelect: () => dispatch(restoreCode(row.code)),
          },
          {
            label: 'Undo this scan',
            icon: 'undo',
            isDestructive: true,
            onSelect: () => dispatch(undoScan(row.index)),
          },
        ],
      });
    },
    [dispatch, mode, onEditQuantity, showActionMenu, showDialog],
  );
}
