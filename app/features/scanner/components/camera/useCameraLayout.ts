import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Rectangle } from '@app/modules/camera';

export const CAMERA_HEADER_HEIGHT = 58;
/** The strip below the scan frame, which the hint and controls share with the banner. */
export const CAMERA_FOOTER_HEIGHT = 78;

const SHORT_WINDOW_HEIGHT = 700;
const SCAN_FRAME_MARGIN = 28;
const MAX_SCAN_FRAME_WIDTH = 440;
const SCAN_FRAME_HEIGHTS = { short: 96, regular: 144 };

interface CameraLayout {
  /** Defines both the drawn frame and the area in which barcodes count. */
  scanFrame: Rectangle;
  isShortWindow: boolean;
}

export function useCameraLayout(): CameraLayout {
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const topInset = useSafeAreaInsets().top;
  const isShortWindow = windowHeight < SHORT_WINDOW_HEIGHT;

  return useMemo(() => {
    const width = Math.min(
      windowWidth - 2 * SCAN_FRAME_MARGIN,
      MAX_SCAN_FRAME_WIDTH,
    );
    const scanFrame = {
      x: (windowWidth - width) / 2,
      y: topInset + CAMERA_HEADER_HEIGHT,
      width,
      height: SCAN_FRAME_HEIGHTS[isShortWindow ? 'short' : 'regular'],
    };
    return { scanFrame, isShortWindow };
  }, [windowWidth, topInset, isShortWindow]);
}
