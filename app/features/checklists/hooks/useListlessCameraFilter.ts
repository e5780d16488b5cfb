import { useCallback, useMemo, useState } from 'react';

import type { Barcode, CameraFrame } from '@app/data/scan';
import { CameraFilter } from '@app/data/scanning/CameraFilter';
import { getCandidateDistance } from '@app/data/scanning/selection';
import type { FrameConsumer } from '@app/features/scanner/components/camera/useFrameDelivery';
import { selectSettings } from '@app/features/settings/slice';
import { useAppSelector } from '@app/redux/hooks';

interface ListlessCameraFilter extends FrameConsumer {
  isLabelHeld: boolean;
  requestScan(): void;
}

/**
 * Turns frames into scans when there is no list to match. Every code counts as
 * unlisted, so the filter confirms it and discards misreads. Memoize `onScan`.
 */
export function useListlessCameraFilter(
  onScan: (barcode: Barcode) => void,
): ListlessCameraFilter {
  const { cooldownMs, inputMode } = useAppSelector(selectSettings);
  const [isLabelHeld, setIsLabelHeld] = useState(false);

  const filter = useMemo(() => {
    const newFilter = new CameraFilter({
      getCooldownMs: () => cooldownMs,
      findEntryCode: () => null,
      isIgnored: () => false,
    });
    newFilter.setTapToScan(inputMode === 'tap');
    newFilter.pause(performance.now());
    return newFilter;
  }, [cooldownMs, inputMode]);

  const onFrame = useCallback(
    ({ timestampMs, barcodes }: CameraFrame) => {
      // A scan suppresses the other unlisted codes in view, which must not include the next label.
      const framedBarcodes = barcodes.filter(
        ({ center }) => getCandidateDistance(center) !== null,
      );
      const { scan, isHeld } = filter.processFrame({
        timestampMs,
        barcodes: framedBarcodes,
      });
      setIsLabelHeld(isHeld);
      if (scan) {
        onScan(scan);
      }
    },
    [filter, onScan],
  );
  const onPausedChange = useCallback(
    (isPaused: boolean, timestampMs: number) =>
      isPaused ? filter.pause(timestampMs) : filter.resume(timestampMs),
    [filter],
  );

  return {
    isLabelHeld,
    onFrame,
    onPausedChange,
    requestScan: () => filter.requestScan(performance.now()),
  };
}
