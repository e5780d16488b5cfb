import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { usePalette } from '@app/hooks/usePalette';

import { AppText } from './AppText';

export function LoadingState({ label }: { label: string }): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        accessibilityLabel={label}
        size="large"
        color={palette.primary}
      />
      <AppText aria-hidden variant="callout" color="secondaryText">
        {label}
      </AppText>
    </View>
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
