import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator, BackHandler, StyleSheet, View } from 'react-native';

import { usePalette } from '@app/hooks/usePalette';
import { SCRIM_COLOR } from '@app/theme';

import { AppText } from './AppText';
import { DelayedFadeIn } from './DelayedFadeIn';
import { ProgressBar } from './ProgressBar';

export interface TaskProgress {
  label: string;
  /** From 0 to 1, or `null` when the task reports no progress. */
  fraction: number | null;
}

/** Blocks touches and the Android back button while a task runs. */
export function ProgressOverlay({
  label,
  fraction,
}: TaskProgress): ReactElement {
  const palette = usePalette();

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => true,
    );
    return () => subscription.remove();
  }, []);

  return (
    <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
      <DelayedFadeIn style={styles.scrim}>
        <View style={[styles.card, { backgroundColor: palette.surface }]}>
          {fraction === null && (
            <ActivityIndicator
              accessibilityLabel={label}
              size="large"
              color={palette.primary}
            />
          )}
          <AppText variant="headline" style={styles.label}>
            {label}
          </AppText>
          {fraction !== null && (
            <ProgressBar label={label} fraction={fraction} />
          )}
        </View>
      </DelayedFadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    backgroundColor: SCRIM_COLOR,
    flex: 1,
    justifyContent: 'center',
  },
  card: { borderRadius: 20, gap: 14, padding: 24, width: 260 },
  label: { textAlign: 'center' },
});
