import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@app/hooks/usePalette';
import type { ColorName } from '@app/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = 'primary',
}: ProgressBarProps): ReactElement {
  const backgroundColor = usePalette()[color];
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
      style={styles.bar}
    >
      <View style={[styles.track, { backgroundColor }]} />
      <View
        style={[styles.bar, { backgroundColor, width: `${fraction * 100}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: 4, height: 8, overflow: 'hidden' },
  track: { ...StyleSheet.absoluteFill, opacity: 0.2 },
});
