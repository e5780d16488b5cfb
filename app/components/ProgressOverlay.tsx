import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator, BackHandler, StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { usePalette } from '@app/hooks/usePalette';
import { SCRIM_COLOR } from '@app/theme';

import { AppText } from './AppText';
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
      <Animated.View style={[styles.scrim, animations.delayedFadeIn]}>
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
      </Animated.View>
    </View>
  );
}

// The delay hides the overlay of a quick task. The animation runs off the
// JavaScript thread, so it also appears while a task blocks that thread.
const animations = css.create({
  delayedFadeIn: {
    animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
    animationDelay: 150,
    animationDuration: 100,
    animationFillMode: 'backwards',
  },
});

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
