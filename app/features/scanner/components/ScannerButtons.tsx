import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { ActionButton } from '@app/components/ActionButton';
import { useOverlays } from '@app/components/overlays/useOverlays';
import type { Mode } from '@app/data/checklist';
import { isCheckComplete } from '@app/data/scanTotals';
import { selectSettings } from '@app/features/settings/slice';
import { resetToResults, useAppNavigation } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { METRICS } from '@app/theme';

import { requestTapScan, undoLastScan } from '../scanThunks';
import { finishSession } from '../sessionThunks';
import { formatFinishMessage } from './scanMessages';

export function ScannerButtons({ mode }: { mode: Mode }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { runTask, showDialog } = useOverlays();
  const isTapMode = useAppSelector(selectSettings).inputMode === 'tap';
  const totals = useAppSelector(state => state.scanner.totals);
  const canUndo = useAppSelector(state => state.scanner.canUndo);

  function finishAndOpenResults(): void {
    runTask('Saving the result…', async () => {
      resetToResults(navigation, await dispatch(finishSession()));
    });
  }

  function confirmFinish(): void {
    showDialog({
      title: 'Finish this check?',
      message: formatFinishMessage(mode, totals),
      buttons: [
        { label: 'Keep scanning', variant: 'neutral' },
        { label: 'Finish check', onPress: finishAndOpenResults },
      ],
    });
  }

  const incompleteVariant = isTapMode ? 'neutral' : 'primary';
  // In tap mode, Scan takes the room of the other buttons' icons.
  return (
    <View style={styles.row}>
      <ActionButton
        label={isTapMode ? 'Undo' : 'Undo last scan'}
        icon={isTapMode ? undefined : 'undo'}
        variant="neutral"
        isDisabled={!canUndo}
        onPress={() => dispatch(undoLastScan())}
      />
      {isTapMode && (
        <ActionButton
          label="Scan"
          icon="barcode-scan"
          style={styles.scanButton}
          onPress={() => dispatch(requestTapScan())}
        />
      )}
      <ActionButton
        label="Finish"
        icon={isTapMode ? undefined : 'flag-checkered'}
        variant={isCheckComplete(totals) ? 'success' : incompleteVariant}
        style={!isTapMode && styles.finishButton}
        onPress={confirmFinish}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: METRICS.gap },
  scanButton: { flexGrow: 6 },
  finishButton: { flexGrow: 8, flexShrink: 0 },
});
