import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '@app/hooks/usePalette';

import { AppText } from './AppText';
import { DelayedFadeIn } from './DelayedFadeIn';

export function LoadingState({ label }: { label: string }): ReactElement {
  const palette = usePalette();
  return (
    <DelayedFadeIn style={styles.container}>
      <ActivityIndicator
        accessibilityLabel={label}
        size="large"
        color={palette.primary}
      />
      <AppText aria-hidden variant="callout" color="secondaryText">
        {label}
      </AppText>
    </DelayedFadeIn>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 12,
    justifyContent: 'center',
    padding: 24,
  },
});
