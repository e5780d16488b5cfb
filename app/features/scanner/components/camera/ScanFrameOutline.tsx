import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ControlText } from '@app/components/ControlText';
import { DARK_PALETTE, METRICS, SCRIM_COLOR } from '@app/theme';

import { useCameraLayout } from './useCameraLayout';

/** What the panel signals about the latest scan. */
export type ScanSignal = 'none' | 'success' | 'problem';

const SUCCESS_SCRIM_COLOR = 'rgba(16, 104, 48, 0.85)';
const BORDER_COLORS: Record<ScanSignal, string> = {
  none: DARK_PALETTE.onFill,
  success: DARK_PALETTE.success,
  problem: DARK_PALETTE.error,
};

interface ScanFrameOutlineProps {
  signal: ScanSignal;
  isStarting: boolean;
}

/** Draws the scan frame, and tints the picture around it. */
export function ScanFrameOutline({
  signal,
  isStarting,
}: ScanFrameOutlineProps): ReactElement {
  const { x, y, width, height } = useCameraLayout().scanFrame;
  const scrimColor = signal === 'success' ? SUCCESS_SCRIM_COLOR : SCRIM_COLOR;
  return (
    <View style={styles.overlay}>
      <View style={{ backgroundColor: scrimColor, height: y }} />
      <View style={styles.frameRow}>
        <View
          testID={`scan-frame-${signal}`}
          style={[
            styles.frame,
            { marginLeft: x, width, height },
            // The shadow tints the sides and follows the rounded corners.
            {
              borderColor: BORDER_COLORS[signal],
              boxShadow: `0 0 0 ${x + height}px ${scrimColor}`,
            },
          ]}
        >
          {isStarting && (
            <>
              <ActivityIndicator aria-hidden color={DARK_PALETTE.onFill} />
              <ControlText variant="detail" color="onFill">
                Starting the camera…
              </ControlText>
            </>
          )}
        </View>
      </View>
      <View style={[styles.bottomScrim, { backgroundColor: scrimColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  frameRow: { overflow: 'hidden' },
  frame: {
    alignItems: 'center',
    borderRadius: 18,
    borderWidth: 3,
    gap: METRICS.gap,
    justifyContent: 'center',
  },
  bottomScrim: { flex: 1 },
});
