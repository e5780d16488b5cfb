import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { ActionButton } from '@app/components/ActionButton';
import { showToast } from '@app/components/ToastHost';
import { TAP_SCAN_TIMEOUT_MS } from '@app/data/scanning/thresholds';
import { useOnChange } from '@app/hooks/useOnChange';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { requestTapScan } from '../scanThunks';

/** Requests one scan, and says so when the request expires without a barcode. */
export function TapScanButton(): ReactElement {
  const dispatch = useAppDispatch();
  const lastScan = useAppSelector(state => state.scanner.lastScan);
  const [isWaiting, setIsWaiting] = useState(false);
  const scheduleExpiry = useDebouncedCallback(() => {
    setIsWaiting(false);
    showToast('error', 'No barcode found');
  }, TAP_SCAN_TIMEOUT_MS);

  useOnChange(lastScan, () => {
    scheduleExpiry.cancel();
    setIsWaiting(false);
  });

  function requestScan(): void {
    dispatch(requestTapScan());
    setIsWaiting(true);
    scheduleExpiry();
  }

  return (
    <ActionButton
      label={isWaiting ? 'Looking…' : 'Scan'}
      icon={isWaiting ? undefined : 'barcode-scan'}
      style={styles.button}
      onPress={requestScan}
    />
  );
}

const styles = StyleSheet.create({
  // A fixed basis keeps the width when the label changes.
  button: { flexBasis: 110, flexGrow: 6 },
});
