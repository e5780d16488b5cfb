import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { ActionButton } from '@app/components/ActionButton';
import { showToast } from '@app/components/ToastHost';
import { TAP_SCAN_TIMEOUT_MS } from '@app/data/scanning/thresholds';
import { useOnChange } from '@app/hooks/useOnChange';

interface TapScanButtonProps {
  /** Any value that changes with each scan. */
  lastScan: unknown;
  onRequestScan(): void;
}

/** Requests one scan, and says so when the request expires without a barcode. It belongs in a row. */
export function TapScanButton({
  lastScan,
  onRequestScan,
}: TapScanButtonProps): ReactElement {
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
    onRequestScan();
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
  button: { flexBasis: 110, flexGrow: 6, flexShrink: 1 },
});
