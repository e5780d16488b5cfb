import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@app/components/ActionButton';
import { isCheckComplete } from '@app/data/scanTotals';
import { selectSettings } from '@app/features/settings/slice';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { METRICS } from '@app/theme';

import { requestTapScan, undoLastScan } from '../scanThunks';
import { TapScanButton } from './TapScanButton';

export function ScannerButtons({
  onFinish,
}: {
  onFinish(): void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const isTapMode = useAppSelector(selectSettings).inputMode === 'tap';
  const isComplete = useAppSelector(state =>
    isCheckComplete(state.scanner.totals),
  );
  const lastScan = useAppSelector(state => state.scanner.lastScan);
  const canUndo = useAppSelector(state => state.scanner.canUndo);

  const incompleteVariant = isTapMode ? 'neutral' : 'primary';
  // In tap mode, the other buttons omit their icons to leave width for Scan.
  return (
    <View style={styles.row}>
      <ActionButton
        label={isTapMode ? 'Undo' : 'Undo last scan'}
        icon={isTapMode ? undefined : 'undo'}
        variant="neutral"
        isDisabled={!canUndo}
        style={styles.button}
        onPress={() => dispatch(undoLastScan())}
      />
      {isTapMode && (
        <TapScanButton
          lastScan={lastScan}
          onRequestScan={() => dispatch(requestTapScan())}
        />
      )}
      <ActionButton
        label="Finish"
        icon={isTapMode ? undefined : 'flag-checkered'}
        variant={isComplete ? 'success' : incompleteVariant}
        style={isTapMode ? styles.button : styles.finishButton}
        onPress={onFinish}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: METRICS.gap },
  button: { flexGrow: 1, flexShrink: 1 },
  finishButton: { flexGrow: 8 },
});
