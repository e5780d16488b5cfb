import { useWindowDimensions } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '@app/theme';

const NARROW_WINDOW_WIDTH = 360;

/** Returns whether the window's width is small relative to the controls' font size. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return (
    width / Math.min(fontScale, MAX_CONTROL_FONT_SCALE) < NARROW_WINDOW_WIDTH
  );
}
